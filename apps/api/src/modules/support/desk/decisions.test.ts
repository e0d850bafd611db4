import { cancelBooking, getBooking, getSeatMap } from '@intercity/core/contract/transport/bookings';
import { listCashRefunds, sellAtCounter } from '@intercity/core/contract/transport/counter';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getPayment } from '@intercity/core/contract/sales/payments';
import { pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import {
  closeOrder,
  confirmPayment,
  getOrderFile,
  getQueueCounts,
  grantRefund,
  listOwedRefunds,
  listUnsettledPayments,
  lookUpOrders,
  payOutRefund,
  rejectPayment,
} from '@intercity/core/contract/support/desk';
import { localPhone } from '@intercity/core/rules/phone';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, checkOut, payOrder, publishTrip } from '../../../../testing/purchases';
import { askForVehicle, rentVehicle } from '../../../../testing/rentals';
import { DOUBTFUL_WALLET, walletsNeedingSupport } from '../../../../testing/support';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi(walletsNeedingSupport);
const agent = await api.agent();
const carrier = await api.staff('carrier');
const trip = await publishTrip(carrier);
const reason = 'Climatisation en panne';

it('finds an order by phone, ticket code or wallet reference, however they are typed', async () => {
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, trip.id, ['2A']);
  const inArabicDigits = localPhone(traveller.phone).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
  const find = async (q: string) => (await agent.call(lookUpOrders, { body: { q } })).items.map(({ id }) => id);
  for (const q of [
    inArabicDigits,
    groupTicketCode(String(ticket.code)).toLowerCase(),
    String(ticket.paymentId),
    ` REF-${ticket.paymentId} `,
  ])
    expect(await find(q)).toEqual([ticket.id]);
  expect(await find(`%' OR '1'='1`)).toEqual([]);
  await agent.call(getOrderFile, { params: { id: ticket.id } });
  expect(
    await api.context.db.many(`SELECT action, count(*) FROM audit_log WHERE actor_id = $1 GROUP BY 1 ORDER BY 1`, [
      agent.id,
    ]),
  ).toEqual([
    { action: 'order.lookup', count: 5 },
    { action: 'order.view', count: 1 },
  ]);
});

it('refunds in parts, once per key and never beyond the payment, which reads refunded only when all is paid out', async () => {
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  const params = { id: String(ticket.paymentId) };
  const part = { params, body: { amountMRU: '٢٠٠', reason }, headers: { 'idempotency-key': 'part' } };
  await Promise.all([agent.call(grantRefund, part), agent.call(grantRefund, part)]);
  expect((await agent.attempt(grantRefund, { params, body: { amountMRU: 301, reason } })).code).toBe(
    'refund_exceeds_payment',
  );
  expect((await agent.attempt(grantRefund, { params, body: { amountMRU: 1.5, reason } })).code).toBe('invalid_input');
  await api.advance(1);
  await agent.call(grantRefund, { params, body: { reason: 'Le reste' } });
  expect((await agent.attempt(grantRefund, { params, body: { reason } })).code).toBe('refund_exceeds_payment');

  const { items: owed } = await agent.call(listOwedRefunds, { query: {} });
  expect(owed).toMatchObject([{ amountMRU: '200', payment: { walletPhone: '+22236123456' } }, { amountMRU: '300' }]);
  for (const { id, amountMRU } of owed) {
    expect((await traveller.call(getPayment, { params })).status).toBe('succeeded');
    await api.advance(1);
    const payout = { params: { id }, body: { reference: `OUT-${amountMRU}` } };
    expect(await agent.call(payOutRefund, payout)).toEqual(await agent.call(payOutRefund, payout));
  }
  expect((await traveller.call(getPayment, { params })).status).toBe('refunded');

  const { history } = await agent.call(getOrderFile, { params: { id: ticket.id } });
  expect(history.filter(({ action }) => action.startsWith('refund')).map(({ action, note }) => note ?? action)).toEqual(
    ['refund.grant', reason, 'refund.grant', 'Le reste', 'refund.pay', 'OUT-200', 'refund.pay', 'OUT-300'],
  );
});

it('settles doubtful payments: a confirmed one gives the ticket, a rejected one fails, and a reference serves once', async () => {
  const [lucky, unlucky] = [await api.traveller(), await api.traveller()];
  const paid = await payOrder(lucky, await bookSeats(lucky, trip.id, ['4A']), DOUBTFUL_WALLET);
  const unpaid = await payOrder(unlucky, await bookSeats(unlucky, trip.id, ['4B']), DOUBTFUL_WALLET);
  expect((await agent.call(listUnsettledPayments, { query: {} })).items.map(({ id }) => id)).toEqual([
    paid.id,
    unpaid.id,
  ]);

  await agent.call(confirmPayment, { params: { id: paid.id }, body: { reference: 'ST-1' } });
  expect((await lucky.call(getBooking, { params: { id: paid.targetId } })).status).toBe('confirmed');
  expect((await agent.attempt(rejectPayment, { params: { id: paid.id } })).code).toBe('wrong_status');

  const params = { id: unpaid.id };
  expect((await agent.attempt(confirmPayment, { params, body: { reference: 'st-1' } })).code).toBe('reference_used');
  const file = await agent.call(rejectPayment, { params });
  expect(file).toMatchObject({ status: 'pending_payment', paymentUnderWay: false, payments: [{ status: 'failed' }] });
  expect(file.history.map(({ action }) => action)).toContain('payment.reject');
  expect((await unlucky.call(listNotifications, { query: {} })).items).toMatchObject([{ key: 'payment_rejected' }]);
  expect(await agent.call(getQueueCounts)).toMatchObject({ payments: 0 });
});

it.skipIf(!hasPostgres)('confirms one payment only, when agents enter the same reference at once', async () => {
  const payments = await Promise.all(
    ['6A', '6B', '6D', '6E'].map(async (seat) => {
      const [payer, { id }] = [await api.traveller(), await publishTrip(carrier)];
      return payOrder(payer, await bookSeats(payer, id, [seat]), DOUBTFUL_WALLET);
    }),
  );
  const replies = await Promise.all(
    payments.map(({ id }) => agent.attempt(confirmPayment, { params: { id }, body: { reference: 'ST-2' } })),
  );
  expect(replies.filter(({ code }) => code === 'reference_used')).toHaveLength(3);
});

it('finds a counter sale by its buyer’s phone, and closing it tells the buyer and lists its cash as due', async () => {
  const body = { seats: ['7A'], name: 'Client fictif', phone: '36554433' };
  const { id } = await carrier.call(sellAtCounter, { params: { id: trip.id }, body });
  expect((await agent.call(lookUpOrders, { body: { q: '36 55 44 33' } })).items).toMatchObject([
    { id, customer: null, cashBuyer: { name: 'Client fictif', phone: '+22236554433' } },
  ]);
  await agent.call(closeOrder, { params: { id }, body: { reason } });
  expect((await carrier.call(listCashRefunds, { query: {} })).items).toMatchObject([{ id }]);
  await expect
    .poll(() => api.sentSms.find(({ to }) => to === '+22236554433')?.text, { timeout: 15_000 })
    .toContain("L'assistance a annulé");
});

it('closes an order with the refund that the agent chose, frees its seat and tells its traveller', async () => {
  const traveller = await api.traveller();
  const params = { id: (await buyTicket(traveller, trip.id, ['5A'])).id };
  expect((await agent.attempt(closeOrder, { params, body: { amountMRU: 501, reason } })).code).toBe(
    'refund_exceeds_payment',
  );
  const file = await agent.call(closeOrder, { params, body: { amountMRU: 400, reason } });
  expect(file).toMatchObject({ status: 'cancelled', endedBy: 'support', refundedMRU: '400', closable: false });
  expect(file.history).toContainEqual(expect.objectContaining({ action: 'order.close', note: reason }));
  expect((await agent.attempt(closeOrder, { params, body: { reason } })).code).toBe('wrong_status');

  const { seats } = await api.anonymous.call(getSeatMap, { params: { id: trip.id } });
  expect(seats.find(({ code }) => code === '5A')?.state).toBe('free');
  const { items } = await traveller.call(listNotifications, { query: {} });
  expect(items.map(({ key }) => key).sort()).toEqual(['booking_confirmed', 'order_closed', 'refund_owed']);
});

it('closes even a rental that is under way, whose dates are free once the vehicle is back', async () => {
  const [traveller, agency] = [await api.traveller(), await api.staff('agency')];
  const vehicle = await publishVehicle(agency);
  const params = { id: (await rentVehicle(traveller, agency, vehicle.id, { inHours: 3 })).id };
  await api.advance(3 * 60);
  await agency.call(pickUpRental, { params });
  const file = await agent.call(closeOrder, { params, body: { reason } });
  expect(file).toMatchObject({ status: 'cancelled', refundedMRU: '6000' });
  await agency.call(returnRental, { params });
  expect((await askForVehicle(traveller, vehicle.id, { inHours: 3 })).status).toBe('requested');
});

it('shows when a traveller cancelled', async () => {
  const traveller = await api.traveller();
  const { id } = await buyTicket(traveller, trip.id, ['8A']);
  await api.advance(1);
  await traveller.call(cancelBooking, { params: { id }, body: {} });
  const { history } = await agent.call(getOrderFile, { params: { id } });
  expect(history.slice(-2)).toMatchObject([{ action: 'ended_traveller' }, { action: 'refund_owed' }]);
});

it('cancels some passengers inside 24 h, each time with its own refund and reason, and only once', async () => {
  const traveller = await api.traveller();
  const params = await buyTicket(traveller, (await publishTrip(carrier, { inMinutes: 60 })).id, ['3A', '3B', '4A']);
  const first = { params, body: { seats: ['3A'], reason: 'Malade' } };
  await agent.call(closeOrder, first);
  await agent.call(closeOrder, first);
  await api.advance(1);
  const file = await agent.call(closeOrder, { params, body: { seats: ['3B'], amountMRU: 250, reason: 'Absent' } });
  expect(file).toMatchObject({ status: 'confirmed', refundedMRU: '750', passengers: [{ seat: '4A' }] });
  expect(file.history.flatMap(({ action, note }) => (action === 'order.close' ? note : []))).toEqual([
    'Malade',
    'Absent',
  ]);
  const { items } = await traveller.call(listNotifications, { query: {} });
  expect(items.filter(({ key }) => key === 'passengers_closed')).toHaveLength(2);
});

it('refunds one order of a checkout out of that order’s own share', async () => {
  const traveller = await api.traveller();
  const dearer = await publishTrip(await api.staff('carrier'), { fareMRU: 700, inMinutes: 9000 });
  const [out, back] = [await bookSeats(traveller, trip.id, ['9A']), await bookSeats(traveller, dearer.id, ['9A'])];
  const params = await payOrder(traveller, await checkOut(traveller, [out, back]));
  const file = await agent.call(grantRefund, { params, body: { orderId: back.id, amountMRU: 100, reason } });
  expect(file).toMatchObject({ id: back.id, refundedMRU: '100', payments: [{ refundableMRU: '600' }] });
  expect(await agent.call(getOrderFile, { params: out })).toMatchObject({ payments: [{ refundableMRU: '500' }] });
});

it('refuses an agent every decision about what they bought, or what their wallet paid for', async () => {
  const [own, relative, { id }] = [await api.agent(), await api.traveller(), await publishTrip(carrier)];
  const ticket = await buyTicket(own, id, ['2A']);
  const doubtful = await payOrder(own, await bookSeats(own, id, ['3A']), DOUBTFUL_WALLET);
  const gift = await payOrder(relative, await bookSeats(relative, id, ['4A']), own.phone);
  const sale = await carrier.call(sellAtCounter, {
    params: { id },
    body: { seats: ['5A'], name: 'Agent', phone: own.phone },
  });
  const file = await agent.call(grantRefund, { params: { id: ticket.paymentId }, body: { amountMRU: 50, reason } });
  const replies = [
    await own.attempt(grantRefund, { params: { id: ticket.paymentId }, body: { reason } }),
    await own.attempt(grantRefund, { params: gift, body: { reason } }),
    await own.attempt(closeOrder, { params: ticket, body: { reason } }),
    await own.attempt(closeOrder, { params: sale, body: { reason } }),
    await own.attempt(confirmPayment, { params: doubtful, body: { reference: 'ST-9' } }),
    await own.attempt(payOutRefund, { params: file.payments[0].refunds[0], body: { reference: 'OUT-9' } }),
  ];
  expect(replies.map(({ code }) => code)).toEqual(Array(6).fill('own_money'));
});
