import {localize, type LocalizedText} from '@audit/core';
import {formatFor, type Format} from '../../i18n/format';
import {i18n} from '../../i18n/i18n';

const NAMESPACES = ['result', 'verdict', 'report', 'common'] as const;

/** One language's words, with no hook, so that a screen and the PDF say the same thing. */
export interface Wording {
  language: string;
  t: ReturnType<typeof i18n.getFixedT<typeof NAMESPACES>>;
  format: Format;
  localize(text: LocalizedText): string;
}

export function wordingFor(language: string, format = formatFor(language)): Wording {
  return {
    language,
    t: i18n.getFixedT(language, NAMESPACES),
    format,
    localize: text => localize(text, language),
  };
}
