import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Disclosure({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children: ReactNode;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View className="border-b border-divider">
      <Touchable
        role="button"
        label={detail ? `${title}, ${detail}` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 py-3"
      >
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {!!detail && (
            <Text variant="hint" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        <Icon name={open ? 'up' : 'down'} color="muted" size={20} />
      </Touchable>
      {open && <View className="gap-3 pb-4">{children}</View>}
    </View>
  );
}
