import {appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, test} from '@playwright/test';
import {App} from './support/App';
import {startSite} from './support/site';

/** Changes the page, and its revision in the service worker, as a new build would. */
function release(folder: string) {
  appendFileSync(join(folder, 'index.html'), '<i id="second-release"></i>');
  const worker = readFileSync(join(folder, 'sw.js'), 'utf8');
  const changed = worker.replace('","url":"index.html"', 'second$&');
  expect(changed).not.toBe(worker);
  writeFileSync(join(folder, 'sw.js'), changed);
}

test('a new release waits until the app is closed, and then opens the same draft', async ({
  page,
}) => {
  const WEB_DIR = mkdtempSync(join(tmpdir(), 'audit-release-'));
  cpSync(process.env.WEB_DIR ?? 'dist/web', WEB_DIR, {recursive: true});
  const site = await startSite({WEB_DIR});
  try {
    const auditor = await site.signUp();
    const app = new App(page, site.origin);
    await app.signIn(auditor);
    await app.waitUntilInstalled();
    await app.startAudit(await auditor.addLocation(), ['Entrances']);
    await app.survey.answer(0, 'Yes');

    let loads = 0;
    page.on('load', () => loads++);
    release(WEB_DIR);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const isWaiting = async () => !!(await navigator.serviceWorker.ready).waiting;
    await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
    await app.survey.answer(2, 'Partial');
    expect(loads).toBe(0);

    const draft = page.url();
    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(500);
      await page.goto(draft);
      expect(await page.locator('#second-release').count()).toBe(1);
    }).toPass({timeout: 30_000});
    await expect(app.survey.option(0, 'Yes')).toBeChecked();
    await expect(app.survey.option(2, 'Partial')).toBeChecked();
  } finally {
    await site.close();
    rmSync(WEB_DIR, {recursive: true, force: true});
  }
});
