import { verifyCode } from '@intercity/core/contract/identity/accounts';
import { getAgenda, listOrders } from '@intercity/core/contract/journeys/journeys';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { moveAccount } from '@intercity/core/contract/support/new-number';
import { getOrder } from '@intercity/core/contract/sales/orders';
import { openThread } from '@intercity/core/contract/support/threads';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import {
  cancelBooking,
  getBooking,
  holdSeats,
  listBookings,
  namePassengers,
} from '@intercity/core/contract/transport/bookings';
import { moveSeats } from '@intercity/core/contract/transport/changes';
import { sellAtCounter, textTicket, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { getTracking } from '@intercity/core/contract/transport/tracking';
import { TOWNS } from '@intercity/core/rules/towns';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { clientOf } from '../../../../testing/client';
import { hasKannel, startKannel } from '../../../../testing/kannel';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';
import { DEMO_CODE } from '../../../demo/environment';
import { kannelGateway } from '../../../gateways/sms/kannel';
import { ticketSms } from './ticket-sms';

const sent = [];
const recorder = { send: (to, text) => Promise.resolve(void sent.push({ to, text })) };
let gateway = recorder;
const api = await startTestApi(() => ({ sms: { send: (...message) => gateway.send(...message) } }));
const carrier = await api.staff('carrier');
const NINE_SEATS = ['10A', '10B', '10C', '10D', '11A', '11B', '11C', '11D', '12A'];

it('whatever the names, a ticket fits three parts and keeps its towns, time, seats and code', () => {
  const [town, name] = [fc.constantFrom(...TOWNS), fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' })];
  fc.assert(
    fc.property(town, town, name, name, fc.constantFrom('fr', 'ar', 'en'), (from, to, company, place, language) => {
      const leg = {
        ...{ originCity: from.id, destCity: to.id, departAt: '2027-09-28T07:00:00.000Z', delayMin: 30 },
        ...{ departurePoint: place, departurePointAr: '', carrier: { name: company, offices: [] } },
      };
      const text = ticketSms(leg, NINE_SEATS, 'ACDEFHJK', language);
      expect([text.length <= 3 * 67, text.isWellFormed()]).toEqual([true, true]);
      for (const fact of [from[language], to[language], '07:30', NINE_SEATS.join(' '), 'ACDE-FHJK'])
        expect(text).toContain(fact.replace('’', "'"));
    }),
    { seed: 17, numRuns: 300 },
  );
});

it.skipIf(!hasKannel)(
  'a counter ticket with long names arrives through Kannel, in Arabic and in three parts, and its code boards',
  async () => {
    const kannel = await startKannel();
    gateway = kannelGateway(kannel.settings);
    onTestFinished(() => {
      gateway = recorder;
      return kannel.stop();
    });
    const nameAr = 'الشركة الوهمية الكبرى للنقل البري للمسافرين والبضائع بين المدن';
    await api.context.db.run(`UPDATE organizations SET name_ar = $2 WHERE id = $1`, [carrier.orgId, nameAr]);
    const departurePointAr =
      'ملتقى طرق مدريد، خلف محطة الوقود الكبيرة، قبالة المسجد العتيق وبجانب سوق الهواتف، الباب الأزرق الثاني';
    const trip = await publishTrip(carrier, { departurePointAr, layout: { rows: 12, cols: 4 } });
    const body = { seats: NINE_SEATS, name: 'مسافر وهمي '.repeat(7), phone: '36 00 00 17', language: 'ar' };
    await carrier.call(sellAtCounter, { params: trip, body });

    const whole = () =>
      kannel.delivered
        .toSorted((one, other) => one.part - other.part)
        .map(({ text }) => text)
        .join('');
    await vi.waitUntil(() => kannel.delivered.length === kannel.delivered[0]?.parts, 20_000);
    expect(kannel.delivered).toMatchObject(Array(3).fill({ to: '+22236000017' }));
    for (const fact of [
      'الشركة الوهمية',
      'نواكشوط - نواذيبو',
      trip.departAt.slice(11, 16),
      'ملتقى طرق مدريد',
      NINE_SEATS.join(' '),
    ])
      expect(whole()).toContain(fact);
    const [, code] = /رمز التذكرة: (\S+)$/.exec(whole());
    const scans = [{ id: 'typed', tripId: trip.id, code, scannedAt: api.context.now() }];
    expect((await carrier.call(syncScans, { body: { scans } })).results).toMatchObject([
      { result: 'boarded', seats: NINE_SEATS },
    ]);
  },
);

it('an account made after a counter sale shows its ticket, read-only and with no ID number, points or credit', async () => {
  const trip = await publishTrip(carrier);
  const body = {
    seats: ['3A'],
    name: 'Client fictif',
    phone: '36000018',
    passengers: [{ seat: '3A', idNumber: '987' }],
  };
  const sale = await carrier.call(sellAtCounter, { params: trip, body });
  const { accessToken, user } = await api.anonymous.call(verifyCode, { body: { phone: body.phone, code: DEMO_CODE } });
  const [buyer, params] = [clientOf(api.url, accessToken), { id: sale.id }];
  const shown = {
    ...params,
    qrToken: sale.qrToken,
    userId: null,
    cancellation: null,
    paymentId: null,
    passengers: [{ idNumber: null }],
  };
  expect(await buyer.call(getBooking, { params })).toMatchObject(shown);
  expect((await buyer.call(listBookings, { query: {} })).items).toMatchObject([shown]);
  expect((await buyer.call(getAgenda)).upcoming).toMatchObject([shown]);
  expect((await buyer.attempt(getTracking, { params: trip })).status).toBe(200);
  expect([user.loyaltyPoints, (await buyer.call(listPayments, { query: {} })).items]).toEqual([0, []]);
  expect(await buyer.call(getOrder, { params })).toMatchObject({ cancellation: null });
  expect((await buyer.attempt(openThread, { body: { orderId: sale.id, text: 'Je dois annuler' } })).status).toBe(201);

  const refused = [
    await (await api.traveller()).attempt(getOrder, { params }),
    await buyer.attempt(cancelBooking, { params }),
    await buyer.attempt(namePassengers, { params, body: { passengers: [{ seat: '3A', name: 'Autre' }] } }),
    await buyer.attempt(moveSeats, { params, body: { moves: [{ from: '3A', to: '4A' }] } }),
    await buyer.attempt(holdSeats, { body: { tripId: trip.id, seats: ['5A'], replaces: sale.id } }),
    await buyer.attempt(textTicket, { params, body: { seat: '3A', phone: '36000019' } }),
    await (await api.traveller()).attempt(getBooking, { params }),
  ];
  expect(refused.map(({ status }) => status)).toEqual(Array(7).fill(404));

  await carrier.call(voidCounterSale, { params });
  expect((await buyer.call(listOrders, { query: { when: 'past' } })).items).toMatchObject([
    { ...params, status: 'cancelled' },
  ]);
});

it('a traveller texts one passenger’s paid ticket to a Mauritanian number, three times a day and twenty in all', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { layout: { rows: 12, cols: 4 } }), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, NINE_SEATS);
  const text = async (seat, phone = '٣٦ 00 00 20', params = ticket) =>
    (await traveller.attempt(textTicket, { params, body: { seat, phone, language: 'fr' } })).code ?? 'sent';
  expect(await text('10B')).toBe('sent');
  const message = await vi.waitUntil(() => sent.find(({ to }) => to === '+22236000020'), 20_000);
  expect(message.text).toMatch(/Nouakchott - Nouadhibou\n.*\nCarrefour Madrid\nPlace: 10B\nBillet: \w{4}-\w{4}$/);

  const unpaid = await bookSeats(traveller, trip.id, ['1A']);
  expect([await text('10B', '+33612345678'), await text('2A'), await text('1A', undefined, unpaid)]).toEqual([
    'invalid_input',
    'unknown_seat',
    'wrong_status',
  ]);
  expect([await text('10B'), await text('10B'), await text('10B')]).toEqual(['sent', 'sent', 'too_many_ticket_sms']);
  const others = await Promise.all([...NINE_SEATS, ...NINE_SEATS, ...NINE_SEATS].map((seat) => text(seat)));
  expect(others.filter((outcome) => outcome === 'sent')).toHaveLength(17);
  await api.advance(24 * 60);
  expect(await text('10B')).toBe('sent');
});

it('an account that moves to a new number has the counter tickets of both, and the old number has none', async () => {
  const [trip, old, next] = [await publishTrip(carrier), await api.traveller(), await api.traveller()];
  for (const [seat, { phone }] of Object.entries({ '3A': old, '3B': next }))
    await carrier.call(sellAtCounter, { params: trip, body: { seats: [seat], name: 'Client fictif', phone } });
  await (await api.agent()).call(moveAccount, { body: { phone: old.phone, newPhone: next.phone } });
  const namesAt = async ({ phone }) => {
    const { accessToken } = await api.anonymous.call(verifyCode, { body: { phone, code: DEMO_CODE } });
    const { items } = await clientOf(api.url, accessToken).call(listBookings, { query: {} });
    return items.map(({ passengers }) => passengers[0].name);
  };
  expect([await namesAt(next), await namesAt(old)]).toEqual([['Client fictif', 'Client fictif'], []]);
});
