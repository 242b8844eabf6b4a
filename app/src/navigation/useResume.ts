import type {InitialState, NavigationState} from '@react-navigation/native';
import {useState} from 'react';
import {records} from '@/device/records';
import {useServices} from '@/data/services';
import {openedAtAddress} from './linking';
import type {Routes} from './routes';

const KEY = 'device/open-draft';

function rememberOpenDraft(state: NavigationState | undefined): void {
  const survey = state?.routes.find(route => route.name === 'Survey');
  const draftId = (survey?.params as Routes['Survey'] | undefined)?.draftId;
  if (draftId === records.get(KEY)) return;
  try {
    if (draftId) records.set(KEY, draftId);
    else records.remove(KEY);
  } catch {
    // With storage full the app opens on Home, which lists the draft.
  }
}

interface Resume {
  initialState: InitialState | undefined;
  onStateChange: typeof rememberOpenDraft;
}

/** An app that was closed in the middle of a survey opens there again. */
export function useResume(): Resume {
  const {engine} = useServices();
  const [initialState] = useState(() => {
    const draftId = records.get(KEY);
    const isOwn = engine.session?.account.drafts.list.get().some(({id}) => id === draftId);
    return isOwn && !openedAtAddress
      ? {routes: [{name: 'Tabs'}, {name: 'Survey', params: {draftId}}]}
      : undefined;
  });
  return {initialState, onStateChange: rememberOpenDraft};
}
