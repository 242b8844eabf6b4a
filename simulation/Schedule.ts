import type {QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {needsAnalysis, photoIdsOf} from '../app/src/sync/photoProgress';
import {account, ok, type Account as Outsider} from '../server/test/client';
import {Auditor} from './Auditor';
import {checkServer, MAX_LATENCY_MS} from './checkServer';
import {demand, demandEqual, Ledger} from './Ledger';
import {DUPLICATE_DELAY_MS, FAULTS} from './Network';
import type {App, Phone} from './Phone';
import {DAY, HOUR, MINUTE, SECOND} from './VirtualTime';
import {credentialsOf, type World} from './World';

export type Tally = Record<string, number>;

const STEPS = 30;
const SLEEPS = [20 * MINUTE, 20 * MINUTE, 2 * DAY, 40 * DAY, 100 * DAY];

/** One random history of several phones and accounts, with faults; then calm; then the check. */
export class Schedule {
  private readonly ledger = new Ledger();
  private readonly users: Outsider[] = [];
  /** Phones that failed to store a clock jump. No time of theirs can be relied on. */
  private readonly driftLost = new Set<Phone>();
  private readonly signingIn = new WeakSet<App>();

  constructor(
    private readonly world: World,
    private readonly smallSet: QuestionSet,
    private readonly tally: Tally,
  ) {}

  async run(): Promise<void> {
    const {world, users, ledger} = this;
    const {random, time} = world;
    const startedAt = time.now();
    for (let count = 2; count > 0; count--) users.push(await world.addUser());
    for (let count = random.pick([1, 2, 2, 3]); count > 0; count--) await this.addPhone();

    for (let step = 0; step < STEPS; step++) {
      await this.step(random.pick(world.phones));
      await time.run(random.pick([0, 0, 50, 300, 2 * SECOND, 20 * SECOND]));
    }

    world.server.analyser.mode = 'ready';
    for (const phone of world.phones) {
      phone.network.faultFor = () => undefined;
      phone.network.online = true;
      phone.device.beforeWrite = () => undefined;
    }
    await time.run(DUPLICATE_DELAY_MS + MINUTE);
    for (const phone of world.phones) await this.drain(phone);
    for (const survey of ledger.surveys) survey.clockLost ||= this.driftLost.has(survey.phone);
    await checkServer(world, ledger, await this.signInAgain(), startedAt);

    this.count('audits', ledger.surveys.filter(({state}) => state === 'submitted').length);
    for (const {network} of world.phones)
      for (const {fault} of network.sent) this.count(fault ? 'failed requests' : 'clean requests');
  }

  private count(name: string, amount = 1): void {
    this.tally[name] = (this.tally[name] ?? 0) + amount;
  }

  private async addPhone(): Promise<void> {
    const {random} = this.world;
    const phone = this.world.addPhone();
    phone.clockError = this.someClockError();
    phone.network.latency = () => random.between(10, random.chance(0.1) ? MAX_LATENCY_MS : 200);
    await this.world.finish(phone.launch().engine.signIn(credentialsOf(random.pick(this.users))));

    const linkFaults = random.pick([0.05, 0.3, 0.6]);
    const writeFaults = random.pick([0, 0.03, 0.1]);
    phone.network.online = random.chance(0.7);
    phone.network.faultFor = () => (random.chance(linkFaults) ? random.pick(FAULTS) : undefined);
    phone.device.beforeWrite = key => {
      if (!random.chance(writeFaults)) return undefined;
      if (key.includes('drift')) this.driftLost.add(phone);
      const fault = random.pick(['fail', 'kill'] as const);
      this.count(fault === 'kill' ? 'kills between writes' : 'failed writes');
      return fault;
    };
  }

  private someClockError(): number {
    const {random, time} = this.world;
    return random.pick([0, 0, -3 * HOUR, 365 * DAY, DAY - time.now()]);
  }

  private async step(phone: Phone): Promise<void> {
    const {world} = this;
    const {random} = world;
    const roll = random.next();
    if (roll < 0.03) return phone.kill();
    if (roll < 0.07) return this.moveClock(phone);
    if (roll < 0.12) return phone.setOnline(!phone.network.online);
    if (roll < 0.16) return world.sleep(random.pick(SLEEPS));
    if (roll < 0.17) return void (world.server.analyser.mode = 'loading');
    if (roll < 0.19 && phone.running.length < 2) phone.launch();

    // The person works in the oldest tab. A second tab sends too.
    const app = phone.running[0] ?? phone.launch();
    const {session} = app.engine;
    if (!app.process.alive || this.signingIn.has(app)) return;
    if (!session) return this.signIn(app, random.pick(this.users));
    if (session.needsSignIn && roll < 0.4) return this.signIn(app, session.user);
    if (roll < 0.22) {
      this.count('sign-outs');
      return app.engine.signOut();
    }
    if (roll < 0.25) return session.account.sendNow();

    const auditor = new Auditor(world, this.ledger, phone, app);
    auditor.checkPrivacy();
    const submitted = auditor.own().filter(({state}) => state === 'submitted');
    if (roll < 0.28 && submitted.length > 0) return auditor.voidAudit(random.pick(submitted));
    const drafts = auditor.drafts();
    if (drafts.length > 0 && roll > 0.33) return auditor.work(random.pick(drafts));
    return auditor.startSurvey(random.chance(0.2) ? builtInQuestionSet : this.smallSet);
  }

  private signIn(app: App, user: {email: string}): void {
    this.signingIn.add(app);
    const done = (): unknown => this.signingIn.delete(app);
    app.engine.signIn(credentialsOf(user)).then(done, done);
  }

  /** A running app can see the jump, as when a phone corrects its clock on reconnecting. */
  private moveClock(phone: Phone): void {
    const clockError = this.someClockError();
    // The app takes a few seconds for ordinary tuning, and does not correct for them.
    if (Math.abs(clockError - phone.clockError) < MINUTE) return;
    this.count('clock jumps');
    phone.clockError = clockError;
    for (const app of phone.running) app.engine.reconnected();
    if (phone.running.length > 0) return;
    for (const survey of this.ledger.surveys) survey.clockLost ||= survey.phone === phone;
  }

  /** Each account that worked on the phone returns to it. Whoever is signed in gets no push: timers must do. */
  private async drain(phone: Phone): Promise<void> {
    const {world, ledger} = this;
    let app = phone.running[0] ?? phone.launch();
    const work = [...ledger.surveys, ...ledger.locations].filter(item => item.phone === phone);
    const present = (user: Outsider): number => Number(user.id === app.engine.session?.user.id);
    const owners = this.users.filter(({id}) => work.some(({ownerId}) => ownerId === id));

    for (const user of owners.sort((a, b) => present(b) - present(a))) {
      if (!present(user) && app.engine.session) await app.engine.signOut();
      if (!app.engine.session || !(await this.sendsAll(app))) {
        demand(app.engine.session?.needsSignIn !== false, 'The outbox never drained');
        await world.finish(app.engine.signIn(credentialsOf(user)));
        demand(await this.sendsAll(app), 'The outbox never drained');
      }

      app = phone.restart();
      if (!present(user)) {
        // A sign-in on a full disk lasts only until the app closes.
        await app.engine.signOut();
        await world.finish(app.engine.signIn(credentialsOf(user)));
      }
      await world.time.run(MINUTE + SECOND);
      await this.checkFiles(phone, app);
    }
  }

  private async sendsAll(app: App): Promise<boolean> {
    const {store, outboxState, api} = app.account;
    const done = (): boolean =>
      outboxState.get().unsentCount === 0 &&
      store.audits
        .all()
        .filter(({stage}) => stage === 'sent')
        .every(audit => photoIdsOf(audit).every(id => !needsAnalysis(audit, id, store.photo(id))));
    await this.world.time.run(2 * HOUR, () => done() || api.needsSignIn);
    return done();
  }

  /** Drafts keep all their photos, and nothing else stays behind. */
  private async checkFiles(phone: Phone, app: App): Promise<void> {
    const {store} = app.account;
    const auditor = new Auditor(this.world, this.ledger, phone, app);
    for (const survey of auditor.drafts()) await auditor.open(survey);
    const drafts = store.audits.all().filter(({stage}) => stage === 'draft');
    demandEqual(
      (await app.process.files.list(store.photoFolder)).sort(),
      drafts
        .flatMap(photoIdsOf)
        .map(id => store.photoPath(id))
        .sort(),
      "A phone's photo files",
    );
  }

  private async signInAgain(): Promise<Outsider[]> {
    const {transport, stranger} = this.world.server;
    const fresh: Outsider[] = [];
    for (const user of this.users)
      fresh.push(account(transport, await ok(stranger.post('/auth/signin', credentialsOf(user)))));
    return fresh;
  }
}
