import {answerKey, type Section} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Heading} from '@/components/Heading';
import {ListRow} from '@/components/ListRow';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';

interface Props {
  sections: Section[];
  gaps: string[];
  onJump: (key: string) => void;
}

/** With more gaps than this, each category or spot is folded, or the scores would be screens away. */
const LISTED_IN_FULL = 8;

export function Unanswered({sections, gaps, onJump}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const format = useFormat();
  const open = new Set(gaps);

  const group = (section: Section, spotId: string | undefined): ReactElement | null => {
    const rows = section.category.questions.flatMap(question => {
      const key = answerKey(question.key, spotId);
      if (!open.has(key)) return [];
      return <ListRow key={key} title={localize(question.text)} onPress={() => onJump(key)} />;
    });
    if (rows.length === 0) return null;
    const [key, title] = [spotId ?? section.category.key, format.place(section, spotId)];
    return gaps.length > LISTED_IN_FULL ? (
      <Disclosure key={key} title={title} detail={t('left', {left: rows.length})}>
        <View>{rows}</View>
      </Disclosure>
    ) : (
      <View key={key} className="pt-2">
        <Heading level={3} variant="label" color="primary">
          {title}
        </Heading>
        {rows}
      </View>
    );
  };
  return <View>{sections.flatMap(one => one.spots.map(spot => group(one, spot?.id)))}</View>;
}
