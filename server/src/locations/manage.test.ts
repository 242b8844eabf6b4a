import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {ok} from '../../test/client';
import {auditBody, locationBody} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';

async function scene() {
  const {server, location, ...rest} = await serverWithLocation();
  const admin = await server.signUpAdmin();
  const merge = (id: string, intoId: string) =>
    admin.post(`/admin/locations/${id}/merge`, {intoId});
  const actions = async () =>
    (await admin.get('/admin/actions')).body.items.map(({action}) => action);
  return {server, admin, location, url: `/locations/${location.id}`, merge, actions, ...rest};
}

describe('editing', () => {
  test('is for the creator and admins, and the original create can still be repeated', async () => {
    const {admin, asha, binu, location, url, actions} = await scene();
    expect(await binu.patch(url, {name: 'Mine'})).toMatchObject(refused(403, 'forbidden'));
    expect((await asha.patch(url, {name: ' '})).status).toBe(400);
    await ok(asha.patch(url, {name: 'Taluk Hospital'}));
    const {body} = await admin.patch(url, {lat: 10});
    expect(body).toMatchObject({name: 'Taluk Hospital', lat: 10, lng: location.lng, revision: 3});
    expect(body.changeNumber).toBeGreaterThan(location.changeNumber);
    expect(await asha.post('/locations', location)).toMatchObject({status: 200, body});
    expect(await actions()).toEqual(['edit_location']);
  });

  test('with a stale revision is refused, unless it repeats what was saved; an audit is no edit', async () => {
    const {admin, asha, location, url} = await scene();
    const {revision} = location;
    await asha.submit(location.id);
    for (let times = 0; times < 2; times++)
      expect((await asha.patch(url, {name: 'First', revision})).body).toMatchObject({revision: 2});
    expect(await admin.patch(url, {name: 'Second', revision})).toMatchObject(
      refused(409, 'stale_revision'),
    );
    expect((await asha.get(url)).body.name).toBe('First');
  });

  test('leaves an audit the type that its location had', async () => {
    const {asha, location, url} = await scene();
    const {missingPhotoIds: _, removedPhotoIds: __, ...audit} = await asha.submit(location.id);
    await ok(asha.patch(url, {type: 'park'}));
    expect((await asha.get(`/audits/${audit.id}`)).body).toMatchObject(audit);
    expect(await asha.submit(location.id)).toMatchObject({locationType: 'park'});
  });
});

describe('merging', () => {
  test('keeps queued audits, repeats and old links working, through a second merge too', async () => {
    const {asha, binu, location, merge, actions} = await scene();
    const first = locationBody({name: 'Genral Hospital'});
    await ok(binu.post('/locations', first));
    const second = await binu.addLocation();
    const stored = auditBody(first.id);
    await ok(binu.post('/audits', stored));
    const {syncToken} = (await asha.get('/locations')).body;

    await ok(merge(first.id, second.id));
    for (let times = 0; times < 2; times++)
      expect((await merge(second.id, location.id)).body).toMatchObject({
        id: location.id,
        auditCount: 1,
      });
    expect(await binu.post('/audits', stored)).toMatchObject({
      status: 200,
      body: {locationId: location.id},
    });
    expect(await binu.submit(first.id)).toMatchObject({locationId: location.id});
    expect(await binu.post('/locations', first)).toMatchObject({
      status: 200,
      body: {id: first.id, mergedInto: location.id, name: location.name},
    });
    expect((await binu.get(`/locations/${first.id}`)).body).toMatchObject({
      id: location.id,
      auditCount: 2,
    });
    expect((await binu.get(`/locations/${first.id}/audits`)).body.items).toHaveLength(2);
    expect((await asha.patch(`/locations/${first.id}`, {lat: 1})).body).toMatchObject({
      id: location.id,
      lat: 1,
    });

    const page = (await asha.get(`/locations?since=${syncToken}`)).body;
    const gone = [first.id, second.id].sort();
    expect(page).toMatchObject({
      items: [{id: location.id}],
      deletedIds: gone,
      merged: gone.map(id => ({id, intoId: location.id})),
    });
    expect(await actions()).toEqual(['merge_location', 'merge_location']);
  });

  test('refuses a circle, a deleted location, and any act that would reach the kept one by mistake', async () => {
    const {admin, asha, location, merge} = await scene();
    const [twin, other, deleted] = await Promise.all([0, 1, 2].map(() => asha.addLocation()));
    await ok(asha.delete(`/locations/${deleted.id}`));
    await ok(merge(twin.id, location.id));
    const replies = await Promise.all([
      merge(location.id, location.id),
      merge(location.id, twin.id),
      merge(location.id, deleted.id),
      merge(deleted.id, location.id),
      merge(location.id, randomUUID()),
      merge(twin.id, other.id),
      admin.delete(`/locations/${twin.id}`),
    ]);
    expect(replies.map(({status}) => status)).toEqual([400, 400, 404, 404, 404, 409, 409]);
    expect((await asha.get('/locations')).body.items).toHaveLength(2);
  });
});

describe('deleting', () => {
  test("hides a location for good, while the owner's audits keep their points and stay open to them", async () => {
    const {admin, asha, binu, location, url} = await scene();
    const photoId = randomUUID();
    const body = auditBody(location.id, {photoIds: [photoId]});
    await ok(asha.post('/audits', body));
    await asha.upload(body.id, photoId);
    for (let times = 0; times < 2; times++) expect((await asha.delete(url)).status).toBe(204);

    expect((await asha.post('/audits', body)).status).toBe(200);
    expect(await asha.post('/locations', location)).toMatchObject({
      status: 200,
      body: {deleted: true},
    });
    expect(await binu.post('/audits', auditBody(location.id))).toMatchObject(
      refused(422, 'location_deleted'),
    );
    for (const path of ['', '/audits', '/record'])
      expect((await asha.get(url + path)).status).toBe(404);
    expect((await asha.patch(url, {name: 'Back'})).status).toBe(404);
    for (const kept of [`/audits/${body.id}`, `/photos/${photoId}`]) {
      const replies = await Promise.all([asha, admin, binu].map(reader => reader.get(kept)));
      expect(replies.map(({status}) => status)).toEqual([200, 200, 404]);
    }
    expect((await asha.get('/me/audits')).body.items).toMatchObject([
      {id: body.id, locationDeleted: true},
    ]);
    expect(await asha.me()).toMatchObject({points: 10, auditCount: 1});

    await ok(asha.post(`/audits/${body.id}/void`));
    expect((await binu.get('/locations')).body).toMatchObject({
      items: [],
      deletedIds: [location.id],
    });
  });

  test("is refused while another person's audit stands, even a former auditor's", async () => {
    const {admin, asha, binu, location, url} = await scene();
    const audit = await binu.submit(location.id);
    await binu.delete('/me');
    expect(await asha.delete(url)).toMatchObject(refused(409, 'location_in_use'));
    await admin.post(`/audits/${audit.id}/void`);
    expect((await asha.delete(url)).status).toBe(204);
  });

  test('is open to an admin whoever has audited it, and takes what was merged into it along', async () => {
    const {admin, binu, location, url, merge, actions} = await scene();
    const twin = await binu.addLocation();
    const audit = await binu.submit(twin.id);
    await ok(merge(twin.id, location.id));
    expect(await binu.delete(url)).toMatchObject(refused(403, 'forbidden'));
    for (let times = 0; times < 2; times++) expect((await admin.delete(url)).status).toBe(204);
    expect((await binu.get(`/audits/${audit.id}`)).body).toMatchObject({
      status: 'submitted',
      points: 10,
    });
    expect(await binu.post('/audits', auditBody(twin.id))).toMatchObject(
      refused(422, 'location_deleted'),
    );
    expect(await actions()).toEqual(['delete_location', 'merge_location']);
  });
});
