import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import type {Account} from '../../server/test/client';
import type {App} from './App';
import {test as base} from './fixtures';

/** The admin screens, in English. */
export class AdminPage {
  readonly app: App;
  readonly account: Account;

  constructor(app: App, account: Account) {
    this.app = app;
    this.account = account;
  }

  get sheet() {
    return this.app.page.getByRole('dialog').last();
  }

  async open(section: string) {
    await this.app.open('admin');
    await this.press(new RegExp(`^${section},`));
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.app.button(name).last().click();
  }

  async fill(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields)) await this.app.field(label).fill(text);
  }

  async choose(name: string) {
    await this.app.page.getByRole('radio', {name, exact: true}).check();
  }

  /** Presses a button, then the one of the same name in the sheet that asks. */
  async confirm(name: string) {
    await this.press(name);
    await expect(this.sheet.getByRole('button', {name: 'Cancel'})).toBeVisible();
    await this.sheet.getByRole('button', {name, exact: true}).click();
  }

  async export(format: 'CSV' | 'PDF') {
    const started = this.app.page.waitForEvent('download');
    await this.press(`Export ${format}`);
    const download = await started;
    return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
  }
}

export const test = base.extend<{admin: AdminPage}>({
  admin: async ({app, site}, provide) => {
    const account = await site.signUpAdmin();
    await app.signIn(account);
    await provide(new AdminPage(app, account));
  },
});
