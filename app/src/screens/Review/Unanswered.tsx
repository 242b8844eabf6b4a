import type {Category} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Heading} from '@/components/Heading';
import {ListRow} from '@/components/ListRow';
import {useLocalize} from '@/i18n/useLanguage';

interface Props {
  categories: Category[];
  gaps: string[];
  onJump: (questionKey: string) => void;
}

/** With more gaps than this, each category is folded, or the scores would be screens away. */
const LISTED_IN_FULL = 8;

export function Unanswered({categories, gaps, onJump}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const open = new Set(gaps);
  return (
    <View>
      {categories.map(({key, title, questions}) => {
        const rows = questions
          .filter(question => open.has(question.key))
          .map(question => (
            <ListRow
              key={question.key}
              title={localize(question.text)}
              onPress={() => onJump(question.key)}
            />
          ));
        if (rows.length === 0) return null;
        return gaps.length > LISTED_IN_FULL ? (
          <Disclosure key={key} title={localize(title)} detail={t('left', {left: rows.length})}>
            <View>{rows}</View>
          </Disclosure>
        ) : (
          <View key={key} className="pt-2">
            <Heading level={3} variant="label" color="primary">
              {localize(title)}
            </Heading>
            {rows}
          </View>
        );
      })}
    </View>
  );
}
