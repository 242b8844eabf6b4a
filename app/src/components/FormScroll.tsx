import type {ReactElement, Ref} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export interface FormScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** For a view as tall as its content, which the keyboard could cover whole: it grows by the keyboard's height. */
  fitsContent?: boolean;
}

/** Room under the focused field for its message. */
const CLEARANCE = 72;

/** A scroll view that keeps the focused field above the keyboard. */
export function FormScroll({ref, fitsContent, ...props}: FormScrollProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CLEARANCE}
      mode={fitsContent ? 'layout' : 'insets'}
      // Going back to where the keyboard opened would undo a jump to another question.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
