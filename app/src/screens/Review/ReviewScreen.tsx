import {coverageOf, appraise, unansweredKeys} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {CategoryBars} from '@/features/findings/CategoryBars';
import {Disclosure} from '@/components/Disclosure';
import {DraftScreen} from '@/features/drafts/DraftScreen';
import {CategoryPicker} from '@/features/drafts/CategoryPicker';
import {Toggle} from '@/components/form/Toggle';
import {Heading} from '@/components/Heading';
import {Problem} from '@/components/Problem';
import {ScoreSummary} from '@/features/findings/ScoreSummary';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useDraftActions} from '@/features/drafts/useDrafts';
import {useDraftHead, useDraftValue} from '@/features/drafts/useDraftEditor';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftEditor} from '@/sync';
import {Unanswered} from './Unanswered';

function Review({editor}: {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation(['survey', 'result']);
  const navigation = useAppNavigation();
  const {user} = useSession();
  const drafts = useDraftActions();
  const {location, categories, categoryKeys} = useDraftHead(editor);
  // Another tab may change an answer while this one shows the scores.
  useDraftValue(editor, () => editor.draft.answers);
  const [withPhone, setWithPhone] = useState(true);

  const {overallScore, categoryScores, criticalBarriers} = appraise(
    editor.set.categories,
    location.type,
    editor.sections(),
  );
  const gaps = unansweredKeys(editor.sections());
  const name = user?.displayName ?? '';
  const phone = user?.phone || null;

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
        </>
      }
    >
      <Heading variant="title">{location.name}</Heading>
      <ScoreSummary
        score={overallScore}
        coverage={coverageOf(editor.set.categories, location.type, categoryScores)}
        criticalBarriers={criticalBarriers}
      />
      {gaps.length > 0 && (
        <Section
          banded
          title={t('review.unanswered', {count: gaps.length})}
          hint={t('review.soFar')}
        >
          <Unanswered categories={categories} gaps={gaps} onJump={jumpTo} />
        </Section>
      )}
      <Section banded title={t('result:categories')}>
        <CategoryBars categories={categories} scores={categoryScores} />
        <Disclosure title={t('review.changeCategories')}>
          <Text variant="hint" color="secondary">
            {t('review.keptAnswers')}
          </Text>
          <CategoryPicker
            categories={editor.set.categories}
            type={location.type}
            chosen={categoryKeys}
            onChange={keys => editor.setCategoryKeys(keys)}
          />
        </Disclosure>
      </Section>
      <Section title={t('review.auditor')} hint={t(phone ? 'review.privacy' : 'review.noPhone')}>
        <Text variant="strong">{name}</Text>
        {!!phone && (
          <Toggle
            role="switch"
            label={t('review.includePhone')}
            detail={phone}
            checked={withPhone}
            onChange={setWithPhone}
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
