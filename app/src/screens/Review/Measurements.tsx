import {answerKey, type Measure} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {measurementRemark} from '@/features/drafts/measurementRemark';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftAnswer, DraftEditor} from '@/sync';
import {isUnread} from '@/sync/drafts/measuring';

interface Props {
  editor: DraftEditor;
  onJump: (key: string) => void;
}

/** The measurements that were overruled, or that will not be submitted. Absent when there are none. */
export function Measurements({editor, onJump}: Props): ReactElement | null {
  const {t} = useTranslation('survey');
  const {t: common} = useTranslation();
  const localize = useLocalize();
  const format = useFormat();

  const remarkOn = (measure: Measure, answer: DraftAnswer): string | undefined => {
    if (answer.value === 'na') return undefined;
    if (isUnread(measure, answer)) return t('review.unread');
    const remark = measurementRemark(t, common, measure, answer);
    return remark?.overruled ? remark.words : undefined;
  };
  const rows = editor.head().asked.flatMap(section =>
    section.spots.flatMap(spot =>
      section.category.questions.flatMap(({key: questionKey, text, measure}) => {
        if (!measure || editor.at(section.category, spot?.id).derived.has(questionKey)) return [];
        const key = answerKey(questionKey, spot?.id);
        const remark = remarkOn(measure, editor.answer(key));
        if (!remark) return [];
        const detail = `${format.place(section, spot?.id)}: ${remark}`;
        return (
          <ListRow key={key} title={localize(text)} detail={detail} onPress={() => onJump(key)} />
        );
      }),
    ),
  );
  return rows.length > 0 ? (
    <Section banded title={t('review.measurements')}>
      <View>{rows}</View>
    </Section>
  ) : null;
}
