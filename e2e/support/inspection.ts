import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { en } from '../../apps/mobile/locales/en/all';

/** Sets the browser's font size, which the app reads as it starts. */
export async function enlargeText(page: Page, factor = 1.5): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * factor) } });
  await page.reload();
}

/** Text that is cut, that leaves the screen, or that is a key or a placeholder in place of words. */
export function textFlaws(page: Page): Promise<string[]> {
  return page.evaluate((namespaces) => {
    const unworded = new RegExp(`\\b(${namespaces.join('|')})\\.[a-z]|\\{\\{|undefined|NaN|\\[object`);
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll<HTMLElement>(':not(input, textarea)[style*="font-size"]')]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
      .flatMap((text) => {
        const { left, right } = text.getBoundingClientRect();
        if (unworded.test(text.innerText)) return [`untranslated: ${text.innerText}`];
        if (text.scrollWidth > text.clientWidth + 1) return [`cut: ${text.innerText}`];
        const isOutside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
        return isOutside ? [`off screen: ${text.innerText}`] : [];
      });
  }, Object.keys(en));
}

export async function accessFlaws(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
}
