import {clsx} from 'clsx';
import type {KeyboardEvent, ReactElement, ReactNode, Ref} from 'react';
import {Platform, Pressable, type PressableProps, type View} from 'react-native';

export interface TouchableProps extends Pick<
  PressableProps,
  | 'disabled'
  | 'className'
  | 'onLayout'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
> {
  role: 'button' | 'checkbox' | 'switch' | 'tab';
  /** What a screen reader says. It should contain the visible words, for people who use voice control. */
  label: string;
  onPress: () => void;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The one way to make something tappable: it can't be written without a role and a label, and is never under 48 dp. */
export function Touchable({label, role, className, ...props}: TouchableProps): ReactElement {
  // react-native-web presses only buttons on Space.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ') return;
        event.preventDefault();
        props.onPress();
      },
    };
  return (
    <Pressable
      // iOS has no role for a tab, and VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      className={clsx(
        'min-h-target min-w-target active:opacity-70',
        props.disabled && 'opacity-50',
        className,
      )}
      {...keys}
      {...props}
    />
  );
}
