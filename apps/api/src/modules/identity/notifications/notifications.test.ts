import { updateMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import {
  listNotifications,
  markNotificationsRead,
  sendPromotion,
} from '@intercity/core/contract/identity/notifications';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi, type TestUser } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const inbox = (user: TestUser) => user.call(listNotifications, { query: {} });

it('words each notification in the reader’s present language, and counts the unread until their reader marks them', async () => {
  const [reader, other] = [await api.traveller(), await api.traveller()];
  const trip = await publishTrip(carrier);
  await buyTicket(reader, trip.id, ['2A']);
  const ticket = await buyTicket(reader, trip.id, ['2B']);
  const { items } = await inbox(reader);
  expect(items[0]).toMatchObject({ title: 'Votre billet est prêt', link: { screen: 'booking', id: ticket.id } });
  await reader.call(updateMe, { body: { language: 'ar' } });
  expect((await inbox(reader)).items[0]?.title).toBe('تذكرتك جاهزة');

  const body = { ids: [String(items[0]?.id)] };
  await other.call(markNotificationsRead, { body });
  await other.call(markNotificationsRead, { body: {} });
  expect((await inbox(reader)).unreadCount).toBe(2);
  expect(await reader.call(markNotificationsRead, { body })).toEqual({ unreadCount: 1 });
  expect(await reader.call(markNotificationsRead, { body: {} })).toEqual({ unreadCount: 0 });
});

it('silences a kind that is turned off, except for a cancelled trip', async () => {
  const traveller = await api.traveller();
  await traveller.call(updateMe, { body: { notifPrefs: { trip: false } } });
  const trip = await publishTrip(carrier);
  await buyTicket(traveller, trip.id, ['2A']);
  expect(await inbox(traveller)).toMatchObject({ unreadCount: 0, items: [{ key: 'booking_confirmed' }] });

  await carrier.call(cancelTrip, { params: { id: trip.id } });
  const unread = (await inbox(traveller)).items.filter(({ readAt }) => readAt === null);
  expect(unread.map(({ kind }) => kind).sort()).toEqual(['support', 'trip']);
});

it('sends a promotion once, and only to those who chose them', async () => {
  const [keen, usual, agent] = [await api.traveller(), await api.traveller(), await api.agent()];
  await keen.call(updateMe, { body: { language: 'en', notifPrefs: { promo: true } } });
  const body = {
    fr: { title: 'Offre', body: 'Atar' },
    ar: { title: 'عرض', body: 'أطار' },
    en: { title: 'Offer', body: 'Atar' },
  };
  const request = { body, headers: { 'idempotency-key': 'once' } };
  const [sent, repeated] = await Promise.all([agent.call(sendPromotion, request), agent.call(sendPromotion, request)]);
  expect([sent.recipients, repeated.id]).toEqual([1, sent.id]);
  expect((await inbox(keen)).items).toMatchObject([{ kind: 'promo', title: 'Offer', link: null }]);
  expect((await inbox(usual)).items).toEqual([]);
});

it('lists one reminder two hours before departure, and none for a cancelled booking', async () => {
  const [going, staying] = [await api.traveller(), await api.traveller()];
  const trip = await publishTrip(carrier, { inMinutes: 180 });
  await buyTicket(going, trip.id, ['2A']);
  await staying.call(cancelBooking, { params: { id: (await buyTicket(staying, trip.id, ['2B'])).id }, body: {} });
  const reminders = async (user: TestUser) =>
    (await inbox(user)).items.filter(({ key }) => key === 'departure_reminder').length;
  await api.advance(59);
  expect(await reminders(going)).toBe(0);
  await api.advance(2);
  await api.advance(2);
  expect([await reminders(going), await reminders(staying)]).toEqual([1, 0]);
});
