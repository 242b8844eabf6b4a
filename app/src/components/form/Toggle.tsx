import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
  label: string;
  detail?: string;
  /** A checkbox picks from a list; a switch turns one thing on or off. */
  role?: 'checkbox' | 'switch';
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Toggle({label, detail, role = 'checkbox', checked, onChange}: Props): ReactElement {
  const ground = checked ? 'border-primary bg-primary' : 'border-outline bg-white';
  return (
    <Touchable
      role={role}
      label={detail ? `${label}, ${detail}` : label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3 py-2"
    >
      {role === 'switch' ? (
        <View
          className={clsx(
            'h-7 w-12 flex-row items-center rounded-full border-2 px-0.5',
            ground,
            checked && 'justify-end',
          )}
        >
          <View className={clsx('size-5 rounded-full', checked ? 'bg-white' : 'bg-outline')} />
        </View>
      ) : (
        <View className={clsx('size-6 items-center justify-center rounded-badge border-2', ground)}>
          {checked && <Icon name="check" color="white" size={18} />}
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="hint" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
