import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {RAMP} from '../../test/fakes';
import {auditBody, photoForm, plainJpeg} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {digest} from '../digest';
import {DAILY, spendAllowance} from '../limits/allowance';
import {DAY} from '../time';

const newIds = () => ({id: randomUUID(), auditId: randomUUID()});

describe('arrival', () => {
  test('copies at once are one photo; other bytes or another owner conflict', async () => {
    const {asha, binu} = await serverWithLocation();
    const [ids, file] = [newIds(), await plainJpeg()];
    const replies = await Promise.all(
      [1, 2, 3].map(() => asha.post('/photos', photoForm(ids, file))),
    );
    expect(replies.map(({status}) => status).sort()).toEqual([200, 200, 201]);
    expect((await asha.get(`/photos/${ids.id}`)).status).toBe(200);
    expect(await asha.post('/photos', photoForm(ids, await plainJpeg(9, 9)))).toMatchObject(
      refused(409, 'id_conflict'),
    );
    expect(await binu.post('/photos', photoForm(ids, file))).toMatchObject(
      refused(409, 'id_conflict'),
    );
  });

  test.each([1000, 3_000_000])(
    'a photo of %i bytes that release 0.1.0 stored is still the same photo',
    async size => {
      const {server, asha} = await serverWithLocation();
      const [ids, file] = [newIds(), Buffer.concat([await plainJpeg()], size)];
      await asha.upload(ids.auditId, ids.id, file);
      const contentHash = digest(ids.auditId, 'ramp', file);
      await server.context.db.updateTable('photos').set({contentHash}).execute();
      expect((await asha.post('/photos', photoForm(ids, file))).status).toBe(200);
    },
  );

  test('a photo keeps its spot, and is the same photo when sent without one', async () => {
    const {asha} = await serverWithLocation();
    const [ids, file, spotId] = [newIds(), await plainJpeg(), randomUUID()];
    const send = (spot: object) => asha.post('/photos', photoForm({...ids, ...spot}, file));
    expect(await send({spotId})).toMatchObject({status: 201, body: {spotId}});
    expect(await send({})).toMatchObject({status: 200, body: {spotId}});
    expect(await send({spotId: randomUUID()})).toMatchObject(refused(409, 'id_conflict'));
  });

  test("a photo's bytes count toward the day's allowance, and a repeat's do not", async () => {
    const {server, asha, binu} = await serverWithLocation();
    const file = await plainJpeg();
    const bytes = DAILY.bytes - 2 * file.length;
    await spendAllowance(server.context.db, server.now(), asha.id, {bytes});
    const {id, auditId} = await asha.upload(randomUUID());
    await asha.upload(auditId, id);
    await asha.upload(auditId);
    const third = photoForm(newIds(), file);
    expect(await asha.post('/photos', third)).toMatchObject({
      ...refused(429, 'daily_limit'),
      headers: {'retry-after': '86400'},
    });
    expect(await asha.upload(auditId, id)).toMatchObject({id});
    expect(await binu.upload(randomUUID())).toMatchObject({listed: false});
    await server.advance(DAY);
    expect((await asha.post('/photos', third)).status).toBe(201);
  });

  test('the receipt lists what is missing, and others see only what has arrived and is listed', async () => {
    const {asha, binu, location} = await serverWithLocation();
    const [early, late, dropped] = [randomUUID(), randomUUID(), randomUUID()];
    const body = auditBody(location.id, {photoIds: [early, late]});
    for (const id of [early, dropped])
      expect(await asha.upload(body.id, id)).toMatchObject({listed: false});
    expect((await binu.get(`/photos/${early}`)).status).toBe(404);

    expect((await asha.post('/audits', body)).body.missingPhotoIds).toEqual([late]);
    expect((await binu.get(`/audits/${body.id}`)).body.answers[0].photoIds).toEqual([early]);
    expect(await asha.upload(body.id, late)).toMatchObject({listed: true});
    expect((await asha.post('/audits', body)).body.missingPhotoIds).toEqual([]);
    const seen = await Promise.all([early, late, dropped].map(id => binu.get(`/photos/${id}`)));
    expect(seen.map(({status}) => status)).toEqual([200, 200, 404]);
  });

  test("nobody can list another person's photo, or add one to another person's audit", async () => {
    const {asha, binu, location} = await serverWithLocation();
    const {id, auditId} = await asha.upload(randomUUID());
    expect(await binu.submit(location.id, {id: auditId, photoIds: [id]})).toMatchObject({
      missingPhotoIds: [id],
    });
    expect((await binu.get(`/photos/${id}`)).status).toBe(404);
    expect(
      await asha.post('/photos', photoForm({id: randomUUID(), auditId}, await plainJpeg())),
    ).toMatchObject(refused(403, 'forbidden'));
  });

  test('an upload that no audit lists expires after 30 days, and can be sent again', async () => {
    const {server, asha, location} = await serverWithLocation();
    const [kept, draft] = [await asha.upload(randomUUID()), await asha.upload(randomUUID())];
    await asha.submit(location.id, {id: kept.auditId, photoIds: [kept.id]});
    await server.advance(29 * DAY);
    await server.sweep();
    expect((await asha.get(`/photos/${draft.id}`)).status).toBe(200);
    await server.advance(2 * DAY);
    await server.sweep();

    expect((await asha.get(`/photos/${kept.id}`)).status).toBe(200);
    expect(await server.context.photoStore.has(draft.storagePath)).toBe(false);
    expect(await asha.submit(location.id, {id: draft.auditId, photoIds: [draft.id]})).toMatchObject(
      {missingPhotoIds: [draft.id]},
    );
    expect(await asha.upload(draft.auditId, draft.id)).toMatchObject({listed: true});
  });
});

describe('analysis', () => {
  test('a listed photo earns 2 points once, before or after submission, for 10 photos at most', async () => {
    const {asha, location} = await serverWithLocation();
    const auditId = randomUUID();
    const photos = await Promise.all(Array.from({length: 13}, () => asha.upload(auditId)));
    const [unlisted, ...photoIds] = photos.map(({id}) => id);
    const analyse = (ids: string[]) =>
      Promise.all(ids.map(id => asha.post(`/photos/${id}/analyze`)));

    await analyse([unlisted, photoIds[0]]);
    expect(await asha.submit(location.id, {id: auditId, photoIds})).toMatchObject({points: 12});
    await analyse([photoIds[0], photoIds[1], photoIds[1], photoIds[2]]);
    expect(await asha.me()).toMatchObject({points: 16});
    await analyse(photoIds.slice(0, 11));
    expect(await asha.me()).toMatchObject({points: 30});
    await asha.post(`/audits/${auditId}/void`);
    await analyse(photoIds);
    expect((await asha.get(`/audits/${auditId}`)).body.points).toBe(0);
    expect(await asha.me()).toMatchObject({points: 0});
  });

  test('a photo stays pending while the model loads, can be retried after a failure, and keeps its result', async () => {
    const {server, asha} = await serverWithLocation();
    const {id, auditId} = await asha.upload(randomUUID());
    const steps = [
      ['loading', refused(503, 'analysis_unavailable'), 'pending'],
      ['failing', refused(422, 'analysis_failed'), 'failed'],
      ['ready', {status: 200, body: {detections: [RAMP]}}, 'done'],
      ['off', {status: 200, body: {detections: [RAMP]}}, 'done'],
    ] as const;
    for (const [mode, reply, analysisStatus] of steps) {
      server.analyser.mode = mode;
      expect(await asha.post(`/photos/${id}/analyze`)).toMatchObject(reply);
      expect(await asha.upload(auditId, id)).toMatchObject({analysisStatus});
      expect((await asha.get(`/photos/${id}/details`)).body).toMatchObject({analysisStatus});
    }
    expect(server.logs).toEqual([expect.stringContaining('could not be analysed')]);
  });
});
