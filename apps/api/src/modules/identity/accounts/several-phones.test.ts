import { getMe, refreshSession, updateMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { listSessions, revokeSession } from '@intercity/core/contract/identity/sessions';
import { requestDeletion } from '@intercity/core/contract/support/deletion';
import { moveAccount } from '@intercity/core/contract/support/new-number';
import { getBooking } from '@intercity/core/contract/transport/bookings';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { clientOf } from '../../../../testing/client';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const [carrier, agent] = [await api.staff('carrier'), await api.agent()];

async function signIn(phone: string, device?: string) {
  const { accessToken, refreshToken, user } = await api.anonymous.call(verifyCode, {
    body: { phone, code: '123456', device },
  });
  return {
    ...clientOf(api.url, accessToken),
    user,
    refresh: () => api.anonymous.attempt(refreshSession, { body: { refreshToken } }),
  };
}

async function expectEnded(phone: Awaited<ReturnType<typeof signIn>>, reason: string) {
  expect((await phone.attempt(getMe)).code).toBe('unauthenticated');
  expect(await phone.refresh()).toMatchObject({ code: 'session_ended', details: { reason } });
}

it('an alert turned off on one phone stays off when another phone changes a different one', async () => {
  const [first, second] = [await signIn('36100001'), await signIn('36100001')];
  await second.call(updateMe, { body: { notifPrefs: { promo: true, trip: false } } });
  await first.call(updateMe, { body: { notifPrefs: { promo: false } } });
  const { notifPrefs } = await second.call(updateMe, { body: { notifPrefs: { trip: true } } });
  expect(notifPrefs).toMatchObject({ promo: false, trip: true });
});

it('each phone lists notifications in its own language, whatever the account’s', async () => {
  const phone = await signIn('36100002');
  await phone.call(updateMe, { body: { language: 'fr' } });
  await buyTicket(phone, (await publishTrip(carrier)).id, ['3A']);
  const titleIn = async (lang?: string) => (await phone.call(listNotifications, { query: { lang } })).items[0]?.title;
  expect(await titleIn('ar')).toMatch(/^\p{Script=Arabic}/u);
  expect(await titleIn('en')).toMatch(/ticket/i);
  expect(await titleIn()).toMatch(/billet/i);
});

it('a lost phone is signed out from another, and learns why', async () => {
  const [lost, kept] = [await signIn('36100003', 'Tecno Spark'), await signIn('36100003')];
  const { items } = await kept.call(listSessions, { query: {} });
  expect(items).toMatchObject([{ current: true }, { current: false, device: 'Tecno Spark' }]);
  await kept.call(revokeSession, { params: items[1] });
  await expectEnded(lost, 'signed_out');
  expect((await kept.call(listSessions, { query: {} })).items).toMatchObject([{ current: true }]);
});

it('support moves an account and its tickets to a new number, which signs its phones out', async () => {
  const lost = await signIn('36100004');
  const ticket = await buyTicket(lost, (await publishTrip(carrier)).id, ['3A']);
  await signIn('36100005');
  await agent.call(moveAccount, { body: { phone: '36 10 00 04', newPhone: '٣٦١٠٠٠٠٥' } });

  await expectEnded(lost, 'signed_out');
  expect((await (await signIn('36100005')).call(getBooking, { params: ticket })).qrToken).toBe(ticket.qrToken);
  expect((await (await signIn('36100004')).attempt(getBooking, { params: ticket })).code).toBe('not_found');
});

it('an account is never moved over one that has bought something, and an agent’s is not moved at all', async () => {
  const [mover, buyer] = [await api.traveller(), await api.traveller()];
  await buyTicket(buyer, (await publishTrip(carrier)).id, ['3A']);
  const move = async (phone: string, newPhone: string) =>
    (await agent.attempt(moveAccount, { body: { phone, newPhone } })).code;
  expect(await move(mover.phone, buyer.phone)).toBe('number_in_use');
  expect(await move(agent.phone, '36100006')).toBe('forbidden');
  expect(await move('36100007', '36100006')).toBe('no_such_account');
});

it('the phone of a deleted account learns that it was deleted', async () => {
  const phone = await signIn('36100008');
  await phone.call(requestDeletion);
  await api.advance(31 * MINUTES_PER_DAY);
  await expectEnded(phone, 'account_deleted');
});
