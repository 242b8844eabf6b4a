import {DUPLICATE_METRES} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import {useNow} from '@/hooks/useNow';
import type {Fix} from '../usePosition';
import {useFormat} from '@/i18n/useFormat';

/** Long enough to have walked to another place. */
const STALE_MS = 5 * 60_000;

export function FixQuality({fix}: {fix: Fix}): ReactElement {
  const {t} = useTranslation('places');
  const format = useFormat();
  const age = useNow() - fix.takenAt;
  const metres = Math.ceil(fix.accuracyMetres);
  const doubts = [
    metres > DUPLICATE_METRES && t('position.coarse'),
    age > STALE_MS && t('position.stale', {age: format.ago(age)}),
  ].filter(Boolean);
  return (
    <Notice
      live={doubts.length > 0}
      kind={doubts.length > 0 ? 'warning' : 'success'}
      message={[t('position.accuracy', {metres}), ...doubts].join(' ')}
    />
  );
}
