import {clsx} from 'clsx';
import {useEffect, useId, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {announce} from '@/device/screenReader';
import {useLanguage} from '@/i18n/useLanguage';
import {textStyle} from '@/theme/textStyles';
import {colors} from '@/theme/tokens';
import {Icon} from '../Icon';
import {Text} from '../Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'className' | 'allowFontScaling'
> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Only for a search field, whose placeholder and icon say what it is. */
  hideLabel?: boolean;
  /** Inside the field, at its end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  accessory,
  ...input
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {script} = useLanguage();
  const messageId = useId();
  const limit =
    input.value.length === input.maxLength
      ? t('characterLimit', {max: input.maxLength})
      : undefined;
  const message = error ?? limit ?? hint;

  useEffect(() => {
    if (limit) announce(limit);
  }, [limit]);

  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-white',
          error ? 'border-red' : 'border-outline',
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={message ? messageId : undefined}
          accessibilityHint={message}
          placeholderTextColor={colors.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          style={textStyle(script, 'body', 'body')}
          className={clsx(
            'min-w-0 flex-1 rounded-control p-3',
            input.multiline ? 'min-h-20 web:[field-sizing:content]' : 'min-h-target',
          )}
          {...input}
        />
        {accessory}
      </View>
      {!!message && (
        <View className="flex-row gap-1">
          {!!error && <Icon name="warning" color="red" size={18} />}
          <Text id={messageId} variant="hint" color={error ? 'red' : 'muted'} className="flex-1">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}
