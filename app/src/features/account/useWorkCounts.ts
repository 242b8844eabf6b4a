import {useTranslation} from 'react-i18next';
import type {FormerWork} from '@/sync/session/FormerAccounts';

/** Such as "2 unsent items, 5 copies of sent audits". */
export function useWorkCounts(work: readonly FormerWork[]): string {
  const {t} = useTranslation('account');
  return (['unsent', 'sent'] as const)
    .map(kind => ({kind, count: work.reduce((sum, one) => sum + one[kind], 0)}))
    .filter(({count}) => count > 0)
    .map(({kind, count}) => t(`gone.${kind}`, {count}))
    .join(', ');
}
