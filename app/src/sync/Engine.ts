import {
  sessionSchema,
  userSchema,
  type ProfileChange,
  type SignIn,
  type SignUp,
  type User,
} from '@audit/core';
import {z} from 'zod';
import {Api} from '../api/Api';
import {ApiError, isRefusal} from '../api/ApiError';
import {isAccountGone} from '../api/tokens';
import {createTransport, type Request} from '../api/transport';
import type {Unsubscribe} from '../device/types';
import {Account} from './Account';
import {Clock} from './Clock';
import type {Platform} from './platform';
import {FormerAccounts} from './session/FormerAccounts';
import {isSameServer, mailboxOf, Owners, type Owner} from './session/owners';
import {Room} from './session/Room';
import {storedServerUrl, storedUser, storeSignIn, USER_KEY, userShape} from './session/signedIn';
import {Signal} from './Signal';
import {WorkError} from './WorkError';

export interface SessionState {
  user: User;
  account: Account;
  /** Only sending is paused; surveying goes on. */
  needsSignIn: boolean;
}

/** The root of sync: knows who is signed in and where, and opens and closes their account. */
export class Engine {
  /** For the calls that need no session. */
  readonly transport: Request = call => this.transportTo(this.serverUrl)(call);
  readonly changed = new Signal<SessionState | null>();
  /** The server no longer has the account that was signed in. Carries its email. */
  readonly accountLost = new Signal<string>();
  readonly room: Room;
  readonly former: FormerAccounts;
  session: SessionState | null = null;
  serverUrl: string;
  private readonly platform: Platform;
  private readonly clock: Clock;
  private readonly owners: Owners;
  private readonly stopWatching: Unsubscribe;

  constructor(device: Platform) {
    this.room = new Room(device, () => this.session?.account.releaseSentCopy() ?? false);
    const platform = (this.platform = this.room.platform);
    // The clock's notes are not worth a cache or a copy.
    this.clock = new Clock(device.records, device.time);
    this.owners = new Owners(platform.records);
    this.former = new FormerAccounts(platform, this.owners);
    this.serverUrl = storedServerUrl(platform);
    this.followStoredUser();
    this.former.resume();
    this.stopWatching = platform.records.onExternalChange(key => {
      if (key === USER_KEY) this.followStoredUser();
    });
  }

  transportTo(serverUrl: string): Request {
    const {adapter} = this.platform;
    return createTransport({
      serverUrl,
      adapter,
      awaitServerTime: () => this.clock.awaitServerTime(),
    });
  }

  /** Where the next sign-in goes. A session keeps its server. */
  chooseServer(url: string): void {
    if (!this.session) this.serverUrl = url;
  }

  signIn(body: SignIn): Promise<User> {
    return this.enter('/auth/signin', body).catch(async (error: unknown) => {
      if (!isRefusal(error) || error.code !== 'wrong_credentials') throw error;
      throw (await this.findGone(body.email))
        ? new ApiError('refused', {code: 'account_gone'})
        : error;
    });
  }

  signUp(body: SignUp): Promise<User> {
    return this.enter('/auth/signup', body);
  }

  /** Works offline. Unsent work stays on the device until its owner signs in again. */
  async signOut(): Promise<void> {
    const account = this.session?.account;
    this.platform.records.remove(USER_KEY);
    this.show(undefined);
    await account?.api.revoke();
  }

  /** If the reply is lost, the next call finds the account gone, and the wish is still on record. */
  async deleteAccount(): Promise<void> {
    const {api, userId} = this.requireAccount();
    this.owners.change(userId, {deletionAsked: this.clock.stamp()});
    try {
      await api.request({method: 'DELETE', path: '/me', schema: z.unknown()});
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : undefined;
      if (!isAccountGone(error)) {
        if (kind === 'refused' || kind === 'signed_out')
          this.owners.change(userId, {deletionAsked: undefined});
        throw error;
      }
    }
    this.leave(userId);
    await this.former.clear(userId);
  }

  async updateProfile(body: ProfileChange): Promise<void> {
    const {api} = this.requireAccount();
    this.update(await api.request({method: 'PATCH', path: '/me', body, schema: userSchema}));
  }

  async refreshUser(): Promise<void> {
    const {api, userId} = this.requireAccount();
    const asked = this.owners.get(userId)?.deletionAsked;
    this.update(await api.request({path: '/me', schema: userSchema}));
    // The account has outlived that request for its deletion.
    if (asked && asked.at === this.owners.get(userId)?.deletionAsked?.at)
      this.owners.change(userId, {deletionAsked: undefined});
  }

  setForeground(foreground: boolean): void {
    this.clock.setForeground(foreground);
    if (foreground) this.reconnected();
  }

  reconnected(): void {
    this.clock.observe();
    void this.session?.account.sendNow();
  }

  close(): void {
    this.stopWatching();
    this.room.close();
    this.clock.close();
    this.session?.account.close();
  }

  private async enter(path: string, body: SignIn | SignUp): Promise<User> {
    const url = this.serverUrl;
    const call = {method: 'POST', path, body, schema: sessionSchema} as const;
    const {user, serverId, ...tokens} = await this.transport(call);
    const owner: Owner = {server: {url, id: serverId}, mailbox: mailboxOf(user.email)};
    const earlier = this.owners.get(user.id)?.server;
    if (earlier?.id && !isSameServer(earlier, owner.server) && this.former.hasWork(user.id))
      throw new ApiError('refused', {code: 'other_server'});

    this.serverUrl = url;
    const current = this.session?.user.id === user.id ? this.session.account.api : undefined;
    const api = current ?? this.apiFor(user.id);
    await api.adopt(tokens);
    this.owners.set(user.id, owner);
    try {
      storeSignIn(this.platform, user, url);
    } catch (cause) {
      // A full device must still be able to sign in and send, which is how it gets its space back.
      if (this.session && !current) throw new WorkError('storage_full', cause);
    }
    this.show(user, api);
    this.session?.account.signedIn();
    // A server has one account for an email, so any other is gone.
    for (const id of this.owners.namesakes(owner)) if (id !== user.id) this.lose(id);
    this.former.work.invalidate();
    return user;
  }

  /** A refused password may mean that the account which this device knows is gone. */
  private async findGone(email: string): Promise<boolean> {
    const known = this.owners.namesakes({server: {url: this.serverUrl}, mailbox: mailboxOf(email)});
    const [userId] = known.filter(id => !this.owners.get(id)?.gone);
    return !!userId && this.apiFor(userId).isGone();
  }

  private lose(userId: string): void {
    if (this.session?.user.id === userId) this.accountLost.emit(this.session.user.email);
    this.leave(userId);
    // What is left undone is taken up at the next launch.
    this.former.retire(userId).catch(() => undefined);
  }

  private leave(userId: string): void {
    this.owners.change(userId, {gone: true});
    if (storedUser(this.platform)?.id === userId) this.platform.records.remove(USER_KEY);
    if (this.session?.user.id === userId) this.show(undefined);
  }

  private update(user: User): void {
    if (this.session?.user.id !== user.id) return;
    const text = userShape.encode(user);
    if (text === userShape.encode(this.session.user)) return;
    this.show(user);
    try {
      if (storedUser(this.platform)?.id === user.id) this.platform.records.set(USER_KEY, text);
    } catch {
      // The server holds the profile; the stored copy is only for starting offline.
    }
  }

  private followStoredUser(): void {
    const user = storedUser(this.platform);
    const owner = user && this.owners.get(user.id);
    if (user && owner?.gone) return this.leave(user.id);
    // The first release kept no owner, and knew only the default server.
    if (user && !owner)
      this.owners.set(user.id, {server: {url: this.serverUrl}, mailbox: mailboxOf(user.email)});
    this.show(user);
    this.former.work.invalidate();
    void this.session?.account.sendNow();
  }

  private show(user: User | undefined, api?: Api): void {
    const kept = this.session?.user.id === user?.id ? this.session?.account : undefined;
    if (!kept) this.session?.account.close();
    this.session = null;
    if (user) {
      const account = kept ?? this.open(user.id, api ?? this.apiFor(user.id));
      this.session = {user, account, needsSignIn: account.api.needsSignIn};
    }
    this.changed.emit(this.session);
  }

  private open(userId: string, api: Api): Account {
    const account = new Account(userId, this.platform, this.clock, api);
    account.profileChanged.subscribe(user => this.update(user));
    return account;
  }

  private apiFor(userId: string): Api {
    const {secrets, exclusive, serverUrl: defaultUrl} = this.platform;
    const {serverUrl} = this;
    return new Api({
      ...{userId, serverUrl, defaultUrl, secrets, exclusive},
      transport: this.transportTo(serverUrl),
      onGone: () => this.lose(userId),
      onNeedsSignInChange: () => {
        this.show(this.session?.user);
        this.session?.account.outboxState.invalidate();
      },
    });
  }

  private requireAccount(): Account {
    if (!this.session) throw new ApiError('signed_out');
    return this.session.account;
  }
}
