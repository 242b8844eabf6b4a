import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount, useDerived} from '@/data/services';
import {pickDocument} from '@/device/documents';
import {offerDownload} from '@/device/download';
import {useAction, type Action} from '@/hooks/useAction';
import {MAX_FILE_MEGABYTES} from '@/sync/transfer/archive';
import {openWork, saveWork} from '@/sync/transfer/workFile';
import {WorkFileError} from '@/sync/transfer/WorkFileError';

export interface Outcome {
  kind: 'info' | 'success' | 'error';
  message: string;
}

interface WorkFile {
  save: Action<[]>;
  open: Action<[]>;
  /** The last file could not hold everything, and `save` makes the next. */
  hasMore: boolean;
  outcome: Outcome | null;
}

/** True while this device holds the only copy of something. */
export function useHasUnsentWork(): boolean {
  const {outboxState, drafts} = useAccount();
  return useDerived(outboxState).unsentCount + useDerived(drafts.list).length > 0;
}

function fileName(): string {
  return `audit-work-${new Date().toISOString().slice(0, 19).replace(/[T:]/g, '-')}.zip`;
}

export function useWorkFile(): WorkFile {
  const {t} = useTranslation('transfer');
  const account = useAccount();
  const [leftIds, setLeftIds] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const reporting = (task: () => Promise<Outcome | null>) => async (): Promise<void> => {
    setOutcome(null);
    try {
      setOutcome(await task());
    } catch (error) {
      if (!(error instanceof WorkFileError)) throw error;
      const message = t(`refused.${error.reason}`, {megabytes: MAX_FILE_MEGABYTES});
      setOutcome({kind: 'error', message});
    }
  };

  const save = useAction(
    reporting(async () => {
      setLeftIds([]);
      const file = await saveWork(account, leftIds.length > 0 ? leftIds : undefined);
      const name = fileName();
      await offerDownload({name, type: 'application/zip', bytes: file.bytes.buffer});
      setLeftIds(file.leftIds);
      const count = file.leftIds.length;
      return {kind: 'info', message: count > 0 ? t('left', {count}) : t('made', {name})};
    }),
  );

  const open = useAction(
    reporting(async () => {
      const file = await pickDocument({types: ['zip']});
      if (!file) return null;
      const {alreadyHere, ...added} = await openWork(account, file);
      const counts = (['audits', 'drafts', 'locations'] as const)
        .filter(kind => added[kind] > 0)
        .map(kind => t(kind, {count: added[kind]}))
        .join(', ');
      const lines = [
        counts ? t('added', {counts}) : t('nothingNew'),
        added.drafts > 0 && t('draftsPlace'),
        alreadyHere > 0 && t('alreadyHere', {count: alreadyHere}),
      ];
      return {kind: counts ? 'success' : 'info', message: lines.filter(Boolean).join(' ')};
    }),
  );

  return {save, open, hasMore: leftIds.length > 0, outcome};
}
