import type { Rental } from '@intercity/core/contract/rental/rentals';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { screen } from '@testing-library/react-native';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import storage from '../release-1/traveller.json';
import { keptAnswers, upgradedPhone } from './old-phone';

const phone = upgradedPhone(storage);
const t = translator('fr');
const { money } = FORMATS.fr;
const bookings = keptAnswers<Booking>(storage, '/bookings/:id');
const tickets = bookings.filter(({ status }) => status === 'confirmed');

async function expectOnScreen(...texts: (string | null | undefined)[]) {
  for (const text of texts) if (text) expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
}

describe('a traveller’s phone from release 0.1.0, offline', () => {
  test('the payment that was under way reopens, and says not to pay again', async () => {
    phone.open('/');
    await expectOnScreen(t('checkout.money.cannotConfirm'));
  });

  test.each(tickets)('the ticket for $seats opens with its QR, its code and its passengers', async (ticket) => {
    phone.open(`/traveller/ticket/${ticket.id}`);
    expect(await screen.findByLabelText(t('ticket.qr'))).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByProps({ value: ticket.qrToken })).not.toHaveLength(0);
    await expectOnScreen(
      groupTicketCode(String(ticket.code)),
      ticket.pickupPoint?.note,
      ...ticket.passengers.flatMap(({ seat, name }) => [seat, name]),
    );
  });

  test.each(bookings.filter((each) => !tickets.includes(each)))('a booking that is $status opens', async (booking) => {
    phone.open(`/traveller/ticket/${booking.id}`);
    await expectOnScreen(booking.trip.carrier.name, ...booking.seats);
  });

  test.each(keptAnswers<Payment>(storage, '/payments/:id'))('the receipt for $amountMRU MRU opens', async (payment) => {
    phone.open(`/traveller/receipt/${payment.id}`);
    await expectOnScreen(
      payment.providerRef,
      ...[payment, ...payment.refunds].map(({ amountMRU }) => money(amountMRU)),
    );
  });

  test.each(keptAnswers<Rental>(storage, '/rentals/:id'))('the rental opens', async ({ id, totalMRU }) => {
    phone.open(`/traveller/rentals/${id}`);
    await expectOnScreen('Toyota Prado', 'Location Témoin', money(totalMRU));
  });

  const journeyId = tickets.find(({ pickupPoint }) => pickupPoint)?.id;
  const threadId = keptAnswers<{ id: string }>(storage, '/threads/:id')[0]?.id;
  test.each([
    ['the last search', '/traveller', FORMATS.fr.day('2026-12-20')],
    ['the profile', '/traveller/profile', 'Voyageuse Témoin'],
    ['the list of bookings', '/traveller/bookings', 'Nouadhibou'],
    ['the list of payments', '/traveller/payments', money(1671)],
    ['the journey', `/traveller/journeys/${journeyId}`, 'Toyota Prado'],
    ['the list of notifications', '/notifications', 'Atar à 700 MRU.'],
    ['the thread', `/traveller/threads/${threadId}`, 'Le remboursement est parti.'],
  ])('%s opens', async (_name, url, text) => {
    phone.open(url);
    await expectOnScreen(text);
  });
});
