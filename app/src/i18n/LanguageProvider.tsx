import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {declareLanguage} from '@/device/screenReader';
import {restoreLanguage} from './chooseLanguage';
import {i18n} from './i18n';
import {languageFor} from './languages';
import {LanguageContext} from './useLanguage';

/** Shows nothing until the stored language is loaded, so that English never flashes first. */
export function LanguageProvider({children}: {children: ReactNode}): ReactElement | null {
  useTranslation('common', {i18n});
  const language = languageFor(i18n.language);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const start = (): void => setReady(true);
    restoreLanguage().then(start, start);
  }, []);
  useEffect(() => declareLanguage(language.tag), [language]);

  return ready ? <LanguageContext value={language}>{children}</LanguageContext> : null;
}
