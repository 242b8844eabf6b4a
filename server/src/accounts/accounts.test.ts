import {execFileSync} from 'node:child_process';
import {describe, expect, test} from 'vitest';
import {auditBody, locationBody, PASSWORD, signUpBody} from '../../test/samples';
import {folderForTest, refused, serverForTest, serverWithLocation} from '../../test/setup';
import {MINUTE} from '../time';

describe('signing up and in', () => {
  test('an email and a phone are stored in their clean form', async () => {
    const {stranger} = await serverForTest();
    const typed = signUpBody({email: ' Asha@Example.ORG ', phone: '+91 ९८७६५-43210'});
    expect(
      await stranger.post('/auth/signup', {...typed, role: 'admin', points: 99}),
    ).toMatchObject({
      status: 201,
      body: {
        user: {
          email: 'asha@example.org',
          phone: '+919876543210',
          role: 'auditor',
          points: 0,
          auditCount: 0,
        },
      },
    });
    expect(
      (await stranger.post('/auth/signin', {email: 'ASHA@example.org ', password: PASSWORD}))
        .status,
    ).toBe(200);
  });

  test('of several sign-ups with one email, one succeeds', async () => {
    const {stranger} = await serverForTest();
    const body = signUpBody();
    const replies = await Promise.all([1, 2, 3].map(() => stranger.post('/auth/signup', body)));
    expect(replies.map(reply => reply.body.code).sort()).toEqual([
      'email_taken',
      'email_taken',
      undefined,
    ]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const {server, asha} = await serverWithLocation();
    const wrong = await server.stranger.post('/auth/signin', {
      email: asha.email,
      password: 'guess',
    });
    const unknown = await server.stranger.post('/auth/signin', {
      email: 'no@example.org',
      password: 'guess',
    });
    expect(wrong).toMatchObject(refused(401, 'wrong_credentials'));
    expect(unknown.body).toEqual(wrong.body);
  });

  test('a huge password is refused before it is normalised, and a huge body before it is read', async () => {
    const {stranger} = await serverForTest();
    const signIn = (marks: number) =>
      stranger.post('/auth/signin', {
        email: 'asha@example.org',
        password: '\u0301\u0316'.repeat(marks),
      });
    expect((await signIn(10_000)).body.details).toEqual([
      {path: 'password', message: expect.stringContaining('1000')},
    ]);
    expect(await signIn(100_000)).toMatchObject({
      status: 413,
      body: {message: expect.stringContaining('64 kB')},
    });
  });

  test.each(['\u200b', '\u200d \u2060', '\u3164', '\u2800', '\u00ad\u0301', '\u0007'])(
    'the invisible name %j is refused',
    async name => {
      const {server, asha} = await serverWithLocation();
      const replies = [
        await server.stranger.post('/auth/signup', signUpBody({displayName: name})),
        await asha.patch('/me', {displayName: name}),
        await asha.post('/locations', locationBody({name})),
      ];
      for (const reply of replies) expect(reply).toMatchObject(refused(400, 'invalid_request'));
    },
  );

  test('an invisible name that is already stored still opens, and signs audits', async () => {
    const {server, asha, location} = await serverWithLocation();
    const name = '\u200b';
    await server.context.db.updateTable('users').set({displayName: name}).execute();
    await server.context.db.updateTable('locations').set({name}).execute();
    expect(await asha.me()).toMatchObject({displayName: name});
    expect((await asha.get('/locations')).body.items).toMatchObject([{name}]);
    expect(await asha.submit(location.id, {auditorName: name})).toMatchObject({auditorName: name});
  });

  test('a bad field is named', async () => {
    const {stranger} = await serverForTest();
    expect(await stranger.post('/auth/signup', signUpBody({password: 'short'}))).toMatchObject({
      status: 400,
      body: {code: 'invalid_request', details: [{path: 'password'}]},
    });
  });
});

describe('the profile', () => {
  test('a change touches only the fields it names, and an empty phone removes the number', async () => {
    const {asha} = await serverWithLocation();
    const before = await asha.me();
    expect((await asha.patch('/me', {role: 'admin'})).body).toEqual(before);
    expect((await asha.patch('/me', {language: 'ml'})).body).toEqual({...before, language: 'ml'});
    expect((await asha.patch('/me', {phone: ''})).body).toEqual({
      ...before,
      language: 'ml',
      phone: null,
    });
  });

  test('deleting an account erases the person and keeps the audits', async () => {
    const {server, asha, binu, location} = await serverWithLocation();
    await binu.submit(location.id, {at: server.now()});
    await server.advance(MINUTE);
    const audit = await asha.submit(location.id, {auditorName: 'Asha Menon'});
    const {syncToken} = (await binu.get('/locations')).body;

    expect((await asha.delete('/me')).status).toBe(204);

    const gone = refused(401, 'account_gone');
    expect(await asha.get('/me')).toMatchObject(gone);
    expect(await asha.post('/audits', auditBody(location.id))).toMatchObject(gone);
    expect(await asha.post('/auth/refresh', {...asha.tokens, userId: asha.id})).toMatchObject(gone);
    expect(await asha.post('/auth/refresh', {...asha.tokens, userId: binu.id})).toMatchObject(
      refused(401, 'session_ended'),
    );
    expect((await binu.get(`/locations/${location.id}`)).body.audits[0]).toMatchObject({
      id: audit.id,
      auditorId: null,
      auditorName: 'Former auditor',
      auditorPhone: null,
    });
    expect((await binu.get(`/locations?since=${syncToken}`)).body.items).toMatchObject([
      {createdBy: null, auditCount: 2},
    ]);
    const {db} = server.context;
    const tables = ['users', 'sessions', 'attempts', 'audits', 'locations'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute())),
    );
    for (const trace of ['Asha', asha.email, asha.id, '9800000001'])
      expect(stored).not.toContain(trace);
    expect((await server.signUp({email: asha.email})).session.user.points).toBe(0);
  });

  test("deleting an account has devices read again the others' locations that it audited", async () => {
    const {asha, binu, location} = await serverWithLocation();
    await binu.submit(location.id);
    const {syncToken} = (await asha.get('/locations')).body;
    await binu.delete('/me');
    expect((await asha.get(`/locations?since=${syncToken}`)).body.items).toMatchObject([
      {id: location.id},
    ]);
  });

  test('a deleted account leaves no trace in the data folder', async () => {
    const storage = folderForTest();
    const {asha, location} = await serverWithLocation({storage});
    await asha.submit(location.id);
    await asha.delete('/me');
    // Another process reads the files, since closing one here would release SQLite's locks.
    const bytes = execFileSync(
      process.execPath,
      ['-e', 'for (const name of fs.readdirSync(".")) process.stdout.write(fs.readFileSync(name))'],
      {cwd: storage.environment.DATA_DIR, maxBuffer: Infinity},
    );
    expect(bytes.includes('9800000002')).toBe(true);
    for (const trace of [asha.email, '9800000001']) expect(bytes.includes(trace)).toBe(false);
  });

  test('of two admins who leave at once, the last is kept', async () => {
    const server = await serverForTest();
    const admins = [await server.signUpAdmin(), await server.signUpAdmin()];
    const replies = await Promise.all(admins.map(admin => admin.delete('/me')));
    expect(replies.map(reply => reply.body?.code ?? reply.status).sort()).toEqual([
      204,
      'last_admin',
    ]);
  });
});
