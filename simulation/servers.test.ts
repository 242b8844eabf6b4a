import type {AxiosAdapter} from 'axios';
import {expect, onTestFinished, test} from 'vitest';
import {relaunch} from '../app/test/sync/relaunch';
import {PASSWORD} from '../server/test/samples';
import {startTestServer} from '../server/test/testServer';
import {Network} from './Network';
import {auditsOf, inTheField, submitAudit} from './test/field';
import {HOUR} from './VirtualTime';
import {credentialsOf} from './World';

const [OLD, MOVED, OTHER] = ['https://old.test', 'https://moved.test', 'https://other.test'];

/** A phone signed in at OLD, with an audit queued. MOVED is the same server, and OTHER is not. */
async function threeAddresses() {
  const field = await inTheField();
  const {world, user, phone} = field;
  const other = await startTestServer({storage: 'memory', now: world.time.now});
  onTestFinished(() => other.close());
  const toOther = new Network(world.time, other.transport).adapterFor({alive: true});
  const requests: {to?: string; text: string}[] = [];
  const build = (serverUrl: string) =>
    relaunch(phone, ({adapter}) => {
      const routed: AxiosAdapter = config => {
        requests.push({to: config.baseURL, text: `${config.headers} ${config.data}`});
        return config.baseURL === OTHER ? toOther(config) : (adapter as AxiosAdapter)(config);
      };
      return {serverUrl, adapter: routed};
    });

  const app = build(OLD);
  await world.finish(app.engine.signIn(credentialsOf(user)));
  await field.wait();
  phone.setOnline(false);
  const {id} = await submitAudit(app);
  const tokens = JSON.parse([...field.device.secrets.values()].join());
  const heardAt = (address: string) =>
    requests.flatMap(({to, text}) => (to === address ? text : [])).join();
  const expectNoTokensAt = (address: string) => {
    for (const token of [tokens.accessToken, tokens.refreshToken])
      expect(heardAt(address)).not.toContain(token);
  };
  return {...field, app, other, build, id, tokens, heardAt, expectNoTokensAt};
}

test('the same email on another server gets no token and no work', async () => {
  const {world, user, phone, app, build, id, heardAt, expectNoTokensAt, wait} =
    await threeAddresses();
  await app.engine.signOut();
  app.engine.chooseServer(OTHER);
  const fields = {email: user.email, password: PASSWORD, displayName: 'Asha', language: 'en'};
  await world.finish(app.engine.signUp(fields));
  const next = build(OLD);
  phone.setOnline(true);
  await wait(HOUR);
  await world.finish(next.engine.refreshUser());
  expect([next.account.api.serverUrl, next.engine.former.work.get()]).toEqual([OTHER, []]);
  expect(heardAt(OTHER)).not.toContain(id);
  expectNoTokensAt(OTHER);

  await next.engine.signOut();
  next.engine.chooseServer(OLD);
  await world.finish(next.engine.signIn(credentialsOf(user)));
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id}]);
});

test.each(['typed', 'built in'])(
  'work follows a new address that is %s, and tokens do not',
  async how => {
    const {world, user, phone, app, build, id, expectNoTokensAt, wait} = await threeAddresses();
    const next = how === 'typed' ? app : build(MOVED);
    if (how === 'typed') await app.engine.signOut();
    next.engine.chooseServer(MOVED);
    phone.setOnline(true);
    await wait();
    expect(next.engine.session?.needsSignIn).toBe(how === 'typed' ? undefined : true);
    await world.finish(next.engine.signIn(credentialsOf(user)));
    await wait();
    expect(await auditsOf(user)).toMatchObject([{id}]);
    expectNoTokensAt(MOVED);
  },
);

test('a build that names another server sends it nothing, and wipes nothing', async () => {
  const {world, user, phone, build, heardAt, wait} = await threeAddresses();
  const next = build(OTHER);
  phone.setOnline(true);
  await wait(HOUR);
  expect([heardAt(OTHER), next.engine.session?.needsSignIn]).toEqual(['', true]);
  await expect(world.finish(next.engine.signIn(credentialsOf(user)))).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect(next.account.outboxState.get().unsentCount).toBe(2);
});

test('a server of another identity that names the same account is refused its work', async () => {
  const {world, user, phone, app, device} = await threeAddresses();
  await app.engine.signOut();
  const key = `owner/${user.id}`;
  device.records.set(
    key,
    String(device.records.get(key)).replace(/"id":"[^"]+"/, '"id":"another"'),
  );
  app.engine.chooseServer(MOVED);
  phone.setOnline(true);
  await expect(world.finish(app.engine.signIn(credentialsOf(user)))).rejects.toMatchObject({
    code: 'other_server',
  });
  expect([app.engine.session, await auditsOf(user)]).toEqual([null, []]);
});

test("the first release's session and work belong to the default server", async () => {
  const {user, phone, device, build, id, tokens, wait} = await threeAddresses();
  phone.kill();
  device.records.delete(`owner/${user.id}`);
  device.secrets.set(`tokens.${user.id}`, JSON.stringify({...tokens, serverUrl: undefined}));
  const next = build(OLD);
  phone.setOnline(true);
  await wait();
  expect([next.engine.session?.needsSignIn, (await auditsOf(user))[0].id]).toEqual([false, id]);
});
