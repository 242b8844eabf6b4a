import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {useLocalize} from '@/i18n/useLanguage';
import {Sheet} from '@/modals/Sheet';
import {check, type ProblemKey, type Rules} from '../form/check';
import {useLabel} from '../form/useLabel';
import {placeOf, type Place} from './place';
import type {SetValues} from './setValues';
import {useRearrange} from './useRearrange';

const MOST_SHOWN = 50;

interface Props {
  rules: Rules<SetValues, unknown>;
  onOpen: (place: Place) => void;
  onClose: () => void;
}

/** Names each problem by its category, question and field, and leads there. */
export function ProblemSheet({rules, onOpen, onClose}: Props): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const localize = useLocalize();
  const label = useLabel();
  const {addCategory, addQuestion} = useRearrange();
  const values = useFormContext<SetValues>().getValues();

  const all = check(rules, values).problems;
  // A blank key is made from the English, so writing that settles both.
  const problems = [...all].filter(
    ([name]) =>
      !name.endsWith('.key') ||
      !['title.en', 'text.en'].some(field => all.has(name.replace(/key$/, field))),
  );

  const trailTo = ({category, question}: Place): string[] => [
    localize(values.categories[category]?.title ?? {en: ''}) ||
      t('set.category', {number: category + 1}),
    ...(question === undefined ? [] : [t('set.question', {number: question + 1})]),
  ];
  const goTo = (place: Place | undefined, problem: ProblemKey): void => {
    if (problem === 'problem.none') onOpen(place ? addQuestion(place.category) : addCategory());
    else if (place) onOpen(place);
    else onClose();
  };
  return (
    <Sheet title={t('set.problems')} onClose={onClose}>
      <View>
        {problems.slice(0, MOST_SHOWN).map(([name, problem]) => {
          const place = placeOf(name);
          return (
            <ListRow
              key={name}
              title={[...(place ? trailTo(place) : []), label(name)].join(' › ')}
              detail={t(problem)}
              onPress={() => goTo(place, problem)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
