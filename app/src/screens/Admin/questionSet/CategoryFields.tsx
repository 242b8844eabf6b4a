import {LIMITS, LOCATION_TYPES} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SomeOfField} from '../form/choiceFields';
import {KeyField, LocalizedField, NumberField} from '../form/textFields';

export function CategoryFields({name}: {name: string}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const types = LOCATION_TYPES.map(value => ({value, label: t(`common:locationType.${value}`)}));
  return (
    <>
      <LocalizedField name={`${name}.title`} hint={t('hint.english')} maxLength={LIMITS.name} />
      <SomeOfField name={`${name}.appliesTo`} options={types} />
      <NumberField name={`${name}.weight`} hint={t('hint.weight')} />
      <KeyField name={`${name}.key`} />
    </>
  );
}
