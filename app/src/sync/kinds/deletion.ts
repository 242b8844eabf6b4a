import {z} from 'zod';
import {deleteEarlyUpload} from '../../api/calls';
import type {Attempt} from '../Lane';
import {declareShape} from '../stored/shape';
import {deliver} from './deliver';
import type {Kind, Post} from './Kind';

async function send(post: Post, photoId: string, attempt: Attempt): Promise<void> {
  const deletions = post.store.of(deletionKind);
  if (!deletions.read(photoId)) return;
  await deliver(post, deleteEarlyUpload(photoId), attempt);
  deletions.remove(photoId);
}

/**
 * A photo that was removed from a draft, and may have gone early. It waits for any upload of that
 * photo to end, since both jobs have the photo's id and so take the same lock.
 */
export const deletionKind: Kind<true> = {
  prefix: 'deletion/',
  shape: declareShape(z.literal(true)),
  open(post) {
    const deletions = post.store.of(deletionKind);
    return {
      jobs: {errands: () => deletions.ids().map(id => ({id, run: at => send(post, id, at)}))},
      errand: () => ({name: 'deletion', count: deletions.ids().length}),
    };
  },
};
