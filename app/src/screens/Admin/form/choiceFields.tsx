import {LOCATION_TYPES} from '@audit/core';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/Chip';
import {Disclosure} from '@/components/Disclosure';
import {RadioField} from '@/components/form/RadioField';
import {Toggle} from '@/components/form/Toggle';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useLabel} from './useLabel';

export interface Option {
  value: string;
  label: string;
}

interface Props {
  name: string;
  options: readonly Option[];
}

export function OneOfField({name, options}: Props): ReactElement {
  const {field, fieldState} = useController({name});
  return (
    <RadioField
      label={useLabel()(name)}
      options={options}
      value={field.value as string}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** `any` stands for every type. */
export function useTypeOptions(): Option[] {
  const {t} = useTranslation(['admin', 'common']);
  const types = LOCATION_TYPES.map(value => ({value, label: t(`common:locationType.${value}`)}));
  return [{value: 'any', label: t('anyType')}, ...types];
}

export function TypeField({name}: {name: string}): ReactElement {
  return <OneOfField name={name} options={useTypeOptions()} />;
}

export function SomeOfField({name, options}: Props): ReactElement {
  const {field, fieldState} = useController({name});
  const chosen = field.value as string[];
  const label = useLabel()(name);
  const toggle = (value: string): void =>
    field.onChange(
      chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value],
    );
  return (
    <View ref={field.ref} tabIndex={-1} role="group" aria-label={label} className="gap-1">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(({value, label: words}) => (
          <Chip
            key={value}
            label={words}
            checked={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
      {!!fieldState.error?.message && <Notice kind="error" message={fieldState.error.message} />}
    </View>
  );
}

/** One of many long options, folded away. Its value is empty for none. */
export function OneOrNoneField({name, options}: Props): ReactElement {
  const {t} = useTranslation('admin');
  const {field, fieldState} = useController({name});
  const chosen = field.value as string;
  const listed = [{value: '', label: t('none')}, ...options];
  return (
    <View ref={field.ref} tabIndex={-1} className="gap-2">
      <Disclosure
        title={useLabel()(name)}
        detail={listed.find(({value}) => value === chosen)?.label ?? t('unavailable')}
      >
        {listed.map(({value, label}, index) => (
          <Toggle
            key={index}
            label={label}
            checked={value === chosen}
            onChange={checked => field.onChange(checked ? value : '')}
          />
        ))}
      </Disclosure>
      {!!fieldState.error?.message && <Notice kind="error" message={fieldState.error.message} />}
    </View>
  );
}

export function SwitchField({name, hint}: {name: string; hint: string}): ReactElement {
  const {field} = useController({name});
  return (
    <Toggle
      role="switch"
      label={useLabel()(name)}
      detail={hint}
      checked={field.value as boolean}
      onChange={field.onChange}
    />
  );
}
