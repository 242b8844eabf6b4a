import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function Chip({label, checked, onPress}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={onPress}
      className="max-w-full justify-center"
    >
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-full border px-3 py-2',
          checked ? 'border-primary bg-tint' : 'border-outline bg-white',
        )}
      >
        {checked && <Icon name="check" color="primary" size={16} />}
        <Text variant="label" color={checked ? 'primary' : 'body'} className="min-w-0 shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
