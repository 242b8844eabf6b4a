import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

export function Badge({
  label,
  tone = 'grey',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-1',
        TONES[tone],
      )}
    >
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="badge" color={tone} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
