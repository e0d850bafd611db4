import { whyUntracked } from '@intercity/core/rules/transport/tracking';
import type { UrgentNeed } from '@intercity/core/rules/journeys/urgent-needs';
import { mayHaveLeft } from '@intercity/core/rules/sales/money-state';
import { minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import type { Href } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '@/components/Icon';
import type { Tone } from '@/components/tokens';
import { journeyHref, nextLegHref } from './hrefs';
import { adviceTitle } from './wording';
import { orderHref, orderPeriod, subjectTitle, trackingHref } from '@/features/sales';
import { departurePlace, sayDelay } from '@/features/transport';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

interface Content {
  tone: Tone;
  icon: Glyph;
  lead: string;
  title: string;
  detail: string;
  /** The main one first. */
  actions: { label: string; href: Href }[];
}

function journeyContent(urgent: Extract<UrgentNeed, { journey: unknown }>, t: Translate, format: Format): Content {
  if (urgent.need === 'next_leg') {
    const { leg, journey } = urgent;
    return {
      tone: 'warning',
      icon: Route,
      lead: t(leg.problem ? `journey.nextLeg.${leg.problem}` : 'home.now.next_leg'),
      title: format.route(leg.originCity, leg.destCity),
      detail: `${format.dayTime(leg.departAt)} · ${format.company({ name: leg.carrierName, nameAr: leg.carrierNameAr })}`,
      actions: [
        ...(leg.problem ? [] : [{ label: t('journey.nextLeg.action'), href: nextLegHref(leg) }]),
        { label: t('journey.advice.open'), href: journeyHref(journey.id) },
      ],
    };
  }
  if (urgent.need === 'lost_rental') {
    const { rental, journey } = urgent;
    return {
      tone: 'danger',
      icon: TriangleAlert,
      lead: t('home.now.rearrange'),
      title: t('journey.lostRental.title', { name: subjectTitle(rental.subject, format) }),
      detail: orderPeriod(rental, format),
      actions: [{ label: t('journey.advice.open'), href: journeyHref(journey.id) }],
    };
  }
  const { advice, journey } = urgent;
  const count = advice.effects.length;
  return {
    tone: advice.cause === 'cancelled' ? 'danger' : 'warning',
    icon: TriangleAlert,
    lead: t('home.now.rearrange'),
    title: adviceTitle(advice, t, format),
    detail: count > 0 ? t('journey.advice.affects', { count }) : orderPeriod(advice.booking, format),
    actions: [{ label: t('journey.advice.open'), href: journeyHref(journey.id) }],
  };
}

export function needContent(urgent: UrgentNeed, now: Instant, t: Translate, format: Format): Content {
  if ('journey' in urgent) return journeyContent(urgent, t, format);
  const title = subjectTitle(urgent.order.subject, format);
  if (urgent.need === 'pay') {
    const { order } = urgent;
    const lead = t(mayHaveLeft(order.moneyState) ? `checkout.money.${order.moneyState}` : `home.now.pay.${order.kind}`);
    return { tone: 'warning', icon: Timer, lead, title, detail: orderPeriod(order, format), actions: [] };
  }
  const { order, need } = urgent;
  if (order.kind === 'rental') {
    const due = need === 'collect' ? order.startsAt : order.endsAt;
    const { name, offices } = order.vehicle.agency;
    const address = offices.find(({ city }) => city === order.city)?.address ?? format.town(order.city);
    const actions = [{ label: t('home.now.reservation'), href: orderHref(order) }];
    const lead = t(need === 'collect' ? 'home.now.collect' : 'home.now.return', { when: format.dayTime(due) });
    return {
      tone: due < now ? 'warning' : 'info',
      icon: KeyRound,
      lead,
      title,
      detail: `${name} · ${address}`,
      actions,
    };
  }
  const { trip, pickupPoint } = order;
  const ticket = { label: t('home.now.ticket'), href: orderHref(order) };
  const tracking = whyUntracked(trip, now) ? [] : [{ label: t('journey.track'), href: trackingHref(order) }];
  if (need === 'track') {
    const detail = t('home.now.arrives', { time: format.time(plusMinutes(trip.arriveAt, trip.delayMin)) });
    const lead = t(trip.status === 'en_route' ? 'home.now.track' : 'home.now.aboard');
    return { tone: 'progress', icon: Radio, lead, title, detail, actions: [...tracking, ticket] };
  }
  const minutes = Math.ceil(minutesBetween(now, expectedDeparture(trip)));
  const meeting = pickupPoint
    ? t('ticket.beReady', { time: format.time(pickupPoint.readyAt) })
    : `${format.time(expectedDeparture(trip))} · ${departurePlace(order, format)}`;
  return {
    tone: 'success',
    icon: Bus,
    lead: minutes > 0 ? t('home.now.board', { duration: format.duration(minutes) }) : t('home.now.boardNow'),
    title,
    detail: [`${meeting} · ${format.seats(order.seats)}`, sayDelay(trip, t, format)].filter(Boolean).join('\n'),
    actions: [ticket, ...tracking],
  };
}
