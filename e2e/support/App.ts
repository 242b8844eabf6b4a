import {expect, type Page} from '@playwright/test';
import {SurveyPage} from './SurveyPage';
import {PASSWORD} from './site';
import {stringsIn} from './strings';

/** The app in one browser tab, driven as a user would. */
export class App {
  readonly page: Page;
  readonly origin: string;
  readonly survey: SurveyPage;

  constructor(page: Page, origin: string) {
    this.page = page;
    this.origin = origin;
    this.survey = new SurveyPage(page);
  }

  async open(path = '') {
    await this.page.goto(`${this.origin}/app/${path}`);
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** Screens further down the stack stay in the page, hidden, and announcements repeat what is shown. */
  text(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not(.sr-only *)'));
  }

  tab(name: string | RegExp) {
    return this.page.getByRole('tab', {name, exact: true});
  }

  async signIn({email}: {email: string}, password = PASSWORD) {
    await this.open('sign-in');
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
    await expect(this.page.getByRole('tab')).toHaveCount(4);
  }

  async signOut(t = stringsIn('en')) {
    const name = t('profile:signOut.action');
    await this.open('profile');
    await this.button(name).click();
    await this.page.getByRole('dialog').getByRole('button', {name}).click();
    await this.button(t('account:signIn')).waitFor();
  }

  /** After this, the app also opens with no connection. */
  async waitUntilInstalled() {
    await this.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    // A page that was loading at the moment of activation is not claimed.
    if (!(await this.page.evaluate(() => !!navigator.serviceWorker.controller)))
      await this.page.reload();
  }

  async startAudit(location: {id: string}, only?: string[]) {
    await this.open(`audit-setup?locationId=${location.id}`);
    await this.survey.start(only);
  }
}
