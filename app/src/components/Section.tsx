import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Heading} from './Heading';
import {Text} from './Text';

interface Props {
  title: string;
  hint?: string;
  /** Sets the section off from the one above with a pale band across the screen. */
  banded?: boolean;
  children: ReactNode;
}

export function Section({title, hint, banded, children}: Props): ReactElement {
  return (
    <View className="gap-3">
      {banded && <View className="-mx-5 mb-2 h-1.5 bg-fill" />}
      <View className="gap-1">
        <Heading variant="title">{title}</Heading>
        {!!hint && (
          <Text variant="hint" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
