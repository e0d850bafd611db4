import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { translator } from '@/locales/translator';
import storage from '../release-1/conductor.json';
import { keptAnswers, upgradedPhone } from './old-phone';

const phone = upgradedPhone(storage);
const t = translator('en');
// Of its three passengers, the phone boarded 3A and 5A without a network. 3B, of 3A's party, was absent.
const manifest = keptAnswers<Manifest>(storage, '/trips/:id/manifest').find(({ trip }) => trip.status === 'scheduled');

async function typeCodeOf(seat: string) {
  phone.open(`/carrier/trips/${manifest?.trip.id}/scan`);
  const code = manifest?.passengers.find((passenger) => passenger.seat === seat)?.code;
  fireEvent.changeText(await screen.findByLabelText(t('boarding.scan.code')), code);
  fireEvent.press(screen.getByRole('button', { name: t('boarding.scan.check') }));
}

describe('a conductor’s phone from release 0.1.0, offline', () => {
  test('the manifest counts the unsent scans, and the app sends them and its positions as they were', async () => {
    phone.open(`/carrier/trips/${manifest?.trip.id}/manifest`);
    expect(await screen.findByText(t('boarding.manifest.tally', { boarded: 2, total: 3 }))).toBeOnTheScreen();
    expect(screen.getByText(t('boarding.scan.toSync', { count: 2 }))).toBeOnTheScreen();

    phone.reconnect();
    const scans = [
      {
        id: 'e13dbfd0-5e2b-4000-afd8-776cd89856ed',
        qrToken: expect.stringMatching(/^IC1\./),
        seats: ['3A'],
        revision: 1,
      },
      { id: '52442004-cdc8-4877-a9ed-698886210982', code: 'DEYA99PE', scannedAt: '2026-12-15T11:58:39.614Z' },
    ];
    await waitFor(() => expect(phone.triedToSend('/scans/sync')[0]).toMatchObject({ scans }));
    const positions = [{ lat: 18.618 }, { lat: 18.624 }, { lat: 18.63, recordedAt: '2026-12-15T11:58:39.615Z' }];
    await waitFor(() => expect(phone.triedToSend('/positions')[0]).toMatchObject({ positions }));
  });

  test('a ticket that boarded before the upgrade does not board again', async () => {
    await typeCodeOf('5A');
    expect(await screen.findByText(t('boarding.scan.results.already_boarded'))).toBeOnTheScreen();
  });

  test('the rest of a party still boards', async () => {
    await typeCodeOf('3B');
    expect(await screen.findByText(t('boarding.manifest.tally', { boarded: 3, total: 3 }))).toBeOnTheScreen();
  });
});
