import { updateMe } from '@intercity/core/contract/identity/accounts';
import { getBooking } from '@intercity/core/contract/transport/bookings';
import { openThread } from '@intercity/core/contract/support/threads';
import { reportPositions } from '@intercity/core/contract/transport/tracking';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { searchVehicles } from '@intercity/core/contract/rental/search';
import { dayOf } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { bookSeats, buyTicket, publishTrip } from '../../apps/api/testing/purchases';
import { askForVehicle, periodIn } from '../../apps/api/testing/rentals';
import { board } from '../../apps/api/testing/support';
import { publishVehicle } from '../../apps/api/testing/vehicles';
import type { Account, Demo } from './fixtures';

export interface Viewer {
  account?: Account;
  paths: string[];
}

/** Makes the records that fill every screen, and says who opens which address. */
export async function stageEveryScreen(demo: Demo): Promise<Viewer[]> {
  const [traveller, carrier, agency, agent] = await Promise.all([
    demo.account(),
    demo.account('20000002'),
    demo.account('30000002'),
    demo.account('40000001'),
  ]);
  const { api } = traveller;
  await api.call(updateMe, { body: { name: 'Test Voyageur Au Nom Particulièrement Long' } });

  const route = { originCity: 'nouakchott', destCity: 'selibaby' };
  const offer = { ...route, pickupZone: [...NOUAKCHOTT_PICKUP_ZONE], pickupFeeMRU: 100 };
  const leaving = await publishTrip(carrier.api, { ...route, inMinutes: 40 });
  const later = await publishTrip(carrier.api, offer);
  const used = await buyTicket(api, leaving.id, ['2A', '2B']);
  const ticket = await buyTicket(api, later.id, ['3A', '3B']);
  await demo.advance(1);
  await board(carrier.api, await api.call(getBooking, { params: used }));
  const positions = [{ lat: 18.08, lng: -15.97, speedKmh: 0, recordedAt: await demo.now() }];
  await carrier.api.call(reportPositions, { body: { tripId: leaving.id, positions } });
  const hold = await bookSeats(api, later.id, ['5A']);

  const vehicle = await publishVehicle(agency.api, { city: route.destCity });
  const rental = await askForVehicle(api, vehicle.id, { inHours: 80, fromOrderId: ticket.id });
  const period = await periodIn(api, { hours: 50 });
  const dates = new URLSearchParams({ ...period }).toString();
  const offers = (await api.call(searchVehicles, { query: { city: 'nouakchott', ...period, limit: 3 } })).items;
  const [listed] = offers;
  const search = { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf(later.departAt), pax: '4' };
  const compared = (await api.call(searchTrips, { query: search })).items.slice(0, 3).map(({ id }) => id);
  const thread = await api.call(openThread, { body: { orderId: ticket.id, text: 'Puis-je emporter un vélo ?' } });

  const under = (area: string, paths: string[]): string[] => [`/${area}`, ...paths.map((path) => `/${area}/${path}`)];
  return [
    {
      paths: under('traveller', [
        'profile',
        `trips/${later.id}/seats`,
        ...[`trips?${new URLSearchParams(search)}`, `trips/compare?ids=${compared}`, `carriers/${later.carrierId}`],
        ...[`vehicles?city=nouakchott&${dates}`, `vehicles/${listed!.id}?${dates}`],
        `vehicles/compare?ids=${offers.map(({ id }) => id)}&destination=atar&${dates}`,
      ]).concat('/language', '/phone', '/no-such-page'),
    },
    {
      account: traveller,
      paths: under('traveller', [
        ...[
          'bookings',
          'payments',
          'help',
          'profile',
          'loyalty',
          'privacy',
          'phones',
          'threads/new',
          `threads/${thread.id}`,
        ],
        ...[`trips/${later.id}/seats?pax=2`, `pickup/${hold.id}`, `checkout/${hold.id}`, `ticket/${ticket.id}`],
        `move/${ticket.id}`,
        ...[`receipt/${ticket.paymentId}`, `trips/${leaving.id}/tracking`, `review/${used.id}`],
        ...[`vehicles/${listed!.id}/request?${dates}`, `rentals/${rental.id}`, `journeys/${ticket.id}`],
      ]).concat('/notifications'),
    },
    {
      account: carrier,
      paths: under('carrier', [
        ...['refunds', 'trips/new', `trips/${leaving.id}`, `trips/${later.id}/edit`, `trips/${later.id}/vehicle`],
        ...['drive', 'manifest', 'scan', 'sell'].map((screen) => `trips/${leaving.id}/${screen}`),
      ]).concat(under('company', ['money', 'staff'])),
    },
    {
      account: agency,
      paths: under('agency', [
        ...[`rentals/${rental.id}`, `rentals/handover?id=${rental.id}`, 'walk-in', 'calendar'],
        ...['terms', 'vehicles', 'vehicles/form', `vehicles/${vehicle.id}`],
      ]),
    },
    {
      account: agent,
      paths: under('support', [
        ...['deletions', 'lookup', 'new-number', 'payments', 'promotion', 'refunds', 'threads'],
        ...[`threads/${thread.id}`, `orders/${ticket.id}`],
      ]),
    },
  ];
}
