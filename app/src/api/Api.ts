import {tokensSchema, type Page, type Tokens} from '@audit/core';
import {z} from 'zod';
import type {Exclusive, Secrets} from '../device/types';
import {ApiError, isRefusal} from './ApiError';
import {isAccountGone, tokensFor, tokensKey} from './tokens';
import type {Call, Request} from './transport';

interface ApiOptions {
  userId: string;
  serverUrl: string;
  /** The build's own server, which issued any tokens that name none. */
  defaultUrl: string;
  transport: Request;
  secrets: Secrets;
  exclusive: Exclusive;
  onNeedsSignInChange(): void;
  /** The server no longer has the account. */
  onGone(): void;
}

function isUnauthenticated(error: unknown): boolean {
  return isRefusal(error) && error.status === 401;
}

/** Calls the server as one account, and never as another. */
export class Api {
  readonly serverUrl: string;
  needsSignIn = false;
  private readonly options: ApiOptions;
  private tokens: Tokens | null = null;
  /** The keychain refused the newest tokens, so memory is ahead of it. */
  private unstored = false;
  private refreshing: Promise<Tokens> | null = null;
  private closed = false;

  constructor(options: ApiOptions) {
    this.options = options;
    this.serverUrl = options.serverUrl;
  }

  readonly request: Request = async call => {
    const used = await this.currentTokens();
    try {
      return await this.send(call, used);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }
    // Another call has refreshed while this one was under way.
    if (this.tokens !== used) return this.request(call);
    const fresh = await this.refresh();
    try {
      return await this.send(call, fresh);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      if (this.tokens !== fresh) return this.request(call);
      throw this.askForSignIn();
    }
  };

  /** Follows `nextCursor` to the end of a list, or for `maxPages`. */
  async pages<Item>(call: Call<Page<Item>>, maxPages = Infinity): Promise<Page<Item>> {
    const items: Item[] = [];
    let cursor: string | undefined;
    for (let count = 0; count < maxPages; count++) {
      const page = await this.request({...call, query: {...call.query, cursor}});
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
      if (!cursor) break;
    }
    return {items, nextCursor: cursor ?? null};
  }

  /** For an image, which cannot refresh by itself: a small call proves the token first. */
  async freshHeaders(): Promise<Record<string, string>> {
    await this.request({path: '/settings', schema: z.unknown()}).catch(() => undefined);
    return {authorization: `Bearer ${(await this.currentTokens()).accessToken}`};
  }

  /** Reads the keychain again, where a new sign-in, in this tab or another, has put its tokens. */
  async resume(): Promise<void> {
    const stored = await this.storedTokens().catch(() => undefined);
    if (stored === undefined) return;
    this.tokens = stored;
    this.setNeedsSignIn(!stored);
  }

  async adopt({accessToken, refreshToken}: Tokens): Promise<void> {
    await this.keep({accessToken, refreshToken});
    this.setNeedsSignIn(false);
  }

  /** Needs no session: the server says so whatever the token. */
  isGone(): Promise<boolean> {
    return this.askForTokens('none').then(() => false, isAccountGone);
  }

  close(): void {
    this.closed = true;
  }

  /** Forgets the tokens at once. The server is told if it can be reached. */
  async revoke(): Promise<void> {
    const {secrets, transport, userId} = this.options;
    const tokens = await this.storedTokens().catch(() => this.tokens);
    await secrets.remove(tokensKey(userId));
    if (!tokens) return;
    const body = {refreshToken: tokens.refreshToken};
    transport({method: 'POST', path: '/auth/signout', body, schema: z.unknown()}).catch(
      () => undefined,
    );
  }

  private send<Reply>(call: Call<Reply>, {accessToken}: Tokens): Promise<Reply> {
    if (this.closed) throw new ApiError('signed_out');
    return this.ask({
      ...call,
      headers: () => ({...call.headers?.(), authorization: `Bearer ${accessToken}`}),
    });
  }

  private readonly ask: Request = call =>
    this.options.transport(call).catch((error: unknown) => {
      if (!isAccountGone(error)) throw error;
      if (!this.closed) this.options.onGone();
      // Not a refusal of this call: what it carried may yet go under a new account.
      throw new ApiError('signed_out', {code: 'account_gone'});
    });

  private askForTokens(refreshToken: string): Promise<Tokens> {
    const body = {refreshToken, userId: this.options.userId};
    return this.ask({method: 'POST', path: '/auth/refresh', body, schema: tokensSchema});
  }

  private async storedTokens(): Promise<Tokens | null> {
    if (this.unstored) return this.tokens;
    const {secrets, userId} = this.options;
    const text = await secrets.get(tokensKey(userId)).catch((cause: unknown) => {
      // A locked keychain opens later; it does not end the session.
      throw new ApiError('not_now', {cause});
    });
    return tokensFor(this.options, text);
  }

  private async currentTokens(): Promise<Tokens> {
    if (this.needsSignIn) throw new ApiError('signed_out');
    if (!this.tokens) {
      const stored = await this.storedTokens();
      this.tokens ??= stored;
    }
    if (!this.tokens) throw this.askForSignIn();
    return this.tokens;
  }

  private refresh(): Promise<Tokens> {
    const {exclusive, userId} = this.options;
    this.refreshing ??= exclusive(tokensKey(userId), () => this.exchange()).finally(() => {
      this.refreshing = null;
    });
    return this.refreshing;
  }

  private async exchange(): Promise<Tokens> {
    const {secrets, userId} = this.options;
    const before = this.tokens;
    const stored = await this.storedTokens();
    if (!stored) throw this.askForSignIn();
    const fresh = await this.askForTokens(stored.refreshToken).catch((error: unknown) => {
      if (isUnauthenticated(error)) return null;
      // Any other refusal is about the refresh, not about the call that is waiting for it.
      throw isRefusal(error) ? new ApiError('not_now', {cause: error}) : error;
    });

    if (this.closed) throw new ApiError('signed_out');
    if (this.tokens && this.tokens !== before) return this.tokens;
    if (fresh) {
      await this.keep(fresh);
      return fresh;
    }
    this.tokens = null;
    await secrets.remove(tokensKey(userId)).catch(() => undefined);
    throw this.askForSignIn();
  }

  private async keep(tokens: Tokens): Promise<void> {
    const {secrets, userId} = this.options;
    this.tokens = tokens;
    this.unstored = true;
    try {
      await secrets.set(tokensKey(userId), JSON.stringify({...tokens, serverUrl: this.serverUrl}));
      this.unstored = false;
    } catch {
      // This run goes on from memory, and the next refresh tries the keychain again.
    }
  }

  private askForSignIn(): ApiError {
    this.setNeedsSignIn(true);
    return new ApiError('signed_out');
  }

  private setNeedsSignIn(needed: boolean): void {
    if (this.needsSignIn === needed) return;
    this.needsSignIn = needed;
    this.options.onNeedsSignInChange();
  }
}
