import type {Section} from '@audit/core';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';

/** "Entrances · Casualty", or the category alone where it lists no spots. */
export function usePlaceName(): (section: Section, spotId: string | undefined) => string {
  const format = useFormat();
  const localize = useLocalize();
  return (section, spotId) =>
    [localize(section.category.title), format.spot(section, spotId)].filter(Boolean).join(' · ');
}
