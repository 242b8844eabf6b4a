import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Buttons side by side, which stack when large text or a long language needs the room. */
export function ButtonRow({
  children,
  favourLast,
}: {
  children: ReactNode;
  favourLast?: boolean;
}): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button, index) => (
        <View
          key={index}
          className={
            favourLast && index === buttons.length - 1 ? 'max-w-full grow-[3]' : 'max-w-full grow'
          }
        >
          {button}
        </View>
      ))}
    </View>
  );
}
