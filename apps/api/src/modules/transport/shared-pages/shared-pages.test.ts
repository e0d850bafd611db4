import { searchTrips } from '@intercity/core/contract/transport/search';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { dayOf, instantAt, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const date = plusDays(dayOf(api.context.now()), 5);

async function carrierNamed(name: string, nameAr: string) {
  const staff = await api.staff('carrier');
  await api.context.db.run(`UPDATE organizations SET name = $2, name_ar = $3 WHERE id = $1`, [
    staff.orgId,
    name,
    nameAr,
  ]);
  return staff;
}
const open = async (path: string, headers = {}) => (await fetch(api.url + path, { headers })).text();
const tripsOn = (page: string) => [...page.matchAll(/trips\/([\w-]{36})\/seats/g)].map(([, id]) => id);
const tag = (page: string, name: string) => new RegExp(`"og:${name}" content="([^"]*)"`).exec(page)?.[1];

const carrier = await carrierNamed('Sahel Cars', 'حافلات الساحل');
const toKiffa = {
  destCity: 'kiffa',
  durationMin: 540,
  stops: [{ city: 'aleg', afterMin: 240, fareMRU: 300, place: 'Marché', placeAr: 'السوق' }],
};
const morning = await publishTrip(carrier, {
  ...toKiffa,
  departAt: instantAt(date, '07:00'),
  fareMRU: 800,
  luggageKg: 25,
});
const evening = await publishTrip(carrier, { ...toKiffa, departAt: instantAt(date, '18:00'), fareMRU: 700 });

it.each([
  [
    'fr',
    'ltr',
    '2 trajets · dès 400\u00a0MRU',
    ['Aleg → Kiffa', 'Sahel Cars', 'Marché', 'Bagages 25 kg', 'Le moins cher'],
  ],
  ['ar', 'rtl', 'رحلتان · من 400\u00a0أوقية', ['ألاك ← كيفة', 'حافلات الساحل', 'السوق', '\u206611:00–16:00\u2069']],
  ['en', 'ltr', '2 trips · from 400\u00a0MRU', ['41 seats left', 'Non-stop', '22:00–03:00⁺¹', '500\u00a0MRU']],
])(
  'in %s, a day’s page needs no script, previews itself and leads to each seat map',
  async (lang, dir, description, facts) => {
    const path = `/go/aleg/kiffa/${date}?lang=${lang}`;
    const page = await open(path);

    for (const fact of [...facts, `<html lang="${lang}" dir="${dir}">`]) expect(page).toContain(fact);
    expect(page).toContain(`"/app/traveller/trips/${morning.id}/seats?origin=aleg&dest=kiffa&lang=${lang}"`);
    expect(tripsOn(page)).toEqual([morning.id, evening.id]);
    expect([tag(page, 'description'), tag(page, 'url')]).toEqual([description, api.url + path]);
    expect(page).not.toMatch(/<script|search\.\w|undefined/);
  },
);

it('takes the browser’s language, or else French, and any spelling of a town', async () => {
  expect(await open('/go/aleg/kiffa?lang=xx', { 'accept-language': 'de, ar-MR;q=0.8' })).toContain('<html lang="ar"');
  const page = await open(`/go/ALEG/${encodeURIComponent('كيفه')}/?trip=cut&skip=-1`, { 'accept-language': 'de' });
  expect(page).toContain('<html lang="fr"');
  expect(tripsOn(page)).toHaveLength(2);
});

it('shows the next day with a seat for an old link, and offers it on an empty day', async () => {
  const old = await open('/go/aleg/kiffa/2020-01-01?lang=en');
  expect(old).toContain('That day has passed');
  expect(tripsOn(old)).toHaveLength(2);

  const empty = await open(`/go/aleg/kiffa/${plusDays(date, 20)}?lang=en`);
  expect(tripsOn(empty)).toEqual([]);
  expect(empty).toContain(`href="/go/aleg/kiffa/${date}?lang=en"`);
  expect(await open('/go/kiffa/aleg?lang=en')).toContain('No direct trip between these towns');
});

it('puts a shared trip first and in the preview, says when it is gone, and links no full trip', async () => {
  const page = await open(`/go/aleg/kiffa/${date}?lang=en&trip=${evening.id}`);
  expect(tripsOn(page)).toEqual([evening.id, morning.id]);
  expect(tag(page, 'description')).toBe('22:00–03:00⁺¹ · Sahel Cars · 400\u00a0MRU');

  const toRosso = { destCity: 'rosso', departAt: instantAt(date, '09:00'), layout: { rows: 1, cols: 1 } };
  const [full, cancelled] = [await publishTrip(carrier, toRosso), await publishTrip(carrier, toRosso)];
  await buyTicket(await api.traveller(), full.id, ['1A']);
  await carrier.call(cancelTrip, { params: { id: cancelled.id } });
  const after = await open(`/go/nouakchott/rosso/${date}?lang=en&trip=${cancelled.id}`);
  expect(after).toContain('This trip is no longer on sale');
  expect([tripsOn(after), tag(after, 'description')]).toEqual([[], '1 trip · Full']);
});

it('keeps names and places as text', async () => {
  const typed = `"><img src=x> & $t(search.trips) {{count}}`;
  const { id } = await publishTrip(await carrierNamed(typed, typed), {
    destCity: 'atar',
    departurePoint: typed,
    departurePointAr: typed,
  });
  for (const lang of ['fr', 'ar']) {
    const page = await open(`/go/nouakchott/atar?lang=${lang}&trip=${id}`);
    expect(page).not.toContain('<img');
    expect(page.split('&#34;&#62;&#60;img src=x&#62; &#38; $t(search.trips) {{count}}')).toHaveLength(5);
  }
});

it('stays under 15 KB on a crowded day, and lists what the search does, on one page for 30 trips', async () => {
  const wordy = await carrierNamed('&'.repeat(80), 'ن'.repeat(80));
  const publish = async (staff, count: number) => {
    for (let index = 0; index < count; index++)
      await publishTrip(staff, {
        departAt: plusMinutes(instantAt(date), index * 20),
        departurePointAr: 'م'.repeat(120),
        amenities: ['usb'],
      });
  };
  async function everyPage(path: string | undefined): Promise<string[]> {
    if (!path) return [];
    const page = await open(path.replaceAll('&#38;', '&'));
    expect(Buffer.byteLength(page)).toBeLessThan(15_000);
    return [page, ...(await everyPage(/rel="next" href="([^"]*)"/.exec(page)?.[1]))];
  }
  const path = `/go/nouakchott/nouadhibou/${date}`;

  await publish(carrier, 30);
  expect((await everyPage(`${path}?lang=ar`)).map((page) => tripsOn(page).length)).toEqual([30]);
  await publish(wordy, 50);
  const { items } = await api.anonymous.call(searchTrips, {
    query: { origin: 'nouakchott', dest: 'nouadhibou', date },
  });
  for (const lang of ['fr', 'ar', 'en'])
    expect((await everyPage(`${path}?lang=${lang}`)).flatMap(tripsOn)).toEqual(items.map(({ id }) => id));
});

it.each(['atlantis/kiffa', 'kiffa/kiffa', 'aleg/kiffa/2027-02-30'])(
  'answers /go/%s with a page that leads to the search',
  async (path) => {
    const response = await fetch(`${api.url}/go/${path}`);
    expect([response.status, response.headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
    expect(await response.text()).toContain('href="/app/traveller/trips?lang=fr"');
  },
);

it('lists each pair of stops on sale in a sitemap that robots.txt names', async () => {
  expect(await open('/robots.txt')).toContain(`Sitemap: ${api.url}/sitemap.xml`);
  const sitemap = await open('/sitemap.xml');
  for (const page of ['aleg/kiffa?lang=ar', 'nouakchott/aleg?lang=fr', 'nouakchott/kiffa?lang=en'])
    expect(sitemap).toContain(`<loc>${api.url}/go/${page}</loc>`);
  expect(sitemap).not.toContain('/go/kiffa/');
});
