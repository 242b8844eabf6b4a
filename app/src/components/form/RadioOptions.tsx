import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import RadioGroup from 'react-native-radio-buttons-group';
import {useLanguage} from '@/i18n/useLanguage';
import {textStyle} from '@/theme/textStyles';
import {colors, CONTROL_HEIGHT, radii} from '@/theme/tokens';

export interface RadioOptionsProps<Value extends string> {
  /** Names the group for screen readers. The caller shows the visible label. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Two columns, or one when the text is large. */
export function RadioOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioOptionsProps<Value>): ReactElement {
  const {script} = useLanguage();
  const {fontScale} = useWindowDimensions();
  // Malayalam words are long, and a phone breaks one that does not fit instead of moving the option down.
  const flexBasis = (script === 'malayalam' ? 140 : 120) * fontScale;
  const buttons = options.map(option => {
    const selected = option.value === value;
    return {
      id: option.value,
      label: option.label,
      size: 20,
      color: selected ? colors.primary : colors.outline,
      onPress: () => onChange(option.value),
      containerStyle: [styles.option, {flexBasis}, selected && styles.selected],
      labelStyle: [textStyle(script, 'strong', selected ? 'primary' : 'body'), styles.label],
    };
  });
  return (
    <RadioGroup
      accessibilityLabel={label}
      layout="row"
      containerStyle={styles.group}
      radioButtons={buttons}
      selectedId={value ?? undefined}
    />
  );
}

const styles = StyleSheet.create({
  group: {flexWrap: 'wrap', alignItems: 'stretch', gap: 8},
  option: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: 0,
    marginVertical: 0,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.option,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.tint},
  label: {flex: 1, marginLeft: 8},
});
