import {expect, type Locator, type Page} from '@playwright/test';
import axe from 'axe-core';

/** axe-core finds nothing, every control is 48 px or more, and nothing sticks out sideways. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  await page.evaluate(() => document.fonts.ready);
  const {violations} = await page.evaluate(() =>
    (window as unknown as {axe: typeof axe}).axe.run(),
  );
  expect(
    violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 300)}`)),
  ).toEqual([]);

  const faults = await page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        node => node.offsetParent && !node.closest('.leaflet-container, .sr-only'),
      );
    const name = (node: HTMLElement) => node.ariaLabel ?? node.textContent;
    const small = shown(
      'button, [role=button], [role=tab], [role=checkbox], [role=switch], label, textarea, input:not([type=radio])',
    ).filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 48);
    const scrollsSideways = (node: HTMLElement | null): boolean =>
      !!node &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const wide = shown('[dir=auto]:not(input)').filter(node => {
      const {left, right} = node.getBoundingClientRect();
      // A space at the end of a line may hang over the edge.
      const overflows =
        node.scrollWidth > node.clientWidth + parseFloat(getComputedStyle(node).fontSize) / 2;
      return (left < -1 || right > innerWidth + 1 || overflows) && !scrollsSideways(node);
    });
    return [
      ...small.map(node => `small: ${name(node)}`),
      ...wide.map(node => `cut off: ${name(node)}`),
    ];
  });
  expect(faults).toEqual([]);
}

/** A 320 px screen with the browser's text size at 200%. Takes effect at the next page load. */
export async function useLargeText(page: Page) {
  await page.setViewportSize({width: 320, height: 640});
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', {fontSizes: {standard: 32, fixed: 26}});
}

/** Presses Tab until the target has the focus. */
export async function tabTo(target: Locator) {
  await target.waitFor();
  const focused = () => target.evaluate(node => node === document.activeElement);
  for (let presses = 0; presses < 150 && !(await focused()); presses++)
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}
