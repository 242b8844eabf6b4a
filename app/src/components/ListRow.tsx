import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  detail?: string;
  /** Drawn before the title, such as a score badge. Put what it says into `spoken`. */
  lead?: ReactNode;
  spoken?: string;
  /** A control of its own after the row, in place of the chevron. */
  action?: ReactNode;
  onPress: () => void;
  /** Drawn under the detail. Put what it says into `spoken`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  lead,
  spoken,
  action,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center border-b border-divider">
      {/* Outside the control, whose name must hold its visible words. The control reaches under it. */}
      {!!lead && (
        <View aria-hidden pointerEvents="none" className="mr-3">
          {lead}
        </View>
      )}
      <Touchable
        role="button"
        label={[title, detail, spoken].filter(Boolean).join(', ')}
        onPress={onPress}
        className={clsx('flex-1 flex-row items-center gap-3 py-4', !!lead && '-ml-14 pl-14')}
      >
        <View className="min-h-8 flex-1 justify-center gap-0.5">
          <Text variant={detail ? 'strong' : 'body'}>{title}</Text>
          {!!detail && (
            <Text variant="hint" color="secondary">
              {detail}
            </Text>
          )}
          {children}
        </View>
        {!action && <Icon name="forward" color="muted" size={20} />}
      </Touchable>
      {action}
    </View>
  );
}
