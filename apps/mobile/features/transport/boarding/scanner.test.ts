import { getManifest } from '@intercity/core/contract/transport/boarding';
import { sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { plusMinutes } from '@intercity/core/rules/time';
import { passengersWith } from '@intercity/core/rules/transport/offline-boarding';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { signIn } from '@/lib/account/lifecycle';
import { queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { signInOverHttp } from '@/testing/app';
import { ticketHtml } from '../counter/printed-ticket';
import { checkTicket } from './check-ticket';
import { checkpointText } from './checkpoint-list';
import { changeScanParty, recordsOn, refusedSeats, sendScans, useScanQueue } from './scan-queue';
import { useTicketCheck } from './use-ticket-check';

afterAll(() => queryClient.clear());

async function familyFromAleg() {
  await signIn(await signInOverHttp('20000001'));
  const { id } = await api(createTrip, {
    body: {
      ...{ originCity: 'nouakchott', destCity: 'kiffa', durationMin: 540, fareMRU: 900, layout: { rows: 4, cols: 2 } },
      departAt: plusMinutes(serverNow(), 300_000),
      stops: [{ city: 'aleg', afterMin: 230, fareMRU: 400 }],
    },
  });
  const params = { id };
  await api(sellAtCounter, { params, body: { seats: ['3A'], name: 'Client fictif', dest: 'aleg' } });
  const passengers = [{ seat: '3A', infantName: 'Bébé' }];
  const sale = await api(sellAtCounter, {
    params,
    body: { seats: ['3A', '3B'], name: '<b>Mère', origin: 'aleg', passengers },
  });
  return { params, sale, qr: { qrToken: sale.qrToken }, manifest: await api(getManifest, { params }) };
}

test('someone unticked stays expected while the QR stays in view, until the conductor boards them', async () => {
  const { params, qr, manifest } = await familyFromAleg();
  const { result } = renderHook(() => useTicketCheck(manifest));
  await act(() => Promise.resolve(result.current.present(qr)));
  await sendScans();
  const withBoth = await api(getManifest, { params });
  changeScanParty(String(useScanQueue.getState().scans.at(-1)?.id), [{ number: 1, seat: '3A' }]);
  act(() => result.current.next());
  for (let frame = 0; frame < 30; frame++) await act(() => Promise.resolve(result.current.present(qr)));
  await sendScans();
  expect([withBoth.boardedCount, (await api(getManifest, { params })).boardedCount]).toEqual([2, 1]);
  expect(passengersWith(withBoth, recordsOn(withBoth)).at(-1)).toMatchObject({ seat: '3B', boardedAt: null });

  act(() => result.current.presentAgain?.());
  await waitFor(() => expect(result.current.check).toMatchObject({ result: 'boarded', seats: ['3B'] }));
  await sendScans();
});

test('a phone that let on a passenger who had been cancelled since its download learns which one', async () => {
  const { sale, qr, manifest } = await familyFromAleg();
  await api(voidCounterSale, { params: { id: sale.id }, body: { seats: ['3B'] } });
  const { scanId, seats } = await checkTicket(manifest, qr);
  await sendScans();
  const refused = useScanQueue.getState().scans.flatMap((scan) => (scan.id === scanId ? refusedSeats(scan) : []));
  expect([seats, refused]).toEqual([['3A', '3B'], ['3B']]);
});

test('a stop’s checkpoint list has those aboard from there, with their infant, and a name stays text on a ticket', async () => {
  const { sale, manifest } = await familyFromAleg();
  expect(
    checkpointText({ ...manifest, town: 'aleg' }, 'en')
      .split('\n')
      .slice(2),
  ).toEqual([
    'On board from Aleg',
    '2 passengers, 1 infant',
    '',
    '3A · <b>Mère · Aleg · Kiffa',
    '3A · Bébé · Infant on a lap · Aleg · Kiffa',
    '3B · Booked by <b>Mère · Aleg · Kiffa',
    '',
    'Aleg · Get on: 3A, 3B · Get off: 3A · Aboard: 2 passengers, 1 infant',
  ]);
  expect(ticketHtml(sale, manifest.trip, 'en')).toContain('<td>&#60;b&#62;Mère · With the infant Bébé</td>');
});
