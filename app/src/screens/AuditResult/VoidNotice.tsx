import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import type {AuditView} from '@/data/useAudits';
import {Fact} from '@/features/findings/Fact';

export function VoidNotice({audit}: {audit: AuditView; correctable: boolean}): ReactElement {
  const {t} = useTranslation('result');
  return (
    <Notice kind="warning" live message={t('voiding.done')}>
      <Fact label={t('voiding.reason')} text={audit.voidReason ?? undefined} />
    </Notice>
  );
}
