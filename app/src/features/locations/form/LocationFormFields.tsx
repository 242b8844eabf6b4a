import {LIMITS, LOCATION_TYPES} from '@audit/core';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '@/components/form/FormField';
import {RadioField} from '@/components/form/RadioField';
import type {LocationForm} from './locationForm';
import {PositionFields} from './PositionFields';

/** With no position yet, the form asks GPS for one. */
export function LocationFormFields({form}: {form: LocationForm}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const {control} = form;
  const type = useController({control, name: 'type'});
  const {name, lat, lng} = form.formState.errors;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        problem={t('form.noName')}
        maxLength={LIMITS.name}
        autoCapitalize="words"
      />
      <RadioField
        label={t('form.type')}
        options={LOCATION_TYPES.map(value => ({value, label: t(`common:locationType.${value}`)}))}
        value={type.field.value}
        onChange={type.field.onChange}
        error={type.fieldState.error && (name ?? lat ?? lng) && t('form.noType')}
      />
      <FormField
        control={control}
        name="address"
        label={t('form.address')}
        maxLength={LIMITS.address}
        autoCapitalize="words"
      />
      <PositionFields form={form} />
    </>
  );
}
