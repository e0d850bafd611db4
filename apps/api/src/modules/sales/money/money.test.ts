import { updateMe } from '@intercity/core/contract/identity/accounts';
import { removeStaffMember } from '@intercity/core/contract/identity/staff';
import { listStaffActions } from '@intercity/core/contract/sales/history';
import { getMoney, getStatement, listTakings } from '@intercity/core/contract/sales/money';
import { cancelBooking, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { dayOf, MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { operate } from '../../../../testing/operator';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { rentVehicle } from '../../../../testing/rentals';
import { hire } from '../../../../testing/staff';
import { startTestApi, type TestUser } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';
import { addPayout, changeCommission, describeBalances, undoPayout } from '../../../production/payouts';
import { writeStatement } from '../../../production/statement';

const api = await startTestApi();
const EVER = { from: '2020-01-01', to: '2099-12-31' };
const moneyOf = (manager: TestUser, query = EVER) => manager.call(getMoney, { query });
const sell = (clerk: TestUser, trip: { id: string }, seats: string[]) =>
  clerk.call(sellAtCounter, { params: trip, body: { name: 'Buyer', seats } });

async function carrierWithTrip(percent = '0', fareMRU = 500) {
  const manager = await api.staff('carrier');
  await operate(api, changeCommission, manager.orgId, { percent });
  return { manager, org: manager.orgId, trip: await publishTrip(manager, { fareMRU, layout: { rows: 5, cols: 2 } }) };
}

async function namedClerk(manager: TestUser, name: string) {
  const clerk = await hire(api, manager, 'clerk');
  await clerk.call(updateMe, { body: { name } });
  return clerk;
}

it('owes a company its wallet sales at full price, less refunds, commission and pay-outs', async () => {
  const { manager, org, trip } = await carrierWithTrip('10');
  const traveller = await api.traveller(300);
  const ticket = await buyTicket(traveller, trip.id, ['1A', '1B', '2A']);
  await traveller.call(cancelBooking, { params: ticket, body: { seats: ['2A'] } });
  await sell(manager, trip, ['3A']);
  await bookSeats(await api.traveller(), trip.id, ['4A']);
  await operate(api, addPayout, { org, amount: '400', reference: 'T-1' });

  const takings = { walletMRU: '1500', refundsMRU: '500', cashMRU: '500', commissionMRU: '100' };
  expect(await moneyOf(manager)).toMatchObject({
    ...takings,
    pointsMRU: '150',
    payoutsMRU: '400',
    dueMRU: '500',
    seats: [{ day: dayOf(trip.departAt), filled: 3, offered: 10 }],
    payouts: [{ amountMRU: '400', reference: 'T-1' }],
  });
  expect((await manager.call(listTakings, { query: EVER })).items).toMatchObject([
    { ...takings, source: { kind: 'trip', id: trip.id, departAt: trip.departAt } },
  ]);
  // The operator's own statement counts only the money that moved.
  const lines = (await operate(api, writeStatement, { org, ...EVER })).split('\n');
  expect([lines[0], ...lines.slice(-2)]).toEqual([
    'time,entry,order,subject,wallet,reference,status,wallet_takings_mru,wallet_refunds_mru,cash_takings_mru,cash_refunds_mru',
    ',total,,,,,,1350,450,500,0',
    ',net,,,,,,900,,500,',
  ]);
});

it('keeps the commission that a sale was made on, and counts a refund on its own day', async () => {
  const { manager, org, trip } = await carrierWithTrip('١٠ %');
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, trip.id, ['1A', '1B']);
  await operate(api, changeCommission, org, { percent: '50' });
  await api.advance(MINUTES_PER_DAY);
  await traveller.call(cancelBooking, { params: ticket, body: { seats: ['1B'] } });

  const days = (await moneyOf(manager)).days.map(({ day }) => moneyOf(manager, { from: day, to: day }));
  expect(await Promise.all(days)).toMatchObject([
    { walletMRU: '1000', refundsMRU: '0', commissionMRU: '100', dueMRU: '450' },
    { walletMRU: '0', refundsMRU: '500', commissionMRU: '-50', dueMRU: '450' },
  ]);
  const backwards = await manager.attempt(getMoney, { query: { from: EVER.to, to: EVER.from } });
  expect(backwards.details).toMatchObject({ fields: [{ path: 'to', code: 'ends_before_start' }] });
});

it('moves the money of a changed ticket to its new carrier', async () => {
  const [first, second] = [await carrierWithTrip('10'), await carrierWithTrip('5', 800)];
  const traveller = await api.traveller();
  const { id: replaces } = await buyTicket(traveller, first.trip.id, ['1A']);
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId: second.trip.id, seats: ['1A'], replaces } });
  await payOrder(traveller, await traveller.call(priceBooking, { body: { bookingId } }));
  expect(await moneyOf(first.manager)).toMatchObject({
    walletMRU: '500',
    refundsMRU: '500',
    commissionMRU: '0',
    dueMRU: '0',
  });
  expect(await moneyOf(second.manager)).toMatchObject({ walletMRU: '800', commissionMRU: '40', dueMRU: '760' });
});

it('names who took and gave back cash, even after they leave, and shows a rival nothing', async () => {
  const { manager, trip } = await carrierWithTrip('10');
  const [aicha, sidi] = [await namedClerk(manager, 'Aïcha'), await namedClerk(manager, 'Sidi')];
  await sell(aicha, trip, ['1A', '1B']);
  await sidi.call(voidCounterSale, { params: await sell(aicha, trip, ['2A']), body: {} });
  await manager.call(removeStaffMember, { params: sidi });

  expect(await moneyOf(manager)).toMatchObject({
    cashMRU: '1000',
    commissionMRU: '0',
    dueMRU: '0',
    clerks: [
      { name: 'Aïcha', takenMRU: '1500', givenBackMRU: '0' },
      { name: 'Sidi', takenMRU: '0', givenBackMRU: '500' },
    ],
  });
  expect((await aicha.call(listStaffActions, { params: trip })).items).toMatchObject([
    { action: 'counter_sale.void', by: 'Sidi', totalMRU: '500' },
    { action: 'counter_sale.create', by: 'Aïcha', seats: ['2A'] },
    { action: 'counter_sale.create', by: 'Aïcha', totalMRU: '1000' },
    { action: 'trip.create', by: manager.phone },
  ]);
  const rival = await api.staff('carrier');
  expect((await rival.attempt(listStaffActions, { params: trip })).code).toBe('not_found');
  expect((await rival.call(listTakings, { query: EVER })).items).toEqual([]);
  expect(await moneyOf(rival)).toMatchObject({ cashMRU: '0', days: [], seats: [], clerks: [] });
});

it('lists an agency’s takings by vehicle, a page at a time', async () => {
  const agency = await api.staff('agency');
  const rentals = [];
  for (const hours of [72, 48]) {
    const { id } = await publishVehicle(agency);
    const { totalMRU } = await rentVehicle(await api.traveller(), agency, id, { hours });
    rentals.push({ walletMRU: totalMRU, source: { kind: 'vehicle', id, name: expect.stringContaining('Toyota') } });
  }
  const first = await agency.call(listTakings, { query: { ...EVER, limit: 1 } });
  const second = await agency.call(listTakings, { query: { ...EVER, limit: 1, cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toMatchObject(rentals);
  expect(second.nextCursor).toBeNull();
});

it('writes a statement that Excel reads as UTF-8, in which text stays text and amounts are numbers', async () => {
  const { manager, org, trip } = await carrierWithTrip('10');
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, trip.id, ['1A', '1B']);
  await traveller.call(cancelBooking, { params: ticket, body: { seats: ['1B'] } });
  await sell(await namedClerk(manager, '=1+1;@A1'), trip, ['2A']);
  await sell(await namedClerk(manager, 'عائشة'), trip, ['2B']);
  await operate(api, addPayout, { org, amount: '100.5', reference: '00123456789012345678' });
  const read = async (query: object) => (await manager.call(getStatement, { query: { ...EVER, ...query } })).toString();

  const text = await read({ lang: 'en' });
  expect(text.replace(/\d{4}-\d\d-\d\d \d\d:\d\d|[\da-f-]{36}/g, '_').split('\n')).toEqual([
    '\uFEFFTime,Entry,Trip or vehicle,Departure,By,Reference,Wallet sales (MRU),Refunds (MRU),Commission (MRU),Pay-outs (MRU),Change in balance (MRU),Cash (MRU)',
    '_,Sale,Nouakchott - Nouadhibou,_,,_,1000,,100,,900,',
    '_,Refund,Nouakchott - Nouadhibou,_,,_,,500,-50,,-450,',
    `_,Sale,Nouakchott - Nouadhibou,_,"'=1+1,@A1",_,,,,,,500`,
    '_,Sale,Nouakchott - Nouadhibou,_,عائشة,_,,,,,,500',
    '_,Pay-out,,,,#00123456789012345678,,,,100.5,-100.5,',
    ',Total,,,,,1000,500,50,100.5,349.5,1000',
    '',
  ]);
  const arabic = await read({ lang: 'ar', separator: 'semicolon' });
  expect(arabic).toContain(';بيع;نواكشوط - نواذيبو;');
  expect(arabic).toContain(';المجموع;;;;;1000;500;50;100,5;349,5;1000');
});

it('records a pay-out once, asks before overpaying, and can take one back', async () => {
  const { manager, org, trip } = await carrierWithTrip();
  await buyTicket(await api.traveller(), trip.id, ['1A', '1B', '2A']);
  const pay = (options: object) => operate(api, addPayout, { org, ...options });
  await Promise.all([pay({ amount: '1000', reference: 'bk-7' }), pay({ amount: '١ ٠٠٠', reference: ' BK-7 ' })]);
  await expect(pay({ amount: '200', reference: 'BK-7' })).rejects.toThrow('already recorded, for 1000 MRU');
  await expect(pay({ amount: '5000', reference: 'BK-8' })).rejects.toThrow('Only 500 MRU is due');
  await pay({ amount: '5000', reference: 'BK-8', advance: true });
  expect(await operate(api, describeBalances)).toMatch(new RegExp(`${org}\t.*\t-4500\t0\tselling`));
  await operate(api, undoPayout, { org, reference: 'BK-8' });
  await expect(operate(api, undoPayout, { org, reference: 'BK-8' })).rejects.toThrow('no pay-out');
  expect(await moneyOf(manager)).toMatchObject({ payoutsMRU: '1000', dueMRU: '500' });
});
