import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import type {FormScrollProps} from './FormScroll';

/** Browsers keep the focused field in view themselves. The tab stop lets a keyboard scroll plain text. */
export function FormScroll(props: FormScrollProps): ReactElement {
  return <ScrollView tabIndex={0} className="!-outline-offset-2" {...props} />;
}
