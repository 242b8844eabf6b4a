import type {Standing} from '@audit/core';
import {useMemo} from 'react';
import {useAccount} from '@/data/services';
import {findingsOf, type Findings, type FoundBy} from '@/report/facts/findings';

export function useFindings(standing: Standing<FoundBy>): Findings {
  const account = useAccount();
  return useMemo(() => findingsOf(standing, id => account.holdsPhoto(id)), [standing, account]);
}
