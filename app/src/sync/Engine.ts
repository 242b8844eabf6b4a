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
import {ApiError} from '../api/ApiError';
import {createTransport, type Request} from '../api/transport';
import type {Unsubscribe} from '../device/types';
import {Account} from './Account';
import {Clock} from './Clock';
import {decode, encode} from './format';
import type {Platform} from './platform';
import {Room} from './transfer/Room';
import {Signal} from './Signal';
import {WorkError} from './WorkError';

const USER_KEY = 'device/user';
/** How soon a clock jump is stored, in case the app is then killed. */
const CLOCK_WATCH_MS = 30_000;

export interface SessionState {
  user: User;
  account: Account;
  /** Only sending is paused; surveying goes on. */
  needsSignIn: boolean;
}

/** The root of sync: knows who is signed in, and opens and closes their account. */
export class Engine {
  /** For the calls that need no session. */
  readonly transport: Request;
  readonly changed = new Signal<SessionState | null>();
  readonly room: Room;
  session: SessionState | null = null;
  private readonly platform: Platform;
  private readonly clock: Clock;
  private readonly stopWatching: Unsubscribe;
  private perhapsDeleted: Account | undefined;
  private stopClockWatch: Unsubscribe | undefined;

  constructor(platform: Platform) {
    this.room = new Room(platform, () => false);
    this.platform = this.room.platform;
    this.clock = new Clock(platform.records, platform.time);
    this.transport = createTransport({
      serverUrl: platform.serverUrl,
      adapter: platform.adapter,
      onServerTime: time => this.clock.sawServerTime(time),
    });
    this.followStoredUser();
    this.watchClock();
    this.stopWatching = platform.records.onExternalChange(key => {
      if (key === USER_KEY) this.followStoredUser();
    });
  }

  signIn(body: SignIn): Promise<User> {
    return this.enter('/auth/signin', body);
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

  async deleteAccount(): Promise<void> {
    const account = this.requireAccount();
    try {
      await account.api.request({method: 'DELETE', path: '/me', schema: z.unknown()});
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : undefined;
      if (kind === 'unreachable') this.perhapsDeleted = account;
      // If only the reply was lost, the next try finds that the session has ended with the account.
      if (kind !== 'signed_out' || this.perhapsDeleted !== account) throw error;
    }
    if (this.session?.account === account) await this.signOut();
    await account.wipe();
  }

  async updateProfile(body: ProfileChange): Promise<void> {
    const {api} = this.requireAccount();
    this.update(await api.request({method: 'PATCH', path: '/me', body, schema: userSchema}));
  }

  async refreshUser(): Promise<void> {
    this.update(await this.requireAccount().api.request({path: '/me', schema: userSchema}));
  }

  setForeground(foreground: boolean): void {
    this.clock.setForeground(foreground);
    this.stopClockWatch?.();
    if (!foreground) return;
    this.watchClock();
    this.reconnected();
  }

  reconnected(): void {
    this.clock.observe();
    void this.session?.account.sendNow();
  }

  close(): void {
    this.stopWatching();
    this.room.close();
    this.stopClockWatch?.();
    this.session?.account.close();
  }

  private async enter(path: string, body: SignIn | SignUp): Promise<User> {
    const {user, ...tokens} = await this.transport({
      method: 'POST',
      path,
      body,
      schema: sessionSchema,
    });
    const current = this.session?.user.id === user.id ? this.session.account.api : undefined;
    const api = current ?? this.apiFor(user.id);
    this.perhapsDeleted = undefined;
    await api.adopt(tokens);
    try {
      this.platform.records.set(USER_KEY, encode(user));
    } catch (cause) {
      // A full device must still be able to sign in and send, which is how it gets its space back.
      if (this.session && !current) throw new WorkError('storage_full', cause);
    }
    this.show(user, api);
    this.session?.account.outbox.hurry();
    return user;
  }

  private update(user: User): void {
    if (this.session?.user.id !== user.id) return;
    if (encode(user) === encode(this.session.user)) return;
    this.show(user);
    try {
      if (this.storedUser()?.id === user.id) this.platform.records.set(USER_KEY, encode(user));
    } catch {
      // The server holds the profile; the stored copy is only for starting offline.
    }
  }

  private storedUser(): User | undefined {
    return decode(this.platform.records.get(USER_KEY), userSchema);
  }

  private followStoredUser(): void {
    this.show(this.storedUser());
    void this.session?.account.sendNow();
  }

  private show(user: User | undefined, api?: Api): void {
    const kept = this.session?.user.id === user?.id ? this.session?.account : undefined;
    if (!kept) this.session?.account.close();
    if (user) {
      const account =
        kept ?? new Account(user.id, this.platform, this.clock, api ?? this.apiFor(user.id));
      this.session = {user, account, needsSignIn: account.api.needsSignIn};
    } else this.session = null;
    this.changed.emit(this.session);
  }

  private apiFor(userId: string): Api {
    return new Api({
      userId,
      transport: this.transport,
      secrets: this.platform.secrets,
      exclusive: this.platform.exclusive,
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

  private watchClock(): void {
    this.stopClockWatch = this.platform.time.after(CLOCK_WATCH_MS, () => {
      this.clock.observe();
      this.watchClock();
    });
  }
}
