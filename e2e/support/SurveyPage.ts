import {expect, type Page} from '@playwright/test';

export type Choice = 'Yes' | 'Partial' | 'No' | 'Not applicable';

/** Audit Setup, the survey and Review, in English. */
export class SurveyPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** From Audit Setup. `only` names the categories to keep. */
  async start(only: string[] = []) {
    await this.page.getByRole('checkbox').first().waitFor();
    for (const box of only.length > 0 ? await this.page.getByRole('checkbox').all() : []) {
      const label = await box.getAttribute('aria-label');
      const wanted = only.some(title => label?.startsWith(`${title},`));
      if (wanted === (await box.isChecked())) continue;
      await box.click();
      const meaning = this.page.getByRole('button', {name: /^Not checking today/});
      if (await meaning.isVisible()) await meaning.press('Enter');
    }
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

  /** Answers the cards of the open category: all alike, or one choice each. */
  async answerCategory(choices: Choice | Choice[]) {
    const total = Number(
      (
        await this.card(0)
          .getByText(/^Question 1 of/)
          .innerText()
      )
        .split(' ')
        .pop(),
    );
    const list = Array.isArray(choices) ? choices : Array(total).fill(choices);
    for (const [index, choice] of list.entries()) await this.answer(index, choice);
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
