import {LIMITS} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';
import {firstKeyOf} from '../pages';
import type {SpotProps} from './SpotHeader';

export function AddSpot({editor, section, goTo}: SpotProps): ReactElement | null {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const {category} = section;
  if (!category.spots) return null;
  if (!editor.hasRoomFor(category))
    return (
      <Text variant="hint" color="secondary" className="px-2">
        {t('spots.full', {spots: LIMITS.spotsPerCategory, answers: LIMITS.answers})}
      </Text>
    );

  const add = (): void => {
    const spotId = editor.addSpot(category);
    if (spotId) goTo(firstKeyOf(section, spotId), {stepped: true});
  };
  const label = t('spots.add', {noun: localize(category.spots.noun)});
  return <Button kind="outline" icon="plus" label={label} onPress={add} />;
}
