import type {AnswerValue, Category, Question} from '@audit/core';
import {memo, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView, type Text as NativeText} from 'react-native';
import {Badge} from '@/components/Badge';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {moveFocusTo} from '@/device/screenReader';
import {useLocalize} from '@/i18n/useLanguage';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftEditor} from '@/sync';
import {CardHeading} from '../hooks/useCardFocus';
import type {Landing} from '../hooks/useSurveyPosition';
import {scrollToShow} from '../scrollToShow';
import {AnswerChoice} from './AnswerChoice';
import {Criteria} from './Criteria';
import {Evidence} from './Evidence';
import {MeasureInput} from './MeasureInput';

interface Props {
  editor: DraftEditor;
  category: Category;
  question: Question;
  number: number;
  previousValue: AnswerValue | null | undefined;
  landing: Landing | undefined;
  scroll: RefObject<ScrollView | null>;
}

/** The card itself never renders again for an answer: its parts follow the draft on their own. */
export const QuestionCard = memo(function QuestionCard({
  editor,
  category,
  question,
  number,
  previousValue,
  landing,
  scroll,
}: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const card = useRef<View>(null);
  const heading = useRef<NativeText>(null);
  const {key, articleId, criteria, measure} = question;
  const text = localize(question.text);

  useEffect(() => {
    if (!landing) return;
    scrollToShow(scroll.current, card.current, {top: 12});
    moveFocusTo(heading.current);
  }, [landing, scroll]);

  const openArticle = (id: string): void => {
    editor.setCurrent(key);
    navigation.navigate('Article', {articleId: id});
  };

  return (
    <View
      ref={card}
      role="group"
      aria-label={text}
      className="gap-3 rounded-card bg-white px-4 pb-1 pt-4"
    >
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-2 pr-8">
          <Text variant="label" color="primary" className="max-w-full">
            {t('position', {number, total: category.questions.length})}
          </Text>
          {question.critical && <Badge tone="amber" label={t('critical')} />}
        </View>
        <Heading ref={heading}>{text}</Heading>
        {!!articleId && (
          <IconButton
            icon="info"
            color="primary"
            label={`${t('about')}: ${text}`}
            onPress={() => openArticle(articleId)}
            className="absolute -right-3 -top-4"
          />
        )}
      </View>
      {criteria && <Criteria criteria={criteria} />}
      {!!previousValue && (
        <Badge icon="clock" label={t('previous', {answer: t(`common:answer.${previousValue}`)})} />
      )}
      <CardHeading value={heading}>
        {measure && <MeasureInput editor={editor} questionKey={key} measure={measure} />}
        <AnswerChoice
          editor={editor}
          category={category}
          question={question}
          required={landing?.missing}
        />
        <Evidence editor={editor} question={question} />
      </CardHeading>
    </View>
  );
});
