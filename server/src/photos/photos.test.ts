import {randomUUID} from 'node:crypto';
import {request} from 'node:http';
import {crc32} from 'node:zlib';
import {LIMITS} from '@audit/core';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {account, httpTransport} from '../../test/client';
import {RAMP} from '../../test/fakes';
import {auditBody, photoForm, plainJpeg} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {DAY} from '../time';

const newIds = () => ({id: randomUUID(), auditId: randomUUID()});

describe('cleaning', () => {
  // Where a stored image has the corner that is top left once it is upright, by the EXIF standard.
  const CORNERS = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i ends upright, at 1600 px, with no metadata',
    async orientation => {
      const {asha} = await serverWithLocation();
      const [width, height] = orientation > 4 ? [1000, 2000] : [2000, 1000];
      const file = await sharp({create: {width, height, channels: 3, background: 'black'}})
        .composite([{input: await plainJpeg(200, 200, 'white'), gravity: CORNERS[orientation - 1]}])
        .withMetadata({orientation})
        .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '9/1 58/1 0/1'}})
        .jpeg()
        .toBuffer();
      expect(await sharp(file).metadata()).toMatchObject({orientation, exif: expect.any(Buffer)});

      const {id} = await asha.upload(randomUUID(), randomUUID(), file);

      for (const [query, edge] of [
        ['', 1600],
        ['?size=thumb', 320],
      ] as const) {
        const {bytes, headers} = await asha.get(`/photos/${id}${query}`);
        const metadata = await sharp(bytes).metadata();
        expect(headers['content-type']).toBe('image/jpeg');
        expect(metadata).toMatchObject({format: 'jpeg', width: edge, height: edge / 2});
        expect(
          [metadata.exif, metadata.xmp, metadata.icc, metadata.orientation].filter(Boolean),
        ).toEqual([]);
        expect((await sharp(bytes).raw().toBuffer())[0]).toBeGreaterThan(200);
      }
    },
  );

  test.each(['png', 'webp'] as const)(
    'a transparent %s becomes a white JPEG of the same size',
    async format => {
      const {asha} = await serverWithLocation();
      const file = await sharp({create: {width: 30, height: 20, channels: 4, background: '#0000'}})
        .toFormat(format)
        .toBuffer();
      const {bytes} = await asha.get(
        `/photos/${(await asha.upload(randomUUID(), randomUUID(), file)).id}`,
      );
      expect(await sharp(bytes).metadata()).toMatchObject({format: 'jpeg', width: 30});
      expect((await sharp(bytes).raw().toBuffer())[0]).toBeGreaterThan(250);
    },
  );
});

describe('refusals', () => {
  async function pixelBomb() {
    const png = await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}})
      .png()
      .toBuffer();
    png.writeUInt32BE(50_000, 16);
    png.writeUInt32BE(50_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  test.each<[string, () => Promise<Buffer> | Buffer, number, string]>([
    ['a pixel bomb', pixelBomb, 413, '100 megapixels'],
    ['a file past the size limit', () => Buffer.alloc(LIMITS.photoBytes + 1), 413, '20 MB'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'JPEG',
    ],
    [
      'a TIFF',
      async () =>
        sharp(await plainJpeg())
          .tiff()
          .toBuffer(),
      422,
      'JPEG',
    ],
    ['half a JPEG', async () => (await plainJpeg(900, 900)).subarray(0, 2000), 422, 'JPEG'],
    ['an empty file', () => Buffer.alloc(0), 422, 'JPEG'],
  ])('%s is refused by name', async (_, file, status, named) => {
    const {asha} = await serverWithLocation();
    const ids = newIds();
    const reply = await asha.post('/photos', photoForm(ids, await file()));
    expect(reply).toMatchObject({status, body: {message: expect.stringContaining(named)}});
    expect((await asha.get(`/photos/${ids.id}`)).status).toBe(404);
  });

  test('a form without a file, a broken form and JSON are refused', async () => {
    const {asha} = await serverWithLocation();
    const form = photoForm(newIds(), await plainJpeg());
    form.set('file', 'photo.jpg');
    expect(await asha.post('/photos', form)).toMatchObject({
      status: 400,
      body: {details: [{path: 'file'}]},
    });
    const cut = Buffer.from(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    );
    for (const type of ['multipart/form-data; boundary=b', 'multipart/form-data']) {
      expect(await asha.post('/photos', cut, {'content-type': type})).toMatchObject(
        refused(400, 'invalid_request'),
      );
    }
    expect(await asha.post('/photos', newIds())).toMatchObject(refused(415, 'unsupported_media'));
  });
});

describe('large uploads', () => {
  test('they take turns, and one that is abandoned gives up its turn', async () => {
    const {server, asha} = await serverWithLocation();
    const origin = await server.api.listen({host: '127.0.0.1', port: 0});
    const headers = {
      authorization: `Bearer ${asha.tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': LIMITS.photoBytes,
    };
    const stalled = Array.from({length: 8}, () =>
      request(`${origin}/photos`, {method: 'POST', headers}).on('error', () => {}),
    );
    for (const upload of stalled)
      upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
    const remote = account(httpTransport(origin), asha.session);
    expect(await remote.upload(randomUUID())).toMatchObject({listed: false});

    const large = Buffer.concat([await plainJpeg(), Buffer.alloc(4_000_000)]);
    const waiting = Promise.all(
      Array.from({length: 6}, () => remote.upload(randomUUID(), randomUUID(), large)),
    );
    for (const upload of stalled) upload.destroy();
    expect(await waiting).toHaveLength(6);
    expect(server.logs).toEqual([]);
  });

  test('a declared size past the limit is refused before any of it is sent', async () => {
    const {asha} = await serverWithLocation();
    const headers = {
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': String(2 ** 30),
    };
    expect(await asha.send('POST', '/photos', undefined, headers)).toMatchObject(
      refused(413, 'too_large'),
    );
  });
});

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
    }
  });
});
