import {memo, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView, type Text as NativeText} from 'react-native';
import {Badge} from '@/components/Badge';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useHasArticle} from '@/data/useArticles';
import {moveFocusTo} from '@/device/screenReader';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {CardHeading} from '../hooks/useCardFocus';
import {usePlace} from '../hooks/usePlace';
import type {Landing} from '../hooks/useSurveyPosition';
import {isFolded, isOpen} from '../pages';
import {scrollToShow} from '../scrollToShow';
import {AnswerChoice, ClearAnswer} from './AnswerChoice';
import type {CardProps} from './card';
import {Criteria} from './Criteria';
import {EarlierAnswer} from './EarlierAnswer';
import {Evidence} from './Evidence';
import {MeasureInput} from './MeasureInput';

interface Props extends CardProps {
  /** Shown away from its category, so it names that. */
  outOfPlace: boolean;
  landing: Landing | undefined;
  /** Undefined if the page scrolls to this card itself. */
  scroll: RefObject<ScrollView | null> | undefined;
}

function Position({outOfPlace, ...card}: CardProps & {outOfPlace: boolean}): ReactElement {
  const {t} = useTranslation('survey');
  const {questions} = card.category;
  const place = usePlace(card);
  const position = t('position', {
    number: questions.indexOf(card.question) + 1,
    total: questions.length,
  });
  return (
    <Text variant="label" color="primary" className="max-w-full">
      {outOfPlace ? place.whole : `${place.short} · ${position}`}
    </Text>
  );
}

function Required(card: CardProps): ReactElement | null {
  const {t} = useTranslation('survey');
  const open = useDraftValue(card.editor, editor => isOpen(editor, card));
  return open ? <Notice kind="error" message={t('needsAnswer')} /> : null;
}

function ArticleLink({editor, answerKey, question}: CardProps): ReactElement | null {
  const {t} = useTranslation('survey');
  const navigation = useAppNavigation();
  const text = useLocalize()(question.text);
  const hasArticle = useHasArticle();
  const {articleId} = question;
  if (!articleId || !hasArticle(articleId)) return null;
  const open = (): void => {
    editor.setCurrent(answerKey);
    navigation.navigate('Article', {articleId});
  };
  return <IconButton icon="info" color="primary" label={`${t('about')}: ${text}`} onPress={open} />;
}

function OpenCard({outOfPlace, landing, scroll, ...card}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const frame = useRef<View>(null);
  const heading = useRef<NativeText>(null);
  const {critical, criteria, measure} = card.question;
  const text = useLocalize()(card.question.text);

  useEffect(() => {
    if (!landing) return;
    if (scroll) scrollToShow(scroll.current, frame.current, {top: 12});
    moveFocusTo(heading.current);
  }, [landing, scroll]);

  return (
    <View
      ref={frame}
      role="group"
      aria-label={text}
      className="gap-3 rounded-card bg-white px-4 pb-1 pt-4 web:will-change-transform web:[contain:content]"
    >
      <CardHeading value={heading}>
        {landing?.missing && <Required {...card} />}
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-2 pr-20">
            <Position {...card} outOfPlace={outOfPlace} />
            {critical && <Badge tone="amber" label={t('critical')} />}
          </View>
          <Heading ref={heading}>{text}</Heading>
          <View className="absolute -right-3 -top-4 flex-row">
            <ClearAnswer {...card} />
            <ArticleLink {...card} />
          </View>
        </View>
        {criteria && <Criteria criteria={criteria} />}
        <EarlierAnswer {...card} />
        {measure && <MeasureInput {...card} measure={measure} />}
        <AnswerChoice {...card} />
        <Evidence {...card} />
      </CardHeading>
    </View>
  );
}

/** The card itself never renders again for an answer. While it is a folded follow-up, its parent speaks for it. */
export const QuestionCard = memo(function QuestionCard(props: Props): ReactElement | null {
  const folded = useDraftValue(props.editor, editor => isFolded(editor, props));
  return folded ? null : <OpenCard {...props} />;
});
