import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

export function EmptyState({
  message,
  action,
}: {
  message: string;
  action?: ButtonProps;
}): ReactElement {
  return (
    <View className="items-center gap-3 py-6">
      <Text variant="hint" color="secondary" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}
