import {expect, test, vi} from 'vitest';
import {ApiError} from '../api/ApiError';
import type {Account} from '../sync/Account';
import {loadPhotos} from './photos';

const shrinking = vi.hoisted(() => ({now: 0, most: 0}));
vi.mock('./printablePhoto', () => ({
  async printablePhoto() {
    shrinking.most = Math.max(shrinking.most, ++shrinking.now);
    await Promise.resolve();
    shrinking.now -= 1;
    return 'x'.repeat(100_000);
  },
}));

function accountWith(held: boolean, request = vi.fn()) {
  const files = {uploadPart: async () => (held ? new Blob() : null)};
  return {api: {request}, platform: {files}, store: {photoPath: String}} as unknown as Account;
}

const ids = Array.from({length: 600}, (_, index) => `photo ${index}`);

test('of 600 photos, the first fill a bounded room and the rest are named, three in memory at a time', async () => {
  const photos = [...(await loadPhotos(accountWith(true), ids)).values()];
  expect(photos.findIndex(photo => !('jpeg' in photo))).toBe(80);
  expect(photos.slice(80)).toEqual(Array(520).fill({missing: 'noRoom'}));
  expect(shrinking.most).toBe(3);
});

test('a server that does not answer is not asked for every photo', async () => {
  const request = vi.fn().mockRejectedValue(new ApiError('unreachable'));
  const photos = await loadPhotos(accountWith(false, request), ids);
  expect([...photos.values()]).toEqual(Array(600).fill({missing: 'absent'}));
  expect(request).toHaveBeenCalledTimes(3);
});
