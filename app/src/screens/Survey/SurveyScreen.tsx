import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type ScrollView} from 'react-native';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {Screen} from '@/components/Screen';
import {textScale} from '@/device/textScale';
import {DraftScreen} from '@/features/drafts/DraftScreen';
import type {EarlierAnswers} from '@/features/drafts/earlier';
import {SaveFailure} from '@/features/drafts/SaveFailure';
import {useDraftHead} from '@/features/drafts/useDraftEditor';
import {LeaveGuard} from '@/modals/LeaveGuard';
import type {ScreenProps} from '@/navigation/routes';
import type {DraftEditor} from '@/sync';
import {EarlierContext, NONE_EARLIER, useEarlier} from './hooks/useEarlier';
import {useSteps} from './hooks/useSteps';
import {useSurveyPosition} from './hooks/useSurveyPosition';
import {CategoryTabs} from './sections/CategoryTabs';
import {PageContent} from './sections/PageContent';
import {SaveState} from './sections/SaveState';
import {StepButtons} from './sections/StepButtons';
import {SurveyProgress} from './sections/SurveyProgress';

/** Under this height, at the user's text size, the progress and tabs scroll away to leave room for the question. */
const TALL = 700;

type Props = ScreenProps<'Survey'> & {editor: DraftEditor};

function Survey({editor, earlier, ...screen}: Props & {earlier: EarlierAnswers}): ReactElement {
  const {t} = useTranslation('survey');
  const {location, asked, saveState} = useDraftHead(editor);
  const position = useSurveyPosition(editor, asked, earlier, screen);
  const steps = useSteps(editor, position);
  const scroll = useRef<ScrollView>(null);
  const tall = useWindowDimensions().height / textScale() >= TALL;
  const {pages, index, landing, goTo} = position;
  const page = pages[index];
  const pageKey = `${!page?.section} ${page?.slots[0]?.answerKey}`;

  const bars = (
    <>
      <SurveyProgress editor={editor} steps={steps} />
      <CategoryTabs editor={editor} asked={asked} pages={pages} current={page} goTo={goTo} />
    </>
  );
  return (
    <View className="flex-1">
      <Screen
        cards
        placesFocus
        title={location.name}
        action={<SaveState state={saveState} />}
        scrollRef={scroll}
        pinned={
          <>
            {tall && bars}
            {saveState === 'failed' && (
              <View className="bg-white p-3">
                <SaveFailure editor={editor} />
              </View>
            )}
          </>
        }
        footer={<StepButtons editor={editor} steps={steps} />}
      >
        {!tall && <View className="-mx-3 -mt-3 bg-white pt-2">{bars}</View>}
        <EarlierContext value={earlier}>
          {page && (
            <PageContent
              key={pageKey}
              editor={editor}
              page={page}
              first={index === 0}
              landing={landing}
              scroll={scroll}
              goTo={goTo}
              steps={steps}
            />
          )}
        </EarlierContext>
      </Screen>
      {landing.stepped && <DoubleTapGuard key={pageKey} />}
      {saveState !== 'saved' && (
        <LeaveGuard
          unsaved
          words={{
            title: t('leave.title'),
            message: t(saveState === 'saving' ? 'leave.saving' : 'leave.failed'),
            confirm: t('leave.confirm'),
          }}
        />
      )}
    </View>
  );
}

function Reaudit(props: Props): ReactElement {
  return <Survey {...props} earlier={useEarlier(props.editor)} />;
}

export function SurveyScreen(screen: ScreenProps<'Survey'>): ReactElement {
  return (
    <DraftScreen draftId={screen.route.params.draftId}>
      {editor =>
        editor.draft.previousAuditId ? (
          <Reaudit editor={editor} {...screen} />
        ) : (
          <Survey editor={editor} earlier={NONE_EARLIER} {...screen} />
        )
      }
    </DraftScreen>
  );
}
