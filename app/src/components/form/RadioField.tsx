import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {RadioOptions, type RadioOptionsProps} from './RadioOptions';

export function RadioField<Value extends string>({
  error,
  ...props
}: RadioOptionsProps<Value> & {error?: string}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="secondary">
        {props.label}
      </Text>
      <RadioOptions {...props} />
      {!!error && <Notice kind="error" message={error} />}
    </View>
  );
}
