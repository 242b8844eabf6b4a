import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {colors} from '@/theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const FILLED = '!min-h-control justify-center rounded-card px-4 py-2';

const KINDS = {
  primary: {box: `${FILLED} bg-primary`, color: 'white', variant: 'heading'},
  secondary: {box: `${FILLED} bg-fill`, color: 'body', variant: 'strong'},
  danger: {box: `${FILLED} bg-red`, color: 'white', variant: 'strong'},
  outline: {
    box: 'justify-center rounded-control border border-primary bg-white px-3 py-2',
    color: 'primary',
    variant: 'label',
  },
  link: {box: 'py-1', color: 'primary', variant: 'label'},
  dangerLink: {box: 'py-1', color: 'red', variant: 'label'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** What the button acts on, for a screen reader that meets many buttons of one label. */
  about?: string;
  /** Ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  expanded?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  about,
  busy,
  disabled,
  expanded,
  className,
}: ButtonProps): ReactElement {
  const {box, color, variant} = KINDS[kind];
  return (
    <Touchable
      role="button"
      label={about ? `${label}: ${about}` : label}
      aria-busy={busy}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      className={clsx('max-w-full flex-row items-center gap-1.5', box, className)}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text
        variant={variant}
        color={color}
        className={clsx('min-w-0 shrink', box.includes('justify-center') && 'text-center')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
