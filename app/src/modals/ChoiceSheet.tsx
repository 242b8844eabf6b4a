import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {Sheet, type SheetProps} from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> extends SheetProps {
  choices: readonly Choice<Value>[];
  chosen?: Value;
  onChoose: (value: Value) => void;
}

/** Closes on a choice. They are buttons, since an arrow key would choose a radio and so close it. */
export function ChoiceSheet<Value extends string>({
  choices,
  chosen,
  onChoose,
  children,
  ...sheet
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <View className="gap-2">
        {choices.map(({value, label, detail}) => (
          <Touchable
            key={value}
            role="button"
            label={detail ? `${label}, ${detail}` : label}
            onPress={() => {
              sheet.onClose();
              onChoose(value);
            }}
            className={clsx(
              'flex-row items-center gap-2 rounded-option border p-3',
              value === chosen ? 'border-primary bg-tint' : 'border-outline',
            )}
          >
            <View className="flex-1">
              <Text variant="strong" color={value === chosen ? 'primary' : 'body'}>
                {label}
              </Text>
              {!!detail && (
                <Text variant="hint" color="secondary">
                  {detail}
                </Text>
              )}
            </View>
            {value === chosen && <Icon name="check" color="primary" size={20} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
