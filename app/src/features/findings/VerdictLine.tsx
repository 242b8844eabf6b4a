import type {Verdict} from '@audit/core';
import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {useFormat} from '@/i18n/useFormat';
import {STATUS_LOOKS} from './statusLooks';

/** The verdict in a row of a list, where a barrier must not read as small print. */
export function VerdictLine({verdict}: {verdict: Verdict}): ReactElement {
  return <Badge {...STATUS_LOOKS[verdict.status]} label={useFormat().verdict(verdict).line} />;
}
