import {readDate, type LocalizedText} from '@audit/core';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormField} from '@/components/form/FormField';
import type {TextFieldProps} from '@/components/form/TextField';
import {useFormat} from '@/i18n/useFormat';
import {LANGUAGE_TAGS} from './check';
import {useLabel} from './useLabel';

type Props = {name: string} & Omit<TextFieldProps, 'label' | 'value'>;

export function PlainField(props: Props): ReactElement {
  const label = useLabel();
  return <FormField control={useFormContext().control} label={label(props.name)} {...props} />;
}

export function NumberField(props: Props): ReactElement {
  return <PlainField inputMode="decimal" maxLength={20} {...props} />;
}

export function KeyField({name}: {name: string}): ReactElement {
  const {t} = useTranslation('admin');
  return <PlainField name={name} hint={t('hint.key')} autoCapitalize="none" autoCorrect={false} />;
}

/** Says how the date was read, since 1/2 is not the same day everywhere. */
export function DateField({name}: {name: string}): ReactElement {
  const {t} = useTranslation('admin');
  const {date} = useFormat();
  const read = readDate(useWatch({name}) as string, LANGUAGE_TAGS);
  const hint = 'value' in read ? date(`${read.value}T12:00:00`) : t('hint.date');
  return <PlainField name={name} hint={hint} maxLength={40} autoCorrect={false} />;
}

/** One field for each language. The hint goes with the first. */
export function LocalizedField({name, hint, ...props}: Props): ReactElement {
  const text = useFormContext().getValues(name) as LocalizedText;
  return (
    <View className="gap-2">
      {Object.keys(text).map(tag => (
        <PlainField
          key={tag}
          name={`${name}.${tag}`}
          hint={tag === 'en' ? hint : undefined}
          {...props}
        />
      ))}
    </View>
  );
}
