import {randomUUID} from 'node:crypto';
import {describe, expect, test, vi} from 'vitest';
import {auditBody, photoForm, plainJpeg} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {filesOf, holdsFiles} from './store';

/** Asha's audit lists one photo, which Binu's device has not heard of yet. */
async function serverWithPhoto() {
  const {server, asha, binu, location} = await serverWithLocation();
  const id = randomUUID();
  const audit = auditBody(location.id, {photoIds: [id]});
  await asha.post('/audits', audit);
  let since = (await binu.get('/locations')).body.syncToken;
  const form = photoForm({id, auditId: audit.id}, await plainJpeg());
  return {
    server,
    asha,
    binu,
    audit,
    photo: await asha.upload(audit.id, id),
    sendPhoto: () => asha.post('/photos', form),
    receipt: async () => (await asha.post('/audits', audit)).body,
    async locationChanged() {
      const {body} = await binu.get(`/locations?since=${since}`);
      since = body.syncToken;
      return body.items.length > 0;
    },
  };
}

describe('a lost file', () => {
  test.each([
    ['the photo', 0, ''],
    ['its thumbnail', 1, '?size=thumb'],
  ])('%s is reported missing, and sending it again repairs it', async (_, which, query) => {
    const {server, asha, photo, sendPhoto, receipt} = await serverWithPhoto();
    const {photoStore} = server.context;
    await asha.post(`/photos/${photo.id}/analyze`);
    await photoStore.remove(filesOf(photo.storagePath)[which]);

    expect(await asha.get(`/photos/${photo.id}${query}`)).toMatchObject(refused(404, 'not_found'));
    expect(await receipt()).toMatchObject({missingPhotoIds: [photo.id]});
    for (const reply of await Promise.all([sendPhoto(), sendPhoto()]))
      expect(reply).toMatchObject({status: 200, body: {listed: true, analysisStatus: 'done'}});

    expect((await asha.get(`/photos/${photo.id}${query}`)).status).toBe(200);
    expect(await receipt()).toMatchObject({missingPhotoIds: [], points: 12});
    for (const path of filesOf(photo.storagePath)) expect(await photoStore.has(path)).toBe(false);
    expect(server.logs).toEqual([]);
  });

  test('while the store cannot be reached, audits go on and no photo is confirmed', async () => {
    const {server, photo, sendPhoto, receipt} = await serverWithPhoto();
    vi.spyOn(server.context.photoStore, 'has').mockRejectedValue(new Error('Unreachable'));
    expect(await receipt()).toMatchObject({missingPhotoIds: [photo.id]});
    expect((await sendPhoto()).status).toBe(500);
  });
});

describe('taking down', () => {
  test('the photo and its points go for good, and the audit stays', async () => {
    const {server, asha, binu, audit, photo, sendPhoto, receipt} = await serverWithPhoto();
    await asha.post(`/photos/${photo.id}/analyze`);
    const admin = await server.signUpAdmin({displayName: 'Meera'});
    for (let tries = 0; tries < 2; tries++)
      expect((await admin.delete(`/photos/${photo.id}`)).status).toBe(204);

    for (const reader of [asha, binu, admin]) {
      expect((await reader.get(`/photos/${photo.id}`)).status).toBe(404);
      expect((await reader.get(`/audits/${audit.id}`)).body.answers[0].photoIds).toEqual([]);
    }
    expect(await holdsFiles(server.context.photoStore, photo.storagePath)).toBe(false);
    expect(await sendPhoto()).toMatchObject(refused(410, 'photo_removed'));
    expect(await receipt()).toMatchObject({
      status: 'submitted',
      points: 10,
      missingPhotoIds: [],
      removedPhotoIds: [photo.id],
    });
    expect((await admin.get('/admin/actions')).body.items).toMatchObject([
      {action: 'take_down_photo', actorName: 'Meera', subject: 'General Hospital'},
    ]);
  });

  test('devices hear of a listed photo arriving, earning points or going, and of no other', async () => {
    const {asha, audit, photo, sendPhoto, locationChanged} = await serverWithPhoto();
    expect(await locationChanged()).toBe(true);
    await sendPhoto();
    await asha.delete(`/photos/${(await asha.upload(audit.id)).id}`);
    expect(await locationChanged()).toBe(false);
    await asha.post(`/photos/${photo.id}/analyze`);
    expect(await locationChanged()).toBe(true);
    await asha.delete(`/photos/${photo.id}`);
    expect(await locationChanged()).toBe(true);
  });

  test("a draft's photo can be deleted and sent again, and that call spares a listed one", async () => {
    const {asha, binu, photo} = await serverWithPhoto();
    const draft = await asha.upload(randomUUID());
    expect((await binu.delete(`/photos/${draft.id}`)).status).toBe(404);
    await binu.delete(`/photos/${draft.id}?unlisted=true`);
    expect((await asha.get(`/photos/${draft.id}`)).status).toBe(200);

    for (const {id} of [draft, photo])
      expect((await asha.delete(`/photos/${id}?unlisted=true`)).status).toBe(204);
    expect((await asha.get(`/photos/${draft.id}`)).status).toBe(404);
    expect((await asha.get(`/photos/${photo.id}`)).status).toBe(200);
    expect(await asha.upload(draft.auditId, draft.id)).toMatchObject({listed: false});
  });
});
