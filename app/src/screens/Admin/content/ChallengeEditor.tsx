import {LIMITS, type Challenge} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TypeField} from '../form/choiceFields';
import {Editor} from '../form/Editor';
import {DateField, LocalizedField, NumberField} from '../form/textFields';
import {challengeRules, challengeValues} from './forms';

export function ChallengeEditor({item}: {item?: Challenge}): ReactElement {
  const {t} = useTranslation('admin');
  return (
    <Editor
      kind="challenges"
      id={item?.id}
      rules={challengeRules(item)}
      values={challengeValues(item)}
    >
      <LocalizedField name="title" hint={t('hint.english')} maxLength={LIMITS.name} />
      <DateField name="startsAt" />
      <DateField name="endsAt" />
      <NumberField name="goalCount" inputMode="numeric" />
      <TypeField name="locationType" />
    </Editor>
  );
}
