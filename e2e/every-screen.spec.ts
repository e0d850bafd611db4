import { readdirSync } from 'node:fs';
import { LANGUAGES } from '../apps/mobile/locales/translator';
import { stageEveryScreen } from './support/every-screen';
import { expect, test } from './support/fixtures';
import { accessFlaws, enlargeText, textFlaws } from './support/inspection';

const { ALL_SCREENS } = process.env;
const DESK_WIDTH = 1280;
const STAFF_PATH = /^\/(carrier|agency|company|support)/;
/** French has the longest words. */
const HARDEST = [{ language: 'fr', width: 360, textScale: 1.5 }] as const;
const ALL = LANGUAGES.flatMap((language) =>
  [
    { width: 390, textScale: 1 },
    { width: 360, textScale: 1 },
    { width: 360, textScale: 1.5 },
    { width: DESK_WIDTH, textScale: 1 },
  ].map((phone) => ({ language, ...phone })),
);
/** These exist only in the middle of signing in, and onboarding.spec.ts inspects them. */
const PASSING_ROUTES = ['', '/code', '/name'];

const routes = readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx/g, ''));
const routeOf = (path: string) => path.replace(/\?.*/, '').replace(/[\da-f-]{36}/, '[id]');

test.describe.configure({ mode: 'parallel' });

for (const { language, width, textScale } of ALL_SCREENS ? ALL : HARDEST) {
  test(`no screen has cut, untranslated or inaccessible parts in ${language}, ${width} wide, with text at ${textScale}`, async ({
    demo,
    open,
    openSignedOut,
  }) => {
    test.slow();
    const viewers = await stageEveryScreen(demo);
    const visited = [...PASSING_ROUTES, ...viewers.flatMap(({ paths }) => paths.map(routeOf))];
    expect(routes.filter((route) => !visited.includes(route))).toEqual([]);

    const flaws: string[] = [];
    for (const { account, paths } of viewers) {
      const phone = { language, locale: language, viewport: { width, height: 800 } };
      const { page, t } = await (account ? open({ ...phone, as: account }) : openSignedOut(phone));
      await enlargeText(page, textScale);
      for (const path of paths.filter((path) => width < DESK_WIDTH || STAFF_PATH.test(path))) {
        await page.goto(`/app${path}`);
        await page.waitForFunction(
          (loading) => document.querySelector('[role=heading]') && !document.querySelector(`[aria-label="${loading}"]`),
          t('common.loading'),
        );
        const found = [...(await textFlaws(page)), ...(await accessFlaws(page))];
        if (!page.url().includes(path.replace(/\?.*/, ''))) found.push(`led to ${page.url()}`);
        if (await page.getByText(t('common.loadFailed')).count()) found.push('did not load');
        flaws.push(...found.map((flaw) => `${routeOf(path)}: ${flaw}`));
        const name = `${language}-${width}-${textScale}${routeOf(path).replace('/[id]', '-one').replaceAll('/', '.')}`;
        if (ALL_SCREENS) await page.screenshot({ path: `${ALL_SCREENS}/${name}.png` });
      }
      await page.close();
    }
    expect(flaws).toEqual([]);
  });
}
