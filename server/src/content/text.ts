import type {LocalizedText} from '@audit/core';

interface Texts<Text> {
  title: Text;
  body: Text;
}

export function storeTexts({title, body}: Texts<LocalizedText>): Texts<string> {
  return {title: JSON.stringify(title), body: JSON.stringify(body)};
}

export function readTexts({title, body}: Texts<string>): Texts<LocalizedText> {
  return {title: JSON.parse(title) as LocalizedText, body: JSON.parse(body) as LocalizedText};
}
