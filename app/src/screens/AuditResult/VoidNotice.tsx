import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import type {AuditView} from '@/data/useAudits';
import {useCorrectedCopy} from '@/features/drafts/useCorrectedCopy';
import {Fact} from '@/features/findings/Fact';

export function VoidNotice({
  audit,
  correctable,
}: {
  audit: AuditView;
  correctable: boolean;
}): ReactElement {
  const {t} = useTranslation('result');
  const copy = useCorrectedCopy(audit);
  return (
    <Notice kind="warning" live message={t('voiding.done')}>
      <Fact label={t('voiding.reason')} text={audit.voidReason ?? undefined} />
      {correctable && (
        <Button
          kind="outline"
          icon="pencil"
          label={t('voiding.copy')}
          busy={copy.busy}
          onPress={copy.run}
        />
      )}
      <Problem of={copy} />
    </Notice>
  );
}
