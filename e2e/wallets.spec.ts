import { WRONG_PASSCODE } from '../apps/api/testing/bankily-simulator';
import { publishTrip } from '../apps/api/testing/purchases';
import { button, continueToCheckout, cutNetwork, payButton, seat, seatsPath, shown, ticketQr } from './support/buying';
import { expect, type Visit } from './support/fixtures';
import { test as withWallets } from './support/real-wallets';

/** `visit` has come from the seat map to the checkout of one seat. */
const test = withWallets.extend<{ visit: Visit }>({
  async visit({ demo, open, wallets: { bankily, click } }, provide) {
    bankily.debits.length = click.debits.length = 0;
    bankily.conduct = { payment: () => ({}), check: () => ({}) };
    click.conduct = () => ({});
    const visit = await open({ path: seatsPath(await publishTrip((await demo.account('20000001')).api)) });
    await seat(visit, '3A').click();
    await continueToCheckout(visit);
    await provide(visit);
  },
});

async function payOnClicksPage(visit: Visit): Promise<void> {
  const { page, t } = visit;
  await page.getByRole('radio', { name: 'Click' }).click();
  await payButton(visit).click();
  const opened = page.context().waitForEvent('page');
  await button(visit, t('checkout.page.open', { wallet: 'Click' })).click();
  const walletPage = await opened;
  await walletPage.waitForURL('**/pay/back/*');
  await walletPage.close();
}

async function payWithBankily(visit: Visit, passcode = '1234'): Promise<void> {
  await visit.page.getByRole('radio', { name: 'Bankily' }).click();
  await visit.page.getByLabel(visit.t('checkout.passcode.label', { digits: 4 })).fill(passcode);
  await payButton(visit).click();
}

async function expectDoubt(visit: Visit, words: string): Promise<void> {
  await expect(shown(visit, words)).toBeVisible();
  await expect(shown(visit, visit.t('checkout.ended.nothingTaken'))).toHaveCount(0);
}

test('a payment on Click’s page reads as under way wherever its order shows, offline too, and then as the ticket', async ({
  visit,
  wallets: { click },
}) => {
  const { page, t } = visit;
  const underWay = shown(visit, t('checkout.money.under_way')).first();
  click.conduct = () => ({ notifications: 0 });
  await payOnClicksPage(visit);
  await button(visit, t('common.back')).click();
  await expect(seat(visit, '3A')).toBeChecked();
  await expect(underWay).toBeVisible();
  const seatMap = page.url();

  await page.goto('/app/traveller/bookings');
  await expect(underWay).toBeVisible();
  await expect(payButton(visit)).toHaveCount(0);

  await cutNetwork(visit);
  await page.goto('/app/');
  await expect(shown(visit, t('checkout.waiting.title', { wallet: 'Click' }))).toBeVisible();
  await page.unrouteAll();

  await page.goto(seatMap);
  await expect(underWay).toBeVisible();
  await fetch(click.notifications.at(-1)!);
  await expect(ticketQr(visit)).toBeVisible();
  expect(click.debits).toMatchObject([{ amountMRU: '500' }]);
});

test('a page that may have taken the money is not left without a warning, nor forgotten after a later refusal', async ({
  demo,
  visit,
  wallets,
}) => {
  const { page, t } = visit;
  wallets.click.conduct = () => ({ notifications: 0 });
  await payOnClicksPage(visit);
  await button(visit, t('checkout.page.leave')).click();
  await expect(page.getByRole('dialog')).toContainText(t('checkout.page.mayHavePaid'));
  await button(visit, t('checkout.page.notPaid')).click();
  await payWithBankily(visit, WRONG_PASSCODE);
  await expectDoubt(visit, `${t('checkout.failed.refused', { wallet: 'Bankily' })} ${t('checkout.page.mayHavePaid')}`);

  await demo.advance(11);
  await page.reload();
  await expectDoubt(visit, t('checkout.money.cannotConfirm'));
  await page.goto(page.url().replace('checkout', 'ticket'));
  await expectDoubt(visit, t('checkout.money.cannotConfirm'));
  await expect(button(visit, t('checkout.receipt.title'))).toHaveCount(0);
});

test('after a lost answer, a phone that stays offline past the countdown says not to pay again', async ({
  visit,
  wallets,
}) => {
  const { page, t } = visit;
  await page.route('/payments', async (route) => {
    await cutNetwork(visit);
    await route.fetch();
    await route.abort();
  });
  await payWithBankily(visit);
  await expectDoubt(visit, t('checkout.money.cannotConfirm'));
  await expect(payButton(visit)).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.goto('/app/');
  await expect(shown(visit, t('checkout.ended.ranOut'))).toBeVisible();
  await expectDoubt(visit, t('checkout.money.cannotConfirm'));
  await page.unrouteAll();
  await expect(ticketQr(visit)).toBeVisible();
  expect(wallets.bankily.debits).toHaveLength(1);
});

test('a bank’s unclear refusal lets the payer try again, and its debit still brings the ticket', async ({
  demo,
  visit,
  wallets: { bankily },
}) => {
  const unclear = () => ({ answer: { httpStatus: 200, body: { errorCode: '1', errorMessage: 'Erreur' } } });
  bankily.conduct = { payment: unclear, check: unclear };
  await payWithBankily(visit);
  await expectDoubt(visit, visit.t('checkout.money.refused'));
  await expect(payButton(visit)).toBeEnabled();

  bankily.conduct.check = () => ({});
  await demo.advance(5);
  await expect(ticketQr(visit)).toBeVisible();
  expect(bankily.debits).toHaveLength(1);
});
