import {valuesOf} from '@audit/core';
import {useCallback, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {DraftScreen} from '@/features/drafts/DraftScreen';
import {Screen} from '@/components/Screen';
import {useAudit} from '@/data/useAudits';
import {useDraftHead} from '@/features/drafts/useDraftEditor';
import type {ScreenProps} from '@/navigation/routes';
import type {DraftEditor} from '@/sync';
import {useSurveyPosition} from './hooks/useSurveyPosition';
import {CategoryTabs} from './sections/CategoryTabs';
import {QuestionList} from './sections/QuestionList';
import {SaveFailure, SaveState} from './sections/SaveState';
import {SurveyProgress} from './sections/SurveyProgress';

function Survey({editor, ...screen}: ScreenProps<'Survey'> & {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {navigation} = screen;
  const {location, categories, previousAuditId, saveState} = useDraftHead(editor);
  const {page, previous, next, landing, goTo} = useSurveyPosition(editor, categories, screen);
  const scroll = useRef<ScrollView>(null);

  const previousAnswers = useAudit(previousAuditId).data?.answers;
  const previousValueOf = useMemo(() => valuesOf(previousAnswers ?? []), [previousAnswers]);
  const review = useCallback(
    () => navigation.navigate('Review', {draftId: editor.id}),
    [navigation, editor],
  );
  const saved = saveState === 'saved';

  return (
    <Screen
      cards
      placesFocus
      title={location.name}
      action={<SaveState saved={saved} />}
      scrollRef={scroll}
      pinned={
        <>
          <SurveyProgress editor={editor} goTo={goTo} onReview={review} />
          <CategoryTabs
            editor={editor}
            categories={categories}
            current={page?.category}
            goTo={goTo}
          />
          {!saved && <SaveFailure onRetry={() => editor.save()} />}
        </>
      }
      footer={
        <ButtonRow favourLast>
          <Button
            kind="secondary"
            label={t('common:back')}
            onPress={() => (previous ? goTo(previous.questions[0]) : navigation.goBack())}
          />
          <Button
            label={next ? t('common:next') : t('toReview')}
            onPress={() => (next ? goTo(next.questions[0]) : review())}
          />
        </ButtonRow>
      }
    >
      {page && (
        <QuestionList
          key={page.questions[0]?.key}
          editor={editor}
          page={page}
          landing={landing}
          scroll={scroll}
          previousValueOf={previousValueOf}
        />
      )}
    </Screen>
  );
}

export function SurveyScreen(screen: ScreenProps<'Survey'>): ReactElement {
  return (
    <DraftScreen draftId={screen.route.params.draftId}>
      {editor => <Survey editor={editor} {...screen} />}
    </DraftScreen>
  );
}
