import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { getMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, getBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { startPayment } from '@intercity/core/contract/sales/payments';
import { getHealth, getLiveness, listDemoAccounts } from '@intercity/core/contract/system';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startBankilySimulator } from '../../testing/bankily-simulator';
import { clientOf } from '../../testing/client';
import { findPostgresBinaries, startCluster } from '../../testing/cluster';
import { buildCommand } from '../../testing/command';
import { hasKannel, startKannel } from '../../testing/kannel';
import { newKeys, signInBySms, THROUGH_PROXY } from '../../testing/production';
import { bookSeats, publishTrip } from '../../testing/purchases';

const binaries = findPostgresBinaries();
const intercity = buildCommand();

// One installation, taken through docs/operations.md from top to bottom.
describe.skipIf(!binaries || !hasKannel)('an operator who follows the manual', () => {
  let cluster, kannel, bank, settings, server, clerk, traveller, trip, ticket;

  const postgres = (program, ...words) => execFileSync(join(binaries!, program), words, { encoding: 'utf8' });
  const attempt = (...words) => intercity.run(settings, ...words);
  async function succeed(...words) {
    const { exitCode, output } = await attempt(...words);
    expect(exitCode, output).toBe(0);
    return output;
  }
  async function buy(seat) {
    const { id } = await bookSeats(traveller, trip.id, [seat]);
    await traveller.call(startPayment, {
      body: { targetType: 'booking', targetId: id, wallet: 'bankily', walletPhone: '37654321', passcode: '4821' },
    });
    return vi.waitUntil(async () => {
      const booking = await traveller.call(getBooking, { params: { id } });
      return booking.status === 'confirmed' && booking;
    }, 20_000);
  }
  function createDatabase(name) {
    postgres('psql', `${cluster.url}postgres`, '-c', `CREATE DATABASE ${name} OWNER intercity`);
    return cluster.url.replace('//postgres@', '//intercity@') + name;
  }

  beforeAll(async () => {
    [cluster, kannel, bank] = await Promise.all([startCluster(binaries!), startKannel(), startBankilySimulator()]);
    postgres('psql', `${cluster.url}postgres`, '-c', 'CREATE ROLE intercity LOGIN');
    settings = {
      DATABASE_URL: createDatabase('intercity'),
      DATA_DIR: intercity.newFolder(),
      LOG_LEVEL: 'debug',
      ALLOWED_ORIGINS: 'https://desk.example.org/',
      ...newKeys(),
      ...kannel.settings,
      ...bank.settings,
    };
  });
  afterAll(() => Promise.all([cluster.stop(), kannel.stop(), bank.stop()]));

  it('is told of every missing or wrong setting at once', async () => {
    const { exitCode, output } = await intercity.run({ RATE_LIMITS: 'off', DATA_KEY: 'short' }, 'serve');
    expect(exitCode).toBe(1);
    expect(
      output
        .match(/^ {2}\w+/gm)
        ?.map((name) => name.trim())
        .sort(),
    ).toEqual(
      ['DATABASE_URL', 'DATA_DIR', 'RATE_LIMITS', 'KANNEL_URL', 'KANNEL_USERNAME', 'KANNEL_PASSWORD']
        .concat(Object.keys({ ...newKeys(), ...bank.settings }))
        .sort(),
    );
  });

  it('goes from an empty PostgreSQL to a ticket paid through Bankily, with the code sent through Kannel', async () => {
    expect((await attempt('serve')).output).toContain('Run `intercity migrate` first');
    expect(await succeed('migrate')).toContain('Applied 0001_accounts');
    const details = ['--name', 'Étoile du Nord', '--city', 'Nouakchott', '--phone', '45 25 00 01'];
    await succeed('org', 'add', '--kind', 'carrier', ...details, '--office', 'نواكشوط: Carrefour Madrid');
    await succeed('staff', 'add', '--phone', '36 00 00 01', '--org', 'etoile du nord');
    server = await intercity.start(settings, 'serve');

    clerk = await signInBySms(server.url, kannel, '36000001');
    traveller = await signInBySms(server.url, kannel, '46000002');
    trip = await publishTrip(clerk);
    ticket = await buy('3A');
    expect(ticket.qrToken).toMatch(/^IC\d\./);
    expect(ticket.trip.carrier).toMatchObject({ name: 'Étoile du Nord', phone: '+22245250001' });
    expect(bank.debits).toMatchObject([{ amountMRU: '500' }]);
  });

  it('serves nothing of the demo, nothing over plain HTTP, and no unlisted origin', async () => {
    const anonymous = clientOf(server.url, undefined, THROUGH_PROXY);
    expect((await anonymous.attempt(listDemoAccounts)).status).toBe(404);
    expect((await anonymous.attempt(verifyCode, { body: { phone: '40000001', code: '123456' } })).code).toBe(
      'wrong_code',
    );
    expect((await clientOf(server.url, traveller.accessToken).attempt(getMe)).code).toBe('https_required');
    expect((await clientOf(server.url).call(getHealth)).mode).toBe('production');

    const from = async (origin) => (await traveller.attempt(getMe, { headers: { origin } })).headers;
    expect(Object.fromEntries(await from('https://desk.example.org'))).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'access-control-allow-origin': 'https://desk.example.org',
      'access-control-expose-headers': 'ETag,Retry-After,x-server-time,X-Request-Id',
    });
    expect((await from('https://other.example.org')).has('access-control-allow-origin')).toBe(false);
  });

  it('gets a statement with wallet money and counter cash apart, and no formula', async () => {
    await traveller.call(cancelBooking, { params: { id: (await buy('3B')).id }, body: {} });
    await clerk.call(sellAtCounter, { params: { id: trip.id }, body: { seats: ['4A', '4B'], name: 'Guichet' } });
    postgres('psql', settings.DATABASE_URL, '-c', `UPDATE refunds SET reference = '=1+1;=2+2'`);
    const today = dayOf(ticket.createdAt);
    const statement = async (from, to) =>
      (await succeed('statement', '--org', 'Étoile du Nord', '--from', from, '--to', to)).split('\n');

    const lines = await statement(today, plusDays(today, 1));
    expect(lines.map((line) => line.split(',')[1]).join(' ')).toBe(
      'entry wallet_takings wallet_takings wallet_refunds cash_takings total net',
    );
    expect(lines[3]).toContain(`"'=1+1,=2+2",owed`);
    // The second ticket cost 498 MRU, with the points that the first one earned.
    expect(lines.slice(-2)).toEqual([',total,,,,,,998,498,1000,0', ',net,,,,,,500,,1000,']);
    expect((await statement(plusDays(today, -9), plusDays(today, -1))).at(-1)).toBe(',net,,,,,,0,,0,');
  });

  it('edits an organisation, removes a clerk at once, and is told of mistakes', async () => {
    const [edited, ...mistakes] = await Promise.all([
      succeed('org', 'edit', 'Étoile du Nord', '--phone', '٤٥٢٥٠٠٠٩'),
      attempt('org', 'add', '--kind', 'carrier', '--city', 'Atlantis', '--phone', '12'),
      attempt('staff', 'add', '--phone', '36000001', '--support'),
    ]);
    expect(edited).toContain('+22245250009\tnouakchott: Carrefour Madrid');
    expect(mistakes).toEqual([
      { exitCode: 1, output: '--name: is missing\n--city: names no known town\n--phone: is not a valid phone number' },
      { exitCode: 1, output: expect.stringContaining('already works for Étoile du Nord') },
    ]);
    await succeed('staff', 'remove', '--phone', '36000001');
    await expect(publishTrip(clerk)).rejects.toThrow('forbidden');
  });

  it('sees 503 while the database is down, and service again once it is back', async () => {
    await cluster.whileDown(async () => {
      const replies = await Promise.all([
        traveller.attempt(getHealth),
        traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['5A'] } }),
        traveller.attempt(getLiveness),
      ]);
      expect(replies.map(({ status, code }) => code ?? status)).toEqual(['unavailable', 'unavailable', 200]);
    });
    expect(await traveller.call(getBooking, { params: { id: ticket.id } })).toMatchObject({ status: 'confirmed' });
  });

  it('gets 503 from a frozen database while it is still frozen, and few warnings', async () => {
    const before = server.output().length;
    await cluster.whileFrozen(async () => {
      const hold = { body: { tripId: trip.id, seats: ['5A'] }, headers: { 'idempotency-key': 'frozen' } };
      const asking = Array.from({ length: 100 }, (_, index) => traveller.attempt(index % 2 ? getHealth : getMe));
      const replies = await Promise.all([...asking, traveller.attempt(holdSeats, hold)]);
      expect(new Set(replies.map(({ code }) => code))).toEqual(new Set(['unavailable']));
      expect((await traveller.attempt(getLiveness)).status).toBe(200);
    });
    expect(await traveller.call(getBooking, { params: { id: ticket.id } })).toMatchObject({ status: 'confirmed' });
    const warnings = server
      .output()
      .slice(before)
      .match(/"level":"(warn|error)".*/g);
    expect(warnings[0]).toContain('it does not answer');
    expect(warnings.length).toBeLessThan(5);
  });

  it('stops gracefully, finishing the payment under way, and has logged no secret', async () => {
    bank.conduct.payment = () => ({ delayMs: 500 });
    const { id } = await bookSeats(traveller, trip.id, ['6A']);
    const paying = traveller.call(startPayment, {
      body: { targetType: 'booking', targetId: id, wallet: 'bankily', walletPhone: '37654321', passcode: '4821' },
    });
    await vi.waitUntil(() => bank.debits.length === 3, 20_000);
    expect(await server.stop('SIGTERM')).toBe(0);
    await paying;
    expect(postgres('psql', settings.DATABASE_URL, '-Atc', `SELECT status FROM orders WHERE id = '${id}'`)).toBe(
      'confirmed\n',
    );
    expect(server.output()).toContain('The database is unavailable');
    for (const secret of ['37654321', '46000002', traveller.accessToken, traveller.code])
      expect(server.output()).not.toContain(secret);
  });
});
