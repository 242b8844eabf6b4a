import {ERRORS, isErrorCode} from '@audit/core';
import {useTranslation} from 'react-i18next';
import {useOnline} from '@/data/services';
import type {ItemState, OutboxItem, PhotoProblem, Refusal} from '@/sync';
import {FILE_MISSING} from '@/sync/kinds/photo/record';

const LOOKS = {
  waiting: {tone: 'grey', icon: 'clock'},
  sending: {tone: 'primary', icon: 'send'},
  sent: {tone: 'green', icon: 'check'},
  attention: {tone: 'amber', icon: 'warning'},
} as const;

interface Problem {
  message: string;
  /** The server's own words, where they say more than its code. */
  said?: string;
}

interface StatusWords {
  badge: {label: string} & (typeof LOOKS)[ItemState];
  /** The state in one line, for a list. */
  brief: string;
  /** How far it has come, and why it waits. */
  lines: string[];
  refusal: Problem | null;
  /** One for each reason. */
  photoProblems: (Problem & {photoIds: string[]})[];
}

function sizeOf(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

/** Of each group, the largest photo comes first, so that the size named is enough for all. */
function byCode(problems: PhotoProblem[]): [PhotoProblem, ...PhotoProblem[]][] {
  const groups = new Map<string, [PhotoProblem, ...PhotoProblem[]]>();
  for (const problem of [...problems].sort((a, b) => (a.bytes ?? 0) - (b.bytes ?? 0)))
    groups.set(problem.code, [problem, ...(groups.get(problem.code) ?? [])]);
  return [...groups.values()];
}

/** Words the status of an audit or location. The result, Home, Profile and the outbox all use it. */
export function useStatusWords(): {of(item: OutboxItem): StatusWords} {
  const {t} = useTranslation(['sync', 'errors']);
  const online = useOnline();

  const reasonOf = ({code, message, bytes}: Refusal): string => {
    if (bytes !== undefined) return t('tooLarge', {size: sizeOf(bytes)});
    return isErrorCode(code) ? t(`errors:${code}`) : message;
  };
  const refusalWords = (refusal: Refusal): Problem => ({
    message: t('refused', {reason: reasonOf(refusal)}),
    ...(isErrorCode(refusal.code) &&
      refusal.message !== ERRORS[refusal.code].message && {
        said: t('serverSaid', {message: refusal.message}),
      }),
  });

  function of(item: OutboxItem): StatusWords {
    const {state, photos, waitReason, refusal} = item;
    const label = t(`state.${state}`);
    const uploading = item.received && photos.sent < photos.total;
    const lines = [
      item.again && state !== 'attention' && t('status.again'),
      uploading && t('photos', photos),
      !!waitReason && t(`wait.${online || waitReason === 'signed_out' ? waitReason : 'offline'}`),
    ];
    return {
      badge: {label, ...LOOKS[state]},
      brief: uploading ? `${label} · ${t('status.photos', photos)}` : label,
      lines: lines.filter(line => line !== false),
      refusal: refusal && refusalWords(refusal),
      photoProblems: byCode(item.photoProblems).map(group => ({
        photoIds: group.map(({photoId}) => photoId),
        message:
          group[0].code === FILE_MISSING.code
            ? t('photoMissing', {count: group.length})
            : t('photoRefused', {count: group.length, reason: reasonOf(group[0])}),
      })),
    };
  }
  return {of};
}
