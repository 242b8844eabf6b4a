import {DUPLICATE_METRES, type Distant, type Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Gradually} from '@/components/Gradually';
import {Text} from '@/components/Text';
import {Sheet} from '@/modals/Sheet';

interface Props {
  duplicates: Distant<Location>[];
  onUse: (locationId: string) => void;
  onSaveAnyway: () => void;
  onClose: () => void;
}

export function DuplicateSheet({duplicates, onUse, onSaveAnyway, onClose}: Props): ReactElement {
  const {t} = useTranslation('places');
  return (
    <Sheet title={t('duplicate.title')} onClose={onClose}>
      <Text>{t('duplicate.body', {metres: DUPLICATE_METRES})}</Text>
      <Gradually items={duplicates} first={3}>
        {({place, metres}) => (
          <Card key={place.id} className="!gap-2">
            <Text variant="strong">{place.name}</Text>
            <Text variant="hint" color="secondary">
              {[t('distance.m', {value: Math.round(metres)}), place.address]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Button label={t('duplicate.use')} about={place.name} onPress={() => onUse(place.id)} />
          </Card>
        )}
      </Gradually>
      <Button kind="secondary" label={t('duplicate.saveAnyway')} onPress={onSaveAnyway} />
    </Sheet>
  );
}
