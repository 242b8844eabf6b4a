import {appraise, judge, leftOutOf, unansweredKeys} from '@audit/core';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Disclosure} from '@/components/Disclosure';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {Toggle} from '@/components/form/Toggle';
import {Heading} from '@/components/Heading';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useAccount} from '@/data/services';
import {useSession} from '@/features/account/useSession';
import {CategoryPicker} from '@/features/drafts/CategoryPicker';
import {DraftScreen} from '@/features/drafts/DraftScreen';
import {NewerQuestions} from '@/features/drafts/NewerQuestions';
import {SaveFailure} from '@/features/drafts/SaveFailure';
import {useDraftHead, useDraftValue, useHabits} from '@/features/drafts/useDraftEditor';
import {CategoryBars} from '@/features/findings/CategoryBars';
import {ScoreSummary} from '@/features/findings/ScoreSummary';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftEditor} from '@/sync';
import {scopeIn} from '@/sync/drafts/scope';
import {Measurements} from './Measurements';
import {Unanswered} from './Unanswered';

function Review({editor}: {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation(['survey', 'result']);
  const navigation = useAppNavigation();
  const {user} = useSession();
  const {drafts} = useAccount();
  const {location, asked, saveState} = useDraftHead(editor);
  // Another tab may change an answer while this one shows the scores.
  const draft = useDraftValue(editor, () => editor.draft);
  const [habits, choose] = useHabits();
  useEffect(() => drafts.habits.refresh(), [drafts]);

  const {categories} = editor.set;
  const sections = editor.sections();
  const {overallScore, categoryScores, coverage, verdict, partial} = appraise(
    categories,
    location.type,
    sections,
  );
  const gaps = unansweredKeys(sections);
  const name = user?.displayName ?? '';
  const phone = user?.phone || null;
  const withPhone = draft.withPhone ?? habits.withPhone;
  const scope = scopeIn(draft);

  const jumpTo = (missing: string): void =>
    navigation.popTo('Survey', {draftId: editor.id, missing});
  const submit = useAction(async () => {
    if (gaps[0]) return jumpTo(gaps[0]);
    await drafts.submit(editor.id, {name, phone: withPhone ? phone : null});
    navigation.reset({
      index: 1,
      routes: [{name: 'Tabs'}, {name: 'AuditResult', params: {auditId: editor.id, fresh: 'yes'}}],
    });
  });

  return (
    <Screen
      title={t('review.title')}
      footer={
        <>
          <Problem of={submit} />
          <Button label={t('review.submit')} busy={submit.busy} onPress={submit.run} />
          <DoubleTapGuard />
        </>
      }
    >
      <Heading variant="title">{location.name}</Heading>
      {saveState === 'failed' && <SaveFailure editor={editor} />}
      <ScoreSummary
        score={overallScore}
        coverage={coverage}
        verdict={verdict}
        partial={partial}
        gaps={judge(sections, leftOutOf(categories, location.type, sections))}
      />
      {gaps.length > 0 && (
        <Section
          banded
          title={t('review.unanswered', {count: gaps.length})}
          hint={t('review.soFar')}
        >
          <Unanswered sections={asked} gaps={gaps} onJump={jumpTo} />
        </Section>
      )}
      <Measurements editor={editor} onJump={jumpTo} />
      <Section banded title={t('result:categories')}>
        <CategoryBars categories={sections.map(({category}) => category)} scores={categoryScores} />
        <Disclosure title={t('review.changeCategories')}>
          <Text variant="hint" color="secondary">
            {t('review.keptAnswers')}
          </Text>
          <CategoryPicker
            categories={categories}
            type={location.type}
            scope={scope}
            onChange={(key, inclusion) => editor.setScope(new Map(scope).set(key, inclusion))}
          />
        </Disclosure>
        <NewerQuestions editor={editor} />
      </Section>
      <Section title={t('review.auditor')} hint={t(phone ? 'review.privacy' : 'review.noPhone')}>
        <Text variant="strong">{name}</Text>
        {!!phone && (
          <Toggle
            role="switch"
            label={t('review.includePhone')}
            detail={phone}
            checked={withPhone}
            onChange={checked => {
              editor.note({withPhone: checked});
              choose({withPhone: checked});
            }}
          />
        )}
      </Section>
    </Screen>
  );
}

export function ReviewScreen({route}: ScreenProps<'Review'>): ReactElement {
  return (
    <DraftScreen draftId={route.params.draftId}>{editor => <Review editor={editor} />}</DraftScreen>
  );
}
