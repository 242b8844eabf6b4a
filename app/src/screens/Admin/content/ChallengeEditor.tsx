import {LIMITS, type Challenge} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TypeField, useTypeOptions} from '../form/choiceFields';
import {DateField, LocalizedField, NumberField} from '../form/textFields';
import {Editor} from './Editor';
import {challengeRules, challengeValues} from './forms';

export function ChallengeEditor({item}: {item?: Challenge}): ReactElement {
  const {t} = useTranslation('admin');
  const types = useTypeOptions();
  return (
    <Editor
      kind="challenges"
      item={item}
      rules={challengeRules(item)}
      valuesOf={challengeValues}
      optionLabel={(name, value) =>
        name === 'locationType' ? types.find(type => type.value === value)?.label : undefined
      }
    >
      <LocalizedField name="title" hint={t('hint.english')} maxLength={LIMITS.name} />
      <DateField name="startsAt" />
      <DateField name="endsAt" />
      <NumberField name="goalCount" inputMode="numeric" />
      <TypeField name="locationType" />
    </Editor>
  );
}
