import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {useLocalize} from '@/i18n/useLanguage';
import {Sheet} from '@/modals/Sheet';
import {check} from '../form/check';
import {useLabel} from '../form/useLabel';
import {placeOf, type Place} from './place';
import {SET_RULES, type SetValues} from './setForm';

const MOST_SHOWN = 50;

interface Props {
  onOpen: (place: Place) => void;
  onClose: () => void;
}

/** Names each problem by its category, question and field, and leads there. */
export function ProblemSheet({onOpen, onClose}: Props): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const localize = useLocalize();
  const label = useLabel();
  const values = useFormContext<SetValues>().getValues();

  const trailTo = ({category, question}: Place): string[] => [
    localize(values.categories[category]?.title ?? {en: ''}) ||
      t('set.category', {number: category + 1}),
    ...(question === undefined ? [] : [t('set.question', {number: question + 1})]),
  ];
  return (
    <Sheet title={t('set.problems')} onClose={onClose}>
      <View>
        {[...check(SET_RULES, values).problems].slice(0, MOST_SHOWN).map(([name, problem]) => {
          const place = placeOf(name);
          return (
            <ListRow
              key={name}
              title={[...(place ? trailTo(place) : []), label(name)].join(' › ')}
              detail={t(problem)}
              // Questions are added in the outline, which lies behind this sheet.
              onPress={() => (place && !name.endsWith('questions') ? onOpen(place) : onClose())}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
