import { getBooking } from '@intercity/core/contract/transport/bookings';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { bookSeats, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test('acceptance 12 and case 21: a ticket and its receipt, never opened before, open after a cold start with no network', async ({
  demo,
  open,
}) => {
  const account = await demo.account();
  const { id } = await bookSeats(account.api, (await publishTrip((await demo.account('20000001')).api)).id, ['3A']);
  const payment = await payOrder(account.api, { id, kind: 'booking' });
  await demo.advance(1);
  const { code } = await account.api.call(getBooking, { params: { id } });

  const visit = await open({ as: account, serviceWorkers: 'allow' });
  const { page, t, format } = visit;
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.waitForFunction(
    (paymentId) => Object.keys(localStorage).some((key) => key.includes(paymentId)),
    payment.id,
  );
  await page.context().setOffline(true);
  await page.goto(`/app/traveller/ticket/${id}`);
  await expect(ticketQr(visit)).toBeVisible();
  await expect(page.getByText(groupTicketCode(code ?? ''))).toBeVisible();
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('ticket.cancel.action') })).toBeDisabled();
  await page.getByRole('button', { name: t('checkout.receipt.title') }).click();
  await expect(page.getByText(format.phone('+22236123456'))).toBeVisible();

  // A SIM with no credit: the phone is connected, and nothing answers.
  await page.context().route(
    (url) => !url.pathname.startsWith('/app'),
    () => undefined,
  );
  await page.context().setOffline(false);
  await page.goto(`/app/traveller/ticket/${id}`);
  await expect(ticketQr(visit)).toBeVisible();
  await expect(page.getByText(t('common.offline'))).toBeHidden();
  await expect(page.getByText(t('common.offline'))).toBeVisible({ timeout: 30_000 });
});
