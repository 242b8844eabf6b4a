import {expect, type Page} from '@playwright/test';

export type Choice = 'Yes' | 'Partial' | 'No' | 'Not applicable';

/** Audit Setup, the survey and Review, in English. */
export class SurveyPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** On Audit Setup, leaves out the other categories. `leaveOut` is that choice in the app's language. */
  async keepOnly(keep: (index: number, label: string) => boolean, leaveOut = 'Not checking today') {
    await this.page.getByRole('checkbox').first().waitFor();
    for (const [index, box] of (await this.page.getByRole('checkbox').all()).entries()) {
      const wanted = keep(index, (await box.getAttribute('aria-label')) ?? '');
      if (wanted === (await box.isChecked())) continue;
      await box.click();
      const meaning = this.page.getByRole('button', {name: leaveOut});
      if (await meaning.isVisible()) await meaning.press('Enter');
    }
  }

  /** From Audit Setup. `only` names the categories to keep. */
  async start(only: string[] = []) {
    if (only.length > 0)
      await this.keepOnly((_, label) => only.some(title => label.startsWith(`${title},`)));
    else await this.page.getByRole('checkbox').first().waitFor();
    await this.page.getByRole('button', {name: 'Start', exact: true}).click();
    await this.card(0).waitFor();
  }

  /** By its place on the page, or by words of its question. */
  card(which: number | string | RegExp) {
    return typeof which === 'number'
      ? this.page.getByRole('group').nth(which)
      : this.page.getByRole('group', {name: which});
  }

  option(which: number | string | RegExp, choice: Choice) {
    return this.card(which).getByRole('radio', {name: choice, exact: true});
  }

  async answer(which: number | string | RegExp, choice: Choice) {
    await this.option(which, choice).check();
  }

  /** Answers the cards of the open category or spot: all alike, or one choice each. Folded follow-ups have no card. */
  async answerCategory(choices: Choice | Choice[]) {
    if (Array.isArray(choices)) {
      for (const [index, choice] of choices.entries()) await this.answer(index, choice);
      return;
    }
    const tab = this.page.getByRole('tab', {selected: true}).last();
    const left = async () =>
      Number(/, (\d+) left/.exec(await tab.getAttribute('aria-label'))?.[1] ?? 0);
    for (let index = 0; index === 0 || (await left()) > 0; index++) {
      await this.answer(index, choices);
      // The counts follow a frame after the answer.
      await this.page.evaluate(
        () => new Promise(done => requestAnimationFrame(() => setTimeout(done))),
      );
    }
  }

  /** Adds a spot to the open category, and opens it. */
  async addSpot(name: string) {
    await this.page.getByRole('button', {name: /^Add another/}).click();
    await this.nameSpot(name);
  }

  async nameSpot(name: string) {
    await this.page.getByRole('textbox', {name: /^Name of this/}).fill(name);
  }

  async attach(
    which: number | string | RegExp,
    files: {name: string; mimeType: string; buffer: Buffer}[],
  ) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.card(which).getByRole('button', {name: 'Gallery'}).click();
    await (await chooser).setFiles(files);
  }

  async next() {
    await this.page.getByRole('button', {name: 'Next', exact: true}).click();
  }

  async review() {
    await this.page.getByRole('button', {name: 'Review', exact: true}).last().click();
    await expect(this.page.getByRole('heading', {name: 'Review and submit'})).toBeVisible();
  }

  /** From Review. */
  async submit() {
    await this.page.getByRole('button', {name: 'Submit', exact: true}).click();
  }

  async reviewAndSubmit() {
    await this.review();
    await this.submit();
    await expect(this.page.getByRole('heading', {name: 'Audit complete'})).toBeVisible();
  }
}
