import { getBooking } from '@intercity/core/contract/transport/bookings';
import { getPayment } from '@intercity/core/contract/sales/payments';
import { declineRental } from '@intercity/core/contract/rental/rentals';
import { getTrip } from '@intercity/core/contract/transport/trips';
import type { Page } from '@playwright/test';
import { bookSeats, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { askForVehicle } from '../apps/api/testing/rentals';
import { board, samplePhoto } from '../apps/api/testing/support';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { expect, test } from './support/fixtures';

const AGENT = '40000001';

function press(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

/** Opens a decision's sheet, fills it in, and confirms it. */
async function decide(page: Page, name: string, fields: Record<string, string>) {
  await page.getByRole('button', { name, exact: true }).first().click();
  const sheet = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await sheet.getByLabel(label, { exact: true }).fill(value);
  await sheet.getByRole('button', { name, exact: true }).click();
  await expect(sheet).toBeHidden();
}

test('a traveller reviews a trip and complains with a photo; an agent looks it up, refunds part and replies', async ({
  demo,
  open,
}) => {
  const [carrier, account] = [await demo.account('20000001'), await demo.account()];
  const trip = await publishTrip(carrier.api, { originCity: 'boutilimit', destCity: 'guerou' });
  const payment = await payOrder(account.api, await bookSeats(account.api, trip.id, ['3A']));
  await demo.advance(1);
  const ticket = await account.api.call(getBooking, { params: { id: payment.targetId } });
  await board(carrier.api, ticket);

  const { page, t } = await open({ as: account, language: 'ar', path: `/traveller/review/${ticket.id}` });
  await press(page, t('support.review.publish'));
  await expect(page.getByText(t('support.review.chooseStars'))).toBeVisible();
  await page.getByRole('radio', { name: t('common.outOfFive', { score: 2 }) }).click();
  await page.getByLabel(t('support.review.text')).fill('المكيف معطل');
  await press(page, t('support.review.publish'));
  await expect(page.getByText(t('support.review.thanks'))).toBeVisible();
  const { carrier: rated } = await account.api.call(getTrip, { params: { id: trip.id } });
  expect(rated.ratingCount).toBe(trip.carrier.ratingCount + 1);

  await page.goto('/app/notifications');
  await press(page, 'تذكرتك جاهزة');
  await expect(page).toHaveURL(new RegExp(`/ticket/${ticket.id}`));
  await press(page, t('support.hours'));
  await page.getByLabel(t('support.thread.message')).fill('كانت الحافلة حارة جدًا');
  // The text outlives going back.
  await press(page, t('common.back'));
  await press(page, t('support.hours'));
  await press(page, t('support.thread.photo'));
  const chooser = page.waitForEvent('filechooser');
  await press(page, t('fleet.photos.choose'));
  await (
    await chooser
  ).setFiles({ name: 'coach.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await samplePhoto()) });
  const attached = page.getByRole('img', { name: t('support.thread.photo') });
  await expect(attached).toBeVisible();
  // Both outlive a restart.
  await page.reload();
  await expect(attached).toHaveJSProperty('naturalWidth', 400);
  await press(page, t('support.thread.send'));
  await expect(page.getByText(t('support.thread.waiting'))).toBeVisible();

  const { page: desk, t: fr } = await open({ as: AGENT });
  await press(desk, fr('support.lookup.title'));
  await desk.getByRole('textbox').fill(String(ticket.code).toLowerCase());
  await desk.getByRole('textbox').press('Enter');
  await press(desk, 'Boutilimit');
  await decide(desk, fr('support.money.refund'), {
    [fr('support.money.amount')]: '150',
    [fr('support.money.reason')]: 'Climatisation en panne',
  });
  await expect(desk.getByText('Climatisation en panne')).toBeVisible();
  expect((await account.api.call(getPayment, { params: { id: payment.id } })).refunds).toMatchObject([
    { amountMRU: '150' },
  ]);

  await press(desk, 'كانت الحافلة حارة');
  await expect(desk.getByRole('img', { name: fr('support.thread.photo') })).toHaveJSProperty('naturalWidth', 400);
  await press(desk, fr('support.thread.photo'));
  await expect(desk.getByRole('dialog').getByRole('img', { name: fr('support.thread.photo') })).toBeVisible();
  await desk.keyboard.press('Escape');
  await expect(desk.getByRole('dialog')).toBeHidden();
  await desk.getByLabel(fr('support.queue.reply')).fill('أعدنا إليك 150 أوقية');
  await press(desk, fr('support.thread.send'));
  await expect(desk.getByRole('log')).toContainText('أعدنا إليك');
  await press(desk, fr('support.queue.closeThread'));
  await expect(desk.getByRole('button', { name: fr('support.queue.closeThread') })).toBeHidden();

  await page.goto('/app/traveller/help');
  await press(page, 'كانت الحافلة حارة');
  await expect(page.getByText(t('support.thread.reopens'))).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: t('common.tabs.home') }).click();
  // The reply and the closing were read in their thread, which leaves the refund.
  await press(page, t('profile.inbox.bell', { unread: 1 }));
  await expect(page.getByText(t('profile.inbox.unread'), { exact: true })).toHaveCount(1);
  await press(page, t('profile.inbox.readAll'));
  await expect(page.getByText(t('profile.inbox.unread'), { exact: true })).toHaveCount(0);
});

test('an agent cancels one passenger, and a refund of all the rest cancels the ticket too', async ({ demo, open }) => {
  const [carrier, { api, user }] = [await demo.account('20000001'), await demo.account()];
  const trip = await publishTrip(carrier.api, { originCity: 'boutilimit', destCity: 'guerou' });
  const params = await bookSeats(api, trip.id, ['3A', '3B']);
  await payOrder(api, params);
  await demo.advance(1);

  const { page, t } = await open({ as: AGENT, path: '/support/lookup' });
  await page.getByRole('textbox').fill(user.phone);
  await page.getByRole('textbox').press('Enter');
  await press(page, 'Boutilimit');
  await press(page, t('support.order.close'));
  await page.getByRole('checkbox', { name: '3A' }).click();
  await page.getByLabel(t('support.money.reason')).fill('Malade');
  await press(page, t('support.order.closeSome'));
  await expect(page.getByText('Malade')).toBeVisible();
  expect(await api.call(getBooking, { params })).toMatchObject({ seats: ['3A'], refundedMRU: '500' });

  await decide(page, t('support.money.refund'), { [t('support.money.reason')]: 'Le reste' });
  expect(await api.call(getBooking, { params })).toMatchObject({ status: 'cancelled', refundedMRU: '1000' });
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Boutilimit' })).toContainText(/annulé/i);
});

test('an agent confirms an unsettled payment and pays out refunds, which their payer then sees', async ({ open }) => {
  const { page, t } = await open({ as: AGENT });
  await press(page, t('support.queue.payments'));
  await decide(page, t('support.money.confirm'), { [t('support.money.reference')]: 'MS-204817' });
  await expect(page.getByText(t('support.queue.empty'))).toBeVisible();
  await press(page, t('common.back'));
  await press(page, t('support.queue.refunds'));
  await press(page, t('support.money.payOut'));
  await decide(page, t('support.money.markPaid'), { [t('support.money.reference')]: 'BK-771' });
  await expect(page.getByText(t('support.queue.empty'))).toBeVisible();

  const payer = await open({ as: '46009001', path: '/notifications' });
  await press(payer.page, 'Remboursement versé');
  await expect(payer.page.getByText('BK-771')).toBeVisible();
});

test('a traveller edits the profile, gets a promotion and asks for deletion, which an agent completes', async ({
  open,
}) => {
  const { page, t } = await open({ path: '/traveller/profile' });
  await press(page, t('profile.editName'));
  await page.getByLabel(t('onboarding.name.label')).fill('Partant Fictif');
  await press(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
  const promotions = page.getByRole('switch', { name: t('profile.alerts.promo') });
  await expect(promotions).not.toBeChecked();
  await Promise.all([page.waitForResponse((response) => response.request().method() === 'PATCH'), promotions.click()]);
  await press(page, t('profile.privacy.title'));
  // The profile, which is about to be covered, has the same button.
  await expect(page.getByRole('heading', { name: t('profile.privacy.title') })).toBeVisible();
  await press(page, t('profile.deletion.action'));
  await press(page, t('profile.deletion.confirm'));
  await expect(page.getByRole('button', { name: t('profile.deletion.withdraw') })).toBeVisible();

  const { page: desk } = await open({ as: AGENT });
  await press(desk, t('support.promotion.title'));
  for (const language of ['العربية', 'Français', 'English']) {
    await desk.getByLabel(t('support.promotion.heading', { language })).fill(`Atar ${language}`);
    await desk.getByLabel(t('support.promotion.body', { language })).fill('-10%');
  }
  await press(desk, t('common.continue'));
  await desk.getByRole('button', { name: t('support.thread.send'), exact: true }).click();
  await expect(
    desk.getByText(new RegExp(t('support.promotion.sent', { recipients: '[1-9]' }).replace(/\s/g, '\\s'))),
  ).toBeVisible();
  await page.goto('/app/traveller/profile');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.getByRole('tab', { name: 'English' }).click(),
  ]);
  await expect(page.getByRole('button', { name: 'Sign out', exact: true })).toBeVisible();
  await page.goto('/app/notifications');
  await expect(page.getByText('Atar English')).toBeVisible();

  await press(desk, t('support.queue.deletions'));
  await expect(desk.getByText('Partant Fictif')).toBeVisible();
  await desk
    .getByRole('button', { name: t('support.deletion.complete') })
    .last()
    .click();
  await expect(desk.getByRole('dialog')).toContainText('Partant Fictif');
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: t('support.deletion.complete') })
    .click();
  await expect(desk.getByText('Partant Fictif')).toHaveCount(0);

  await page.reload();
  await expect(page.getByText('What is your number?')).toBeVisible();
});

test('a rental’s notifications open it, for its agency and for its renter', async ({ demo, open }) => {
  const [agency, renter] = [await demo.account('30000002'), await demo.account()];
  const vehicle = await publishVehicle(agency.api, { city: 'guerou', model: 'Notifiée' });
  const { id } = await askForVehicle(renter.api, vehicle.id);
  await agency.api.call(declineRental, { params: { id } });
  for (const [as, area] of [
    [agency, 'agency'],
    [renter, 'traveller'],
  ] as const) {
    const { page } = await open({ as, path: '/notifications' });
    await press(page, 'Notifiée');
    await expect(page).toHaveURL(`/app/${area}/rentals/${id}`);
  }
});

test('a screen that crashes gives way to the error screen, which leads back to work', async ({ open }) => {
  const { page, t } = await open({ as: AGENT });
  await page.route('**/support/deletion-requests', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [{ id: 'unreadable' }] } }),
  );
  await press(page, t('support.queue.deletions'));
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await press(page, t('common.goHome'));
  await expect(page.getByRole('heading', { name: t('support.queue.title') })).toBeVisible();
});
