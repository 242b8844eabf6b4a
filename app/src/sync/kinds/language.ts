import {patchLanguage} from '../../api/calls';
import type {Attempt} from '../Lane';
import type {Workspace} from '../Workspace';
import {deliver} from './deliver';
import type {Kind, Post} from './Kind';

/** There is one record, so the prefix is its whole key. */
const ID = '';

export function unsentLanguage({store}: Workspace): string | undefined {
  return store.of(languageKind).peek(ID);
}

export function queueLanguage({store}: Workspace, tag: string): void {
  store.of(languageKind).note(ID, tag);
}

async function send(post: Post, attempt: Attempt): Promise<void> {
  const choices = post.store.of(languageKind);
  const language = choices.read(ID);
  if (!language) return;
  const {receipt} = await deliver(post, patchLanguage(language), attempt);
  // The user may have chosen again while the request was under way.
  if (choices.read(ID) !== language) return;
  if (receipt) post.profileChanged.emit(receipt);
  choices.remove(ID);
}

/** The language chosen on this device, for the account's mail and its next sign-in. The last choice wins. */
export const languageKind: Kind<string> = {
  prefix: 'unsent-language',
  // Format 1 stored the bare tag, and it needs no more.
  shape: {encode: tag => tag, decode: text => text},
  open: post => ({
    jobs: {
      errands: () =>
        unsentLanguage(post) ? [{id: 'language', run: attempt => send(post, attempt)}] : [],
    },
    errand: () => ({name: 'language', count: unsentLanguage(post) ? 1 : 0}),
  }),
};
