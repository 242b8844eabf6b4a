import {useSetAtom} from 'jotai';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signInDeferredAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useOutbox, useOutboxActions} from '@/features/outbox/useOutbox';
import {useSession} from '@/features/account/useSession';
import {StorageWarning} from '@/features/transfer/StorageWarning';
import {WorkFileActions} from '@/features/transfer/WorkFileActions';
import {useNow} from '@/hooks/useNow';
import {ItemCard} from './ItemCard';
import {UnreadableCard} from './UnreadableCard';

/** A long backlog redraws at every photo, so it is shown a part at a time. */
const PAGE = 20;

export function OutboxScreen(): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const now = useNow();
  const {needsSignIn} = useSession();
  const deferSignIn = useSetAtom(signInDeferredAtom);
  const {items, errands, unsentCount, unreadable, sending} = useOutbox();
  const {sendNow} = useOutboxActions();
  const [shown, setShown] = useState(PAGE);

  const unsent = [
    ...items.filter(({state}) => state === 'attention'),
    ...items.filter(({state}) => state === 'waiting' || state === 'sending'),
  ];
  const sent = items.filter(({state}) => state === 'sent');
  const canSend = sending || errands.length > 0 || unsent.some(({state}) => state === 'waiting');
  const footer = needsSignIn ? (
    <Button label={t('signIn.title')} onPress={() => deferSignIn(false)} />
  ) : (
    canSend && <Button label={t('sendNow')} onPress={sendNow} />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <StorageWarning />
      {unreadable.map(record => (
        <UnreadableCard key={record.key} record={record} />
      ))}
      {unsentCount === 0 ? (
        <EmptyState message={t(sent.length > 0 ? 'allSent' : 'empty')} />
      ) : (
        <Section title={t('unsent', {count: unsentCount})} hint={t('kept')}>
          {unsent.slice(0, shown).map(item => (
            <ItemCard key={item.id} item={item} now={now} />
          ))}
          {unsent.length > shown && (
            <Button
              kind="outline"
              label={t('common:showMore')}
              onPress={() => setShown(shown + PAGE)}
            />
          )}
        </Section>
      )}
      {errands.length > 0 && (
        <Section title={t('errand.title')}>
          {errands.map(({name, count}) => (
            <Text key={name} variant="hint">
              {t(`errand.${name}`, {count, defaultValue: name})}
            </Text>
          ))}
        </Section>
      )}
      {sent.length > 0 && (
        <Section title={t('recentlySent')} banded>
          {sent.map(item => (
            <ItemCard key={item.id} item={item} now={now} />
          ))}
        </Section>
      )}
      <WorkFileActions />
    </Screen>
  );
}
