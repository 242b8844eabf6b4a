import {LIMITS, voidRefusal} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {Problem} from '@/components/Problem';
import {useVoidAudit, type AuditView} from '@/data/useAudits';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {useNow} from '@/hooks/useNow';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface Props {
  audit: AuditView;
  onVoided: () => void;
}

/** Offered to whoever may void the audit. The typed reason outlives the sheet. */
export function VoidAudit({audit, onVoided}: Props): ReactElement | null {
  const {t} = useTranslation('result');
  const {user} = useSession();
  const now = useNow();
  const voidAudit = useVoidAudit();
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const blank = reason.trim() === '';
  const confirm = useAction(async () => {
    setTried(true);
    if (blank) return;
    await voidAudit(audit.id, reason.trim());
    setAsking(false);
    onVoided();
  });

  const {auditorId, receivedAt, status} = audit;
  const allowed = user && receivedAt && !voidRefusal({auditorId, receivedAt}, user, now);
  if (status === 'void' || !(allowed || asking)) return null;
  return (
    <>
      <Button kind="dangerLink" label={t('voiding.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('voiding.title')}
          message={t('voiding.body')}
          confirm={{label: t('voiding.action'), busy: confirm.busy, onPress: confirm.run}}
          onClose={() => setAsking(false)}
        >
          <TextField
            multiline
            label={t('voiding.reason')}
            value={reason}
            maxLength={LIMITS.note}
            error={tried && blank ? t('voiding.noReason') : undefined}
            onChangeText={setReason}
          />
          <Problem of={confirm} />
        </ConfirmSheet>
      )}
    </>
  );
}
