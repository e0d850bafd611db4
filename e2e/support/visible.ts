import type { Locator, Page } from '@playwright/test';

// The screens under the one in view stay in the page, hidden.

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name }).filter({ visible: true });

export const text = (page: Page, shown: string | RegExp): Locator => page.getByText(shown).filter({ visible: true });
