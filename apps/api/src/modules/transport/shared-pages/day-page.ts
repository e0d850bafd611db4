import type { Language } from '@intercity/core/contract/common/fields';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import { sharedPagePath, type SharedPageOptions } from '@intercity/core/contract/transport/shared-pages';
import { wholeOuguiya } from '@intercity/core/rules/money';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { tripBadges } from '@intercity/core/rules/transport/trip-ranking';
import { LANGUAGE_NAMES, LANGUAGES } from '@intercity/core/words/languages';
import type { PageWording } from '@intercity/core/words/page-wording';
import { framed } from './frame';
import { markup, type Markup } from './markup';
import type { SharedDay } from './shared-day.service';
import { inLine, tripCard } from './trip-card';

const MAX_BYTES = 15_000;
/** More than fit, even at their briefest. */
const MOST_CARDS = 60;

interface Visit extends SharedPageOptions {
  /** Such as `https://example.mr`. */
  site: string;
  /** The day that the link names, if any. */
  date?: string;
}

function summary({ trips, date, daysAround, nearestDays }: SharedDay, { t, format }: PageWording): string {
  if (trips.length === 0) return t(nearestDays.length > 0 ? 'search.none.day' : 'search.none.direct');
  const fare = daysAround.find((day) => day.date === date)?.lowestFareMRU;
  return inLine([
    t('search.trips', { count: trips.length }),
    fare ? t('search.fromFare', { fare: format.money(fare) }) : t('search.trip.full'),
  ]);
}

/** What a messaging app shows under the link. */
function preview(day: SharedDay, shared: TripOffer | undefined, wording: PageWording): string {
  const { format } = wording;
  if (!shared) return summary(day, wording);
  return inLine([
    format.timeRange(...expectedTimes(shared)),
    format.company(shared.carrier),
    format.money(shared.totalMRU),
  ]);
}

function dayStrip(day: SharedDay, { lang, t, format }: PageWording): Markup {
  const links = day.daysAround.map(
    ({ date, lowestFareMRU: fare }) =>
      markup`<a href="${sharedPagePath({ ...day, date }, { lang })}" rel="nofollow"${date === day.date && markup` aria-current="date"`}>
        ${format.weekday(date)} <b>${String(Number(date.slice(-2)))}</b> ${fare ? format.number(Number(wholeOuguiya(fare))) : '—'}</a>`,
  );
  return markup`<nav aria-label="${t('search.page.days')}">${links}</nav>`;
}

function nearestDays(day: SharedDay, { lang, t, format }: PageWording): Markup | false {
  const links = day.nearestDays.map(
    ({ date, lowestFareMRU: fare }) =>
      markup`<a class="t" href="${sharedPagePath({ ...day, date }, { lang })}">
        ${format.day(date)} · <u>${t('search.fromFare', { fare: format.money(fare ?? 0) })}</u></a>`,
  );
  return links.length > 0 && markup`<h2>${t('search.none.nearestDays')}</h2>${links}`;
}

/** To stay within its size, a crowded day first goes without its trips' details, and then continues on another page. */
export function dayPage(
  day: SharedDay,
  { site, date: askedDate, trip: sharedId, skip = 0 }: Visit,
  wording: PageWording,
): string {
  const { lang, t, format } = wording;
  const { origin, dest, date, trips } = day;
  const shared = trips.find(({ id }) => id === sharedId);
  const listed = [...(shared ? [shared] : []), ...trips.filter((trip) => trip !== shared)].slice(skip);
  const badges = tripBadges(trips, 1);
  const title = inLine([format.route(origin, dest), format.day(date)]);
  const description = preview(day, shared, wording);
  const pathIn = (other: Language): string =>
    sharedPagePath({ origin, dest, date: askedDate }, { lang: other, trip: sharedId });
  const head = markup`<meta name="description" content="${description}">
    <meta property="og:title" content="${title}"><meta property="og:description" content="${description}">
    <meta property="og:type" content="website"><meta property="og:site_name" content="${t('common.appName')}">
    <meta property="og:url" content="${site + pathIn(lang)}"><meta property="og:image" content="${site}/app/icon-512.png">
    <link rel="canonical" href="${site + sharedPagePath({ origin, dest }, { lang })}">`;
  const corner = markup`<nav>${LANGUAGES.filter((other) => other !== lang).map(
    (other) => markup`<a lang="${other}" href="${pathIn(other)}">${LANGUAGE_NAMES[other]}</a>`,
  )}</nav>`;
  const notice = day.wasPast ? t('search.page.past') : sharedId && !shared && t('search.page.gone');
  const top = markup`<h1>${format.route(origin, dest)}</h1><p>${inLine([format.day(date), summary(day, wording)])}</p>
    ${notice && markup`<p class="n">${notice}</p>`}${dayStrip(day, wording)}${nearestDays(day, wording)}`;
  const intoApp = markup`<a class="b" href="/app/traveller/trips?origin=${origin}&dest=${dest}&date=${date}&lang=${lang}">
    ${t(trips.length > 1 ? 'search.page.compare' : 'search.page.options')}</a>`;

  const cardsOf = (isCrowded: boolean): Markup[] =>
    listed.slice(0, MOST_CARDS).map((trip) => {
      const isShared = trip === shared;
      return tripCard(
        { trip, route: day, badges: badges.get(trip.id) ?? [], isShared, isBrief: isCrowded && !isShared },
        wording,
      );
    });
  function pageWith(cards: Markup[]): string {
    const next = sharedPagePath(day, { lang, trip: sharedId, skip: skip + cards.length });
    const later =
      cards.length < listed.length &&
      markup`<a class="t" rel="next" href="${next}"><u>${t('search.page.later')}</u></a>`;
    return framed({ title, head, corner, main: markup`${top}${cards}${later}${intoApp}` }, wording);
  }
  const fits = (page: string): boolean => Buffer.byteLength(page) < MAX_BYTES;

  const detailed = pageWith(cardsOf(false));
  if (fits(detailed)) return detailed;
  const cards = cardsOf(true);
  while (cards.length > 1 && !fits(pageWith(cards))) cards.pop();
  return pageWith(cards);
}
