import {builtInQuestionSet} from '@audit/core/content';
import {expect, type Page} from '@playwright/test';
import {extractText, getDocumentProxy} from 'unpdf';
import type {AuditFields} from '../../server/test/samples';
import {auditBody} from '../../server/test/samples';

export const HERE = {latitude: 9.9816, longitude: 76.2999, accuracy: 8};

export async function allowGps(page: Page, fix = HERE) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(fix);
}

export function pins(page: Page, name?: string | RegExp) {
  return page.locator('.leaflet-container').getByRole('button', {name});
}

/** An audit of the first categories. Its first answer is No, with a suggestion; every seventh is Partial. */
export function mixedAudit(suggestion: string, categoryCount = 2): AuditFields {
  const categories = builtInQuestionSet.categories.slice(0, categoryCount);
  const answers = auditBody('', {categories}).answers.map((answer, index) => {
    if (index === 0) return {...answer, value: 'no' as const, suggestion};
    return index % 7 === 0 ? {...answer, value: 'partial' as const} : answer;
  });
  return {categories, answers};
}

/** Runs `press`, catches the document sent to the print dialog, and prints it as the dialog would. */
export async function printedReport(page: Page, press: () => Promise<void>) {
  await page.evaluate(() => {
    delete document.body.dataset.printed;
    const catchPrint = ({target}: Event) => {
      if (target instanceof HTMLIFrameElement && target.contentWindow)
        target.contentWindow.print = () => (document.body.dataset.printed = target.srcdoc);
    };
    document.addEventListener('load', catchPrint, {capture: true});
  });
  await press();
  await expect.poll(() => page.evaluate(() => 'printed' in document.body.dataset)).toBe(true);
  const html = await page.evaluate(() => document.body.dataset.printed ?? '');

  const paper = await page.context().newPage();
  await paper.setContent(html);
  await paper.evaluate(() => document.fonts.ready);
  const bytes = await paper.pdf({preferCSSPageSize: true});
  await paper.close();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const {text} = await extractText(pdf, {mergePages: true});
  return {html, bytes, pdf, text: text.replace(/\s+/g, ' ')};
}
