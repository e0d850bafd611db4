import { updateMe, verifyCode, type Tokens, type User } from '@intercity/core/contract/identity/accounts';
import type { Language } from '@intercity/core/contract/common/fields';
import { advanceDemoClock, getHealth } from '@intercity/core/contract/system';
import type { Instant } from '@intercity/core/rules/time';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { clientOf, type Client } from '../../apps/api/testing/client';
import { FORMATS, type Format } from '../../apps/mobile/locales/formats';
import { translator, type Translate } from '../../apps/mobile/locales/translator';
import { startDemoServer } from './demo-server';
import { storedSession } from './stored-session';

export { expect };
export const DEMO_CODE = '123456';

export interface Account {
  user: User;
  tokens: Tokens;
  api: Client;
}

export interface Demo {
  url: string;
  /** The simulated wallets' pages, which are the only other hosts that a browser may reach. */
  walletUrls: string[];
  /** A number that no other test of this server has used. It does not end in 0, so its wallet pays. */
  freshPhone: () => string;
  /** Signs in over HTTP: as a new, named traveller unless a phone is given. */
  account: (phone?: string) => Promise<Account>;
  now: () => Promise<Instant>;
  /** The clock stays moved for the later tests of this server. */
  advance: (minutes: number) => Promise<void>;
}

export interface Visit {
  page: Page;
  t: Translate;
  format: Format;
}

interface Opening extends BrowserContextOptions {
  language?: Language;
  /** Under /app, such as `/traveller/bookings`. */
  path?: string;
}

interface Fixtures {
  /** A phone of its own, already signed in. */
  open: (options?: Opening & { as?: string | Account }) => Promise<Visit & Account>;
  /** A fresh install. `language` only chooses the labels that `t` gives. */
  openSignedOut: (options?: Opening) => Promise<Visit>;
}

export function demoAt(url: string, walletUrls: string[] = []): Demo {
  const anyone = clientOf(url);
  let phones = 0;
  const freshPhone = (): string => `4710${String(++phones).padStart(3, '0')}1`;
  return {
    url,
    walletUrls,
    freshPhone,
    async account(phone = freshPhone()) {
      const { user, ...tokens } = await anyone.call(verifyCode, { body: { phone, code: DEMO_CODE } });
      const api = clientOf(url, tokens.accessToken);
      return { tokens, api, user: user.name ? user : await api.call(updateMe, { body: { name: 'Test Voyageur' } }) };
    },
    now: async () => (await anyone.call(getHealth)).now,
    advance: async (advanceMinutes) => void (await anyone.call(advanceDemoClock, { body: { advanceMinutes } })),
  };
}

export const test = base.extend<Fixtures, { demoName: string; demo: Demo }>({
  // A file that needs the demo untouched sets a name of its own, and so gets another worker.
  demoName: ['shared', { scope: 'worker', option: true }],
  demo: [
    async ({ demoName: _ }, provide) => {
      const server = await startDemoServer();
      await provide(demoAt(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  // Any uncaught error, and any request to another host, fails the test.
  openSignedOut: async ({ browser, demo }, provide) => {
    const faults: string[] = [];
    const pages: Page[] = [];
    await provide(async ({ language = 'fr', path = '/', ...options } = {}) => {
      const context = await browser.newContext({ baseURL: demo.url, ...options });
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && ![demo.url, ...demo.walletUrls].includes(origin))
          faults.push(`A request to ${request.url()}`);
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(`/app${path}`);
      return { page, t: translator(language), format: FORMATS[language] };
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults).toEqual([]);
  },

  open: ({ demo, openSignedOut }, provide) =>
    provide(async ({ as, ...options } = {}) => {
      const account = typeof as === 'object' ? as : await demo.account(as);
      const storageState = storedSession(demo.url, account, options.language ?? 'fr');
      return { ...account, ...(await openSignedOut({ storageState, ...options })) };
    }),
});
