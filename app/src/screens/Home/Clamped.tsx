import {useState, type ReactElement} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {Text} from '@/components/Text';

interface Props {
  text: string;
  lines: number;
  /** Told whether some of the text is hidden, at this width and text size. */
  onMeasured(cut: boolean): void;
}

/** The first lines of a text. An unseen whole copy is laid out for a moment, to compare heights. */
export function Clamped({text, lines, onMeasured}: Props): ReactElement {
  const [box, setBox] = useState<LayoutRectangle>();
  const [measured, setMeasured] = useState<string>();
  const shape = `${box?.width} ${box?.height} ${text}`;
  return (
    // A screen that is out of view has no width, and keeps its last measure.
    <View onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setBox(layout)}>
      <Text color="secondary" numberOfLines={lines}>
        {text}
      </Text>
      {box && measured !== shape && (
        <View
          key={shape}
          aria-hidden
          pointerEvents="none"
          className="absolute inset-x-0 top-0 opacity-0"
          onLayout={({nativeEvent: {layout}}) => {
            if (layout.width === 0) return;
            onMeasured(layout.height > box.height + 1);
            setMeasured(shape);
          }}
        >
          <Text>{text}</Text>
        </View>
      )}
    </View>
  );
}
