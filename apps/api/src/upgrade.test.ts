import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openPaymentPage } from '../testing/tagpay-simulator';
import { hasPostgres } from '../testing/test-api';
import { differences } from '../testing/upgrade/differences';
import { INTENDED_CHANGES } from '../testing/upgrade/intended-changes';
import { answerOf, releaseFile, send } from '../testing/upgrade/release';
import { openBlankPostgres, startUpgradedServer } from '../testing/upgrade/upgraded-server';
import { transact } from './kernel/context';
import { openEmbedded } from './db/embedded';
import { doDueWork } from './kernel/due-work';
import { writeStatement } from './production/statement';

const facts = JSON.parse(releaseFile('facts.json'));
const answers = JSON.parse(releaseFile('answers.json'));
const { people, orders, payments, trips } = facts;

const oldAnswer = (path) => answers.find((recorded) => recorded.path === path).answer;
const figuresOf = (text) => text.match(/\d+/g) ?? [];

const DATABASES = [
  { name: 'PostgreSQL', open: openBlankPostgres, isMissing: !hasPostgres },
  { name: 'the embedded database', open: openEmbedded, isMissing: false },
];

// The tests share a server: those that only read come first, and each later one writes to orders of its own.
for (const { name, open, isMissing } of DATABASES) {
  describe.skipIf(isMissing)(`what release 0.1.0 stored, on ${name}`, () => {
    let server;
    beforeAll(async () => {
      vi.setSystemTime(facts.now);
      server = await startUpgradedServer(await open(), facts.keys);
    });
    afterAll(async () => {
      vi.useRealTimers();
      await server?.stop();
    });

    const call = (as, path, body, key) => answerOf(server.url + path, { ...people[as], body, key });
    const statusOf = async (as, path, body) => (await send(server.url + path, { ...people[as], body })).status;
    const pointsOf = async (as) => (await call(as, '/me')).loyaltyPoints;
    async function scan({ tripId, qrToken, code }) {
      const scans = [{ id: crypto.randomUUID(), tripId, qrToken, code, scannedAt: new Date().toISOString() }];
      return (await call('carrier', '/scans/sync', { scans })).results[0];
    }

    it('every record reads as it did, with the old access tokens', async () => {
      const found = [];
      for (const { as, path, answer } of answers)
        found.push(...differences(answer, await call(as, path), `${as} ${path}`));
      const named = found.map((line) =>
        Object.entries(orders).reduce((text, [order, id]) => text.replaceAll(id, order), line),
      );
      expect(named.filter((line) => !INTENDED_CHANGES.some((change) => change.test(line)))).toEqual([]);
    });

    it('every notification still gives its amounts, dates and times', async () => {
      for (const { as, path, answer } of answers.filter(({ path }) => path.startsWith('/notifications'))) {
        const { items } = await call(as, path);
        for (const old of answer.items) {
          const { title, body } = items.find(({ id }) => id === old.id);
          expect(`${title} ${body}`).not.toMatch(/undefined|null|NaN|\[object/);
          expect(figuresOf(`${title} ${body}`), old.key).toEqual(expect.arrayContaining(figuresOf(old.body)));
        }
      }
    });

    it.each(['carrier', 'agency'])('the %s’s statement is the same', async (kind) => {
      const options = { org: facts.organizations[kind], from: '2026-12-01', to: '2026-12-31' };
      const statement = await transact(server.context, (tx) => writeStatement(tx, options));
      // A demo's bulk sale of 1,500 MRU had no counter record, and so no line. Its cash now counts like any other.
      const lines = statement.split('\n').filter((line) => !line.includes(facts.orders.soldInBulk1));
      const before = releaseFile(`statement-${kind}.csv`).trimEnd();
      // That release left one order's payments of the same instant in any order.
      expect(lines.sort()).toEqual(before.replace(',5507,', ',7007,').replace(',4507,', ',6007,').split('\n').sort());
    });

    it('photos open in both sizes', async () => {
      for (const { as, path } of facts.photos) {
        for (const size of ['small', 'large']) {
          const response = await send(`${server.url}${path}?size=${size}`, people[as]);
          expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('webp');
        }
      }
    });

    it('queued SMS go out, and none that had gone is sent again', async () => {
      await expect.poll(() => server.sentSms.length, { timeout: 30_000 }).toBe(facts.queuedSms.length);
      const sent = server.sentSms.map(({ to, text }) => ({ to, figures: figuresOf(text) }));
      for (const { to, text } of facts.queuedSms)
        expect(sent).toContainEqual({ to, figures: expect.arrayContaining(figuresOf(text)) });
    });

    it('a write that is sent again gives its first result, and does nothing twice', async () => {
      const effects = () =>
        Promise.all([
          call('traveller', '/notifications?limit=50'),
          call('traveller', '/threads'),
          call('traveller', '/payments?limit=50'),
          call('carrier', `/trips/${trips.boarding}/manifest`),
        ]);
      const before = await effects();
      for (const { as, path, body, key, answer } of facts.repeats)
        expect(await call(as, path, body, key), path).toMatchObject(answer);
      expect(await effects()).toEqual(before);
      expect(server.bankily.paymentRequests).toEqual([]);
    });

    it('sessions refresh, a code already sent signs in, and a deleted account stays out', async () => {
      for (const [as, { id, refreshToken }] of Object.entries(people).filter(([as]) => as !== 'deleted')) {
        const tokens = await call(null, '/auth/refresh', { refreshToken });
        expect(await answerOf(`${server.url}/me`, tokens), as).toMatchObject({ id });
      }
      expect((await call(null, '/auth/otp/verify', facts.signInCode)).user.phone).toContain(facts.signInCode.phone);
      expect(await statusOf('deleted', '/me')).toBe(401);
      expect(await statusOf(null, '/auth/refresh', { refreshToken: people.deleted.refreshToken })).toBe(401);
    });

    it('what was sold, held, rented or blocked cannot be taken', async () => {
      const [soldInBulk] = oldAnswer(`/support/orders/${orders.soldInBulk1}`).subject.seats;
      const seats = [...['3B', '2A', '7B', '8B'].map((seat) => [trips.later, seat]), [trips.soldInBulk, soldInBulk]];
      for (const [tripId, seat] of seats)
        expect(await statusOf('otherAgent', '/holds', { tripId, seats: [seat] }), seat).toBe(409);
      for (const day of ['2026-12-23', '2026-12-28', '2027-01-03']) {
        const period = { start: `${day}T08:00:00Z`, end: `${day}T20:00:00Z` };
        const request = { vehicleId: facts.vehicles.hilux, withDriver: false, ...period };
        expect(await statusOf('otherAgent', '/rentals', request), day).toBe(409);
      }
    });

    it('old QR codes and typed codes board those who have not boarded, and no one else', async () => {
      const ticket = (order) => oldAnswer(`/bookings/${orders[order]}`);
      const qr = (order) => ({ ...ticket(order), code: undefined });
      expect(await scan(qr('tonight'))).toMatchObject({ result: 'boarded', seats: ['3A', '3B'] });
      expect(await scan(qr('partlyBoarded'))).toMatchObject({ result: 'boarded', seats: ['2C'] });
      expect(await scan(qr('scannedTwice'))).toMatchObject({ result: 'already_boarded' });
      expect(await scan({ ...ticket('confirmedBySupport'), qrToken: undefined })).toMatchObject({ result: 'boarded' });
      const [{ code }] = oldAnswer(`/trips/${trips.tonight}/manifest`).cancelled;
      expect(await scan({ tripId: trips.tonight, code })).toMatchObject({ result: 'cancelled' });
    });

    it.each([
      ['traveller', 'liveHold'],
      ['renter', 'liveHoldOddFare'],
    ])('the %s pays a live hold at its old price', async (as, order) => {
      const path = `/bookings/${orders[order]}`;
      const { id, totalMRU, pointsUsed, passengers } = oldAnswer(path);
      const points = await pointsOf(as);
      const wallet = { wallet: 'bankily', walletPhone: '36123456', passcode: '7391' };
      await call(as, '/payments', { targetType: 'booking', targetId: id, expectedTotalMRU: totalMRU, ...wallet });
      expect(server.bankily.debits.at(-1).amountMRU).toBe(totalMRU);
      expect(await call(as, path)).toMatchObject({ status: 'confirmed', totalMRU, pointsUsed, passengers });
      expect(await pointsOf(as)).toBe(points + Math.floor(totalMRU / 100));
    });

    // Each row is what 0.1.0 itself gave for the same cancellation.
    it.each([
      ['family', 'traveller', 'bookings', ['1450'], 286],
      ['oddFare', 'traveller', 'bookings', ['1671'], -16],
      ['partlyRefunded', 'traveller', 'bookings', ['250', '703'], 88],
      ['oddFareWithPoints', 'renter', 'bookings', ['2454'], 82],
      ['rentalConfirmed', 'renter', 'rentals', ['7988'], -55],
    ])('cancelling the order “%s” gives back its money and points', async (order, as, kind, refunds, points) => {
      const before = await pointsOf(as);
      expect((await call(as, `/${kind}/${orders[order]}/cancel`, {})).status).toBe('cancelled');
      const payment = await call(as, `/payments/${payments[order]}`);
      expect(payment.refunds.map(({ amountMRU }) => amountMRU)).toEqual(refunds);
      expect((await pointsOf(as)) - before).toBe(points);
    });

    it('a claimed refund stays with its agent, who pays it out', async () => {
      const path = `/support/refunds/${facts.refunds.claimed}`;
      expect(await statusOf('otherAgent', `${path}/claim`, {})).toBe(409);
      await call('agent', `${path}/paid`, { reference: 'OUT-2001' });
      expect((await call('payer', `/payments/${payments.refundClaimed}`)).status).toBe('refunded');
    });

    it('the counter gives back cash that is due, and none that it gave before', async () => {
      const refunded = (totalMRU) => ({ status: 'refunded', totalMRU });
      expect(await call('carrier', `/counter-sales/${orders.counterRefundDue}/refund`, {})).toMatchObject(
        refunded('500'),
      );
      expect(await call('carrier', `/counter-sales/${orders.counterOddFare}/void`, {})).toMatchObject(refunded('2507'));
      const { refunds } = await call('carrier', `/counter-sales/${orders.counterRefunded}/refund`, {});
      expect(refunds).toMatchObject([{ paidAt: '2026-12-15T11:58:18.000Z' }]);
    });

    it('an old link to a wallet’s page still pays', async () => {
      const { actionUrl } = await call('payer', `/payments/${payments.onHostedPage}`);
      await (await openPaymentPage(server.url + new URL(actionUrl).pathname)).submit();
      expect((await call('payer', `/bookings/${orders.onHostedPage}`)).status).toBe('confirmed');
    });

    it('money from an abandoned page still buys its ticket', async () => {
      const debit = `status=OK&purchaseref=${payments.pageAbandoned}&paymentref=click-1&amount=50000&currency=929`;
      const path = `/wallets/click/notifications/${server.click.settings.CLICK_NOTIFICATION_SECRET}?${debit}`;
      expect(await statusOf(null, path)).toBe(200);
      expect((await call('payer', `/bookings/${orders.pageAbandoned}`)).status).toBe('confirmed');
    });

    it('a payment under way completes, and its ticket boards', async () => {
      // The bank took the money before the upgrade, and its answer was lost.
      const bank = server.context.wallets.find(({ offer }) => offer.id === 'bankily');
      const payer = { walletPhone: '+22236123452', passcode: '7391', language: 'ar' };
      await bank.charge({ paymentId: payments.underWay, amountMRU: '500', createdAt: facts.now, ...payer });
      vi.setSystemTime(Date.now() + 60_000);
      await doDueWork(server.context);
      const booking = await call('payer', `/bookings/${orders.underWay}`);
      expect(booking).toMatchObject({ status: 'confirmed', paymentId: payments.underWay });
      expect(await scan(booking)).toMatchObject({ result: 'boarded', seats: ['7B'] });
    });
  });
}
