import { readdirSync } from 'node:fs';
import { LANGUAGES } from '../apps/mobile/locales/translator';
import { stageEveryScreen } from './support/every-screen';
import { expect, test, type Visit } from './support/fixtures';
import { accessFlaws, enlargeText, textFlaws } from './support/inspection';

const { ALL_SCREENS } = process.env;
const DESK_WIDTH = 1280;
const STAFF_PATH = /^\/(carrier|agency|company|support)/;
/** French has the longest words, and Arabic the other direction. Roles and colours are the same in both. */
const HARDEST = [
  { language: 'fr', width: 360, textScale: 1.5, checksAccess: true },
  { language: 'ar', width: 360, textScale: 1.5, checksAccess: false },
] as const;
const ALL = LANGUAGES.flatMap((language) =>
  [
    { width: 390, textScale: 1 },
    { width: 360, textScale: 1 },
    { width: 360, textScale: 1.5 },
  ].map((phone) => ({ language, ...phone, checksAccess: true })),
);
/** These exist only in the middle of signing in, and onboarding.spec.ts inspects them. */
const PASSING_ROUTES = ['', '/code', '/name'];

const routes = readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx/g, ''));
const routeOf = (path: string) => path.replace(/\?.*/, '').replace(/[\da-f-]{36}/, '[id]');

async function flawsOf({ page, t }: Visit, path: string, checksAccess: boolean): Promise<string[]> {
  const isSettled = await page
    .waitForFunction(
      (loading) =>
        document.querySelector('[role=heading]') &&
        !document.querySelector(`[aria-label="${loading}"], [aria-busy=true]`),
      t('common.loading'),
    )
    .catch(() => false);
  const flaws = [...(await textFlaws(page)), ...(checksAccess ? await accessFlaws(page) : [])];
  if (!page.url().includes(path.replace(/\?.*/, ''))) flaws.push(`led to ${page.url()}`);
  const failure = page.getByText(t('common.loadFailed')).or(page.getByText(t('common.crash.title')));
  if (!isSettled || (await failure.count())) flaws.push('did not load');
  return flaws;
}

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const { language, width, textScale, checksAccess } of ALL_SCREENS ? ALL : HARDEST) {
  test(`no screen has cut, untranslated or inaccessible parts in ${language}, ${width} wide and at a desk, with text at ${textScale}`, async ({
    demo,
    open,
    openSignedOut,
  }) => {
    const viewers = await stageEveryScreen(demo);
    const visited = [...PASSING_ROUTES, ...viewers.flatMap(({ paths }) => paths.map(routeOf))];
    const flaws = routes.filter((route) => !visited.includes(route)).map((route) => `${route}: not in every-screen.ts`);

    for (const { account, paths } of viewers) {
      const phone = { language, locale: language };
      const visit = await (account ? open({ ...phone, as: account }) : openSignedOut(phone));
      const { page } = visit;
      const inspect = async (path: string, wide: number): Promise<void> => {
        const screen = `${routeOf(path)}${account ? '' : '-visitor'}`;
        flaws.push(...(await flawsOf(visit, path, checksAccess)).map((flaw) => `${screen} at ${wide}: ${flaw}`));
        const name = `${language}-${wide}-${textScale}${screen.replace('/[id]', '-one').replaceAll('/', '.')}`;
        if (ALL_SCREENS) await page.screenshot({ path: `${ALL_SCREENS}/${name}.png` });
      };
      await enlargeText(page, textScale);
      for (const path of paths) {
        await page.setViewportSize({ width, height: 800 });
        await page.goto(`/app${path}`);
        await inspect(path, width);
        if (!STAFF_PATH.test(path)) continue;
        // Widening the window costs less than loading the screen again.
        await page.setViewportSize({ width: DESK_WIDTH, height: 800 });
        await page.getByRole('navigation').waitFor();
        await inspect(path, DESK_WIDTH);
      }
      await page.close();
    }
    expect(flaws).toEqual([]);
  });
}
