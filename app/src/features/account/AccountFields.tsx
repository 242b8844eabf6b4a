import {LIMITS} from '@audit/core';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/IconButton';
import {FormField, type FormFieldProps} from '@/components/form/FormField';

type Props<Values extends FieldValues, Parsed> = Omit<FormFieldProps<Values, Parsed>, 'label'>;

export function EmailField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const {t} = useTranslation('account');
  return (
    <FormField
      label={t('email')}
      problem={t('emailProblem')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...props
}: Props<Values, Parsed> & {isNew?: boolean; label?: string}): ReactElement {
  const {t} = useTranslation('account');
  const [shown, setShown] = useState(false);
  const rule = t('passwordRule', {min: LIMITS.passwordMin, max: LIMITS.passwordMax});
  return (
    <FormField
      label={t('password')}
      hint={isNew ? rule : undefined}
      problem={isNew ? rule : t('passwordMissing')}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon="eye"
          color={shown ? 'primary' : 'muted'}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const {t} = useTranslation('account');
  return (
    <FormField
      label={t('name')}
      hint={t('nameHint')}
      problem={t('nameProblem')}
      maxLength={LIMITS.name}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const {t} = useTranslation('account');
  return (
    <FormField
      label={t('phone')}
      hint={t('phoneHint')}
      problem={t('phoneProblem')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
