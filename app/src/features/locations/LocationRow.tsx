import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/ListRow';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {VerdictLine} from '@/features/findings/VerdictLine';
import {useDescribe} from './useDescribe';

interface Props {
  location: Location;
  metres?: number;
  onSelect: (id: string) => void;
}

export function LocationRow({location, metres, onSelect}: Props): ReactElement {
  const {t} = useTranslation('places');
  const {type, score, verdict} = useDescribe()(location);
  const distance =
    metres !== undefined &&
    (metres < 1000
      ? t('distance.m', {value: Math.round(metres)})
      : t('distance.km', {value: Math.round(metres / 100) / 10}));
  const facts = [type, location.address, distance].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={location.name}
      detail={facts}
      spoken={[verdict, score].filter(Boolean).join(', ')}
      lead={
        <ScoreBadge
          score={location.latestScore}
          verdict={location.verdict}
          partial={location.latestPartial}
        />
      }
      onPress={() => onSelect(location.id)}
    >
      {location.verdict && <VerdictLine verdict={location.verdict} />}
    </ListRow>
  );
}
