import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {useDrafts} from '@/features/drafts/useDrafts';
import {useOnline} from '@/data/services';
import {useOutbox, useOutboxActions} from '@/features/outbox/useOutbox';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface Props {
  /** What becomes of the work if the user goes on. */
  fate: string;
  onLeave: () => void;
}

/** Counts the work that only this device holds, and offers to send it. */
export function WorkWarning({fate, onLeave}: Props): ReactElement | null {
  const {t} = useTranslation(['profile', 'sync']);
  const navigation = useAppNavigation();
  const online = useOnline();
  const {unsentCount, sending, unreadable} = useOutbox();
  const {sendNow} = useOutboxActions();
  const drafts = useDrafts().length;
  const counts = [
    unsentCount > 0 && t('sync:unsent', {count: unsentCount}),
    drafts > 0 && t('drafts', {count: drafts}),
    unreadable.length > 0 && t('sync:unreadable.count', {count: unreadable.length}),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  const openOutbox = (): void => {
    onLeave();
    navigation.navigate('Outbox');
  };
  return (
    <Notice kind="warning" live message={`${counts.join(' · ')}\n${fate}`}>
      {unsentCount > 0 && (
        <ButtonRow>
          {online && (
            <Button kind="outline" label={t('sync:sendNow')} busy={sending} onPress={sendNow} />
          )}
          <Button kind="outline" label={t('sync:title')} onPress={openOutbox} />
        </ButtonRow>
      )}
    </Notice>
  );
}
