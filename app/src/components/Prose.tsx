import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Heading} from './Heading';
import {Text} from './Text';

function Line({text}: {text: string}): ReactElement {
  if (text.startsWith('## ')) return <Heading className="pt-3">{text.slice(3)}</Heading>;
  if (!text.startsWith('- ')) return <Text selectable>{text}</Text>;
  return (
    <View className="flex-row gap-2">
      <Text aria-hidden color="primary">
        •
      </Text>
      <Text selectable className="flex-1">
        {text.slice(2)}
      </Text>
    </View>
  );
}

/** The body of an article or a news item: paragraphs, `## ` headings and `- ` points. Nothing else is markup. */
export function Prose({text}: {text: string}): ReactElement {
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return (
    <View className="gap-3">
      {lines.map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </View>
  );
}
