import {useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gradually} from '@/components/Gradually';
import {useDraftActions, useDrafts} from './useDrafts';
import {useAction} from '@/hooks/useAction';
import {useNow} from '@/hooks/useNow';
import {useFormat} from '@/i18n/useFormat';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftSummary} from '@/sync';
import {IconButton} from '@/components/IconButton';
import {Problem} from '@/components/Problem';
import {ProgressBar} from '@/components/ProgressBar';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

const SHOWN_AT_FIRST = 3;

function DraftRow({draft}: {draft: DraftSummary}): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const {ago} = useFormat();
  const now = useNow();
  const drafts = useDraftActions();
  const [asking, setAsking] = useState(false);
  const deletion = useAction(() => drafts.remove(draft.id));
  const {answered, total, location} = draft;
  const {name} = location;
  const progress = `${t('drafts.progress', {answered, total})} · ${ago(now - draft.editedAt)}`;

  return (
    <View className="flex-row items-center rounded-card border border-grey-tint pr-1">
      <Touchable
        role="button"
        label={`${t('drafts.resume')}: ${name}, ${progress}`}
        onPress={() => navigation.navigate('Survey', {draftId: draft.id})}
        className="flex-1 gap-2 py-3 pl-4 pr-2"
      >
        <View>
          <Text variant="label" color="primary">
            {t('drafts.resume')}
          </Text>
          <Text variant="strong">{name}</Text>
        </View>
        <ProgressBar label={null} value={answered} max={total} />
        <Text variant="hint" color="secondary">
          {progress}
        </Text>
      </Touchable>
      <IconButton
        icon="trash"
        color="secondary"
        label={t('drafts.delete', {name})}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('drafts.confirmTitle')}
          message={t('drafts.confirmBody', {name})}
          confirm={{label: t('common:delete'), busy: deletion.busy, onPress: deletion.run}}
          onClose={() => setAsking(false)}
        >
          <Problem of={deletion} />
        </ConfirmSheet>
      )}
    </View>
  );
}

/** The drafts on this device. Absent when there are none. */
export function DraftList({banded}: {banded?: boolean}): ReactElement | null {
  const {t} = useTranslation('home');
  // A new draft's survey is drawn before its row underneath.
  const drafts = useDeferredValue(useDrafts());
  if (drafts.length === 0) return null;
  return (
    <Section banded={banded} title={t('drafts.title')}>
      <Gradually items={drafts} first={SHOWN_AT_FIRST}>
        {draft => <DraftRow key={draft.id} draft={draft} />}
      </Gradually>
    </Section>
  );
}
