import type {ReactElement, Ref} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export interface FormScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Room under the focused field for its message. */
const CLEARANCE = 72;

/** A scroll view that keeps the focused field above the keyboard. */
export function FormScroll({ref, ...props}: FormScrollProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
