import { updateMe } from '@intercity/core/contract/identity/accounts';
import { listSessions, revokeSession } from '@intercity/core/contract/identity/sessions';
import { completeDeletion, requestDeletion } from '@intercity/core/contract/support/deletion';
import { cancelBooking, priceBooking } from '@intercity/core/contract/transport/bookings';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import type { Page } from '@playwright/test';
import { bookSeats, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { expect, test, type Account, type Demo } from './support/fixtures';

const PERSON = { name: 'Effacée Fictive', idNumber: '7788990011', wallet: '36554433', home: 'Porte bleue' };
const PIN = { lat: 18.0861, lng: -15.9753 };

async function travellerWithHistory(demo: Demo): Promise<Account> {
  const account = await demo.account();
  const { api } = account;
  const user = await api.call(updateMe, { body: { name: PERSON.name } });
  const trip = await publishTrip((await demo.account('20000001')).api, { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE] });
  const booking = await bookSeats(api, trip.id, ['3A']);
  const passengers = [{ seat: '3A', name: PERSON.name, idNumber: PERSON.idNumber }];
  await api.call(priceBooking, {
    body: { bookingId: booking.id, passengers, pickupPoint: { ...PIN, note: PERSON.home } },
  });
  await payOrder(api, booking, PERSON.wallet);
  await demo.advance(1);
  await api.call(cancelBooking, { params: { id: booking.id }, body: {} });
  await demo.advance(1);
  return { ...account, user };
}

const ENDINGS = {
  async account_deleted(demo: Demo, { api }: Account): Promise<void> {
    const { id } = await api.call(requestDeletion);
    await (await demo.account('40000001')).api.call(completeDeletion, { params: { id } });
  },
  async signed_out(demo: Demo, { user }: Account): Promise<void> {
    const { api } = await demo.account(user.phone);
    const { items } = await api.call(listSessions, { query: {} });
    for (const { id, current } of items) if (!current) await api.call(revokeSession, { params: { id } });
  },
};

async function foundInStorage(page: Page, traces: string[]): Promise<string[]> {
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  return traces.filter((trace) => stored.includes(trace));
}

for (const ending of ['account_deleted', 'signed_out'] as const) {
  test(`${ending}: the phone erases all that it kept, says so, and starts its next user at Home`, async ({
    demo,
    open,
  }) => {
    const account = await travellerWithHistory(demo);
    const traces = [...Object.values(PERSON), String(PIN.lat), account.user.phone.slice(4), account.user.id];
    const { page, t, format } = await open({ as: account, path: '/traveller/profile' });
    await expect.poll(() => foundInStorage(page, traces)).toEqual(traces);

    await ENDINGS[ending](demo, account);
    await page.reload();
    await expect(page.getByText(t(`onboarding.ended.${ending}`))).toBeVisible();
    await expect.poll(() => foundInStorage(page, [...traces, account.tokens.refreshToken])).toEqual([]);

    await page.getByRole('button', { name: format.phone('+22246000301') }).click();
    await expect(page).toHaveURL('/app/traveller');
    expect(await foundInStorage(page, traces)).toEqual([]);
  });
}
