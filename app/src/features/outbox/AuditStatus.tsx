import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {signInDeferredAtom} from '@/atoms/session';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useAccount, useDerived, useOnline} from '@/data/services';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {OutboxItem} from '@/sync';
import {useOutbox} from './useOutbox';
import {useStatusWords} from './useStatusWords';

/** Undefined once the server has the audit and every photo that this device will send. */
function useUnsent(auditId: string): OutboxItem | undefined {
  return useOutbox().items.find(({id, state}) => id === auditId && state !== 'sent');
}

/** The status in one line, for a row of a list. Null once the audit is sent. */
export function useAuditStatusLine(auditId: string): string | null {
  const item = useUnsent(auditId);
  const words = useStatusWords();
  return item ? words.of(item).brief : null;
}

interface Props {
  /** One of the account's own audits. */
  auditId: string;
  /** Shown beside "Sent". */
  points?: number | null;
  /** The server's word, which counts for an audit that another device sent. */
  missingPhotoIds?: readonly string[];
}

/** How far an audit has come, why it waits, and what to do next. */
export function AuditStatus({auditId, points, missingPhotoIds = []}: Props): ReactElement {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const deferSignIn = useSetAtom(signInDeferredAtom);
  const online = useOnline();
  const item = useUnsent(auditId);
  const words = useStatusWords();
  const isHere = useDerived(useAccount().submitted).some(({id}) => id === auditId);
  if (!isHere && missingPhotoIds.length > 0)
    return <Notice message={t('status.elsewhere', {count: missingPhotoIds.length})} />;
  if (!item) {
    const earned = typeof points === 'number' ? ` · ${t('status.points', {count: points})}` : '';
    return <Badge tone="green" icon="done" label={t('state.sent') + earned} />;
  }

  const {badge, lines, refusal, photoProblems} = words.of(item);
  const [stuck, signedOut] = [item.state === 'attention', item.waitReason === 'signed_out'];
  const message = [
    !item.received && t('status.stored'),
    ...lines,
    refusal?.message,
    ...photoProblems.map(problem => problem.message),
    online && !stuck && !signedOut && t('status.keepOpen'),
  ];
  return (
    <View className="gap-2">
      <Badge {...badge} />
      <Notice kind={stuck ? 'warning' : 'info'} message={message.filter(Boolean).join('\n')}>
        {signedOut && (
          <Button kind="outline" label={t('signIn.title')} onPress={() => deferSignIn(false)} />
        )}
        {stuck && (
          <Button
            kind="outline"
            label={t('openOutbox')}
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
      </Notice>
    </View>
  );
}
