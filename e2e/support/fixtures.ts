import {test as base, expect} from '@playwright/test';
import type {Account} from '../../server/test/client';
import {App} from './App';
import {startSite, type Site} from './site';

interface Fixtures {
  /** The built-in questions that are active. A real server has the latest. */
  edition: 'first' | 'latest';
  /** How many of the server's first analyses fail. */
  failedAnalyses: number;
  /** A server of this test's own. */
  site: Site;
  /** Not yet opened or signed in. */
  app: App;
  /** An account that `app` is signed in to. */
  auditor: Account;
}

export const test = base.extend<Fixtures>({
  edition: ['first', {option: true}],
  failedAnalyses: [0, {option: true}],
  site: async ({edition, failedAnalyses}, provide) => {
    const site = await startSite({EDITION: edition, FAILED_ANALYSES: String(failedAnalyses)});
    await provide(site);
    await site.close();
  },
  app: async ({page, site}, provide) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    page.context().on('request', request => {
      if (request.url().startsWith('http') && !request.url().startsWith(site.origin))
        faults.push(`outside request: ${request.url()}`);
    });
    await provide(new App(page, site.origin));
    // A route that is still fetching would fail when the server closes.
    await page.unrouteAll({behavior: 'ignoreErrors'});
    expect(faults).toEqual([]);
  },
  auditor: async ({app, site}, provide) => {
    const auditor = await site.signUp({displayName: 'Asha Menon', phone: '+91 98765-43210'});
    await app.signIn(auditor);
    await provide(auditor);
  },
});

export {expect};
