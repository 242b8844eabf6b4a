import type {QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import type {Account as Outsider} from '../server/test/client';
import {Auditor} from './Auditor';
import {checkServer, MAX_LATENCY_MS} from './checkServer';
import {checkShown, refreshTotals} from './checkShown';
import {drain} from './drain';
import {Ledger} from './Ledger';
import {Mishaps} from './Mishaps';
import {DUPLICATE_DELAY_MS, FAULTS} from './Network';
import type {App, Phone} from './Phone';
import {DAY, HOUR, MINUTE, SECOND} from './VirtualTime';
import {credentialsOf, type World} from './World';

export type Tally = Record<string, number>;

const STEPS = 36;
const SLEEPS = [15 * SECOND, 20 * MINUTE, 20 * MINUTE, 2 * DAY, 40 * DAY, 100 * DAY];

/** One random history of several phones and accounts, with faults; then calm; then the check. */
export class Schedule {
  private readonly ledger = new Ledger();
  private readonly users: Outsider[] = [];
  /** Phones that failed to store a clock jump. No time of theirs can be relied on. */
  private readonly driftLost = new Set<Phone>();
  /** Phones whose clock has jumped. A file's times are right only between steady ones. */
  private readonly unsteady = new Set<Phone>();
  private readonly mishaps: Mishaps;
  private readonly signingIn = new WeakSet<App>();

  constructor(
    private readonly world: World,
    private readonly smallSet: QuestionSet,
    private readonly tally: Tally,
  ) {
    this.mishaps = new Mishaps(world, this.ledger, name => this.count(name));
  }

  async run(): Promise<void> {
    const {world, users, ledger} = this;
    const {random, time} = world;
    const startedAt = time.now();
    for (let count = 2; count > 0; count--) users.push(await world.addUser());
    for (let count = random.pick([1, 2, 2, 3]); count > 0; count--) await this.addPhone();
    await this.mishaps.backUp();

    for (let step = 0; step < STEPS; step++) {
      await (random.chance(0.1) ? this.mishap() : this.step(random.pick(world.phones)));
      await time.run(random.pick([0, 0, 50, 300, 2 * SECOND, 20 * SECOND]));
    }

    if (random.chance(0.2)) await this.mishaps.restore();

    world.server.analyser.mode = 'ready';
    for (const phone of world.phones) {
      phone.network.faultFor = () => undefined;
      phone.network.online = true;
      phone.device.beforeWrite = () => undefined;
    }
    await time.run(DUPLICATE_DELAY_MS + MINUTE);
    for (const phone of world.phones) await drain(world, ledger, users, phone);
    for (const survey of ledger.surveys) {
      const carriers = survey.carried ? [survey.phone, ...survey.carried] : [];
      survey.clockLost ||=
        this.driftLost.has(survey.phone) || carriers.some(phone => this.unsteady.has(phone));
    }
    const outsiders = [];
    for (const user of users) outsiders.push(await world.signIn(user));
    await checkServer(world, ledger, outsiders, startedAt);

    const audits = ledger.surveys.filter(({state}) => state === 'submitted');
    this.count('audits', audits.length);
    this.count('audits with spots', audits.filter(({submitted}) => submitted?.spots.length).length);
    for (const {network} of world.phones)
      for (const {fault} of network.sent) this.count(fault ? 'failed requests' : 'clean requests');
  }

  private count(name: string, amount = 1): void {
    this.tally[name] = (this.tally[name] ?? 0) + amount;
  }

  private async addPhone(): Promise<void> {
    const {random} = this.world;
    const phone = this.world.addPhone();
    phone.isLaptop = random.chance(0.25);
    phone.clockError = this.someClockError();
    phone.network.latency = () => random.between(10, random.chance(0.1) ? MAX_LATENCY_MS : 200);
    await this.world.finish(phone.launch().engine.signIn(credentialsOf(random.pick(this.users))));

    const linkFaults = random.pick([0.05, 0.3, 0.6]);
    const writeFaults = random.pick([0, 0.03, 0.1]);
    phone.network.online = random.chance(0.7);
    phone.network.faultFor = () => (random.chance(linkFaults) ? random.pick(FAULTS) : undefined);
    // The app makes room and tries again, so a disk that is full stays so for a few writes.
    let [fullFor, faultsInARow] = [0, 0];
    phone.device.beforeWrite = key => {
      faultsInARow = fullFor > 0 || random.chance(writeFaults) ? faultsInARow + 1 : 0;
      if (faultsInARow === 0) return undefined;
      if (key.includes('drift')) this.loseClock(phone);
      const fault = fullFor > 0 ? 'fail' : random.pick(['fail', 'kill'] as const);
      if (faultsInARow > 1)
        for (const survey of this.ledger.surveys)
          survey.squeezed ||= survey.phone === phone && !!survey.submitted;
      if (fault === 'fail') fullFor = fullFor > 0 ? fullFor - 1 : random.pick([0, 1, 1, 3]);
      this.count(fault === 'kill' ? 'kills between writes' : 'failed writes');
      return fault;
    };
  }

  private someClockError(): number {
    const {random, time} = this.world;
    return random.pick([0, 0, -3 * HOUR, 365 * DAY, DAY - time.now()]);
  }

  private loseClock(phone: Phone): void {
    this.driftLost.add(phone);
    this.unsteady.add(phone);
  }

  private async mishap(): Promise<void> {
    const {mishaps, world} = this;
    const roll = world.random.next();
    if (roll < 0.35) return mishaps.backUp();
    if (roll < 0.65) return mishaps.restore();
    if (roll < 0.9) return mishaps.loseServerFile();
    mishaps.loseDeviceFile(world.random.pick(world.phones));
  }

  private sleep(): Promise<void> {
    const ms = this.world.random.pick(SLEEPS);
    this.count('sleeps');
    // A laptop takes a gap of over 30 days for a jump.
    for (const phone of this.world.phones)
      if (phone.isLaptop && ms > 30 * DAY) this.loseClock(phone);
    return this.world.sleep(ms);
  }

  private async step(phone: Phone): Promise<void> {
    const {world} = this;
    const {random} = world;
    const roll = random.next();
    if (roll < 0.03) return phone.kill();
    if (roll < 0.07) return this.moveClock(phone);
    if (roll < 0.12) return phone.setOnline(!phone.network.online);
    if (roll < 0.16) return this.sleep();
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
    if (roll < 0.25) return session.account.startAfresh();
    if (random.chance(0.15)) void refreshTotals(session.account);
    if (random.chance(0.25)) await this.mishaps.carry(phone, app);
    if (!app.process.alive || app.engine.session?.account !== session.account) return;

    const auditor = new Auditor(world, this.ledger, phone, app);
    auditor.checkPrivacy();
    await checkShown(world, this.ledger, session.account, auditor.own());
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
    this.unsteady.add(phone);
    // A laptop cannot tell every jump from a sleep.
    if (phone.isLaptop) this.loseClock(phone);
    for (const app of phone.running) app.engine.reconnected();
    if (phone.running.length > 0) return;
    for (const survey of this.ledger.surveys) survey.clockLost ||= survey.phone === phone;
  }
}
