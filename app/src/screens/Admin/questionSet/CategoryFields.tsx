import {LIMITS, LOCATION_TYPES, SPOT_RULES} from '@audit/core';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OneOfField, SomeOfField} from '../form/choiceFields';
import {KeyField, LocalizedField, NumberField} from '../form/textFields';
import {NONE} from './setValues';

export function CategoryFields({name}: {name: string}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const types = LOCATION_TYPES.map(value => ({value, label: t(`common:locationType.${value}`)}));
  const rules = ([NONE, ...SPOT_RULES] as const).map(value => ({
    value,
    label: t(`spots.${value}`),
  }));
  const repeats = useWatch({name: `${name}.spots.rule`}) !== NONE;
  return (
    <>
      <LocalizedField name={`${name}.title`} hint={t('hint.english')} maxLength={LIMITS.name} />
      <SomeOfField name={`${name}.appliesTo`} options={types} />
      <NumberField name={`${name}.weight`} hint={t('hint.weight')} />
      <OneOfField name={`${name}.spots.rule`} options={rules} />
      {repeats && (
        <LocalizedField
          name={`${name}.spots.noun`}
          hint={t('hint.noun')}
          autoCapitalize="none"
          maxLength={LIMITS.name}
        />
      )}
      <KeyField name={`${name}.key`} />
    </>
  );
}
