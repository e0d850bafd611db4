import { idInput, type Language } from '@intercity/core/contract/common/fields';
import type { WalletId } from '@intercity/core/contract/sales/payments';
import type { Context } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { sayAmount } from '../../identity';
import { gatewayOf, type StoredPayment } from '../payments/stored-payment';
import { chargeOf } from '../payments/wallet-answers.service';
import { applyWalletNotification } from '../payments/wallet-notifications.service';
import type { Page } from './page';
import { PAGE_TEXTS, walletName } from './page-texts';

/** The page behind a payment's `actionUrl`. It leads to the wallet only while money is still wanted. */
export async function launchPage(context: Context, paymentId: string, signature: string): Promise<Page> {
  const payment = found(
    await context.db.maybe<StoredPayment & { wallet: WalletId; language: Language; isWanted: boolean }>(
      `SELECT p.*, u.language, p.status = 'initiated' AND NOT p.abandoned AND NOT EXISTS (
         SELECT FROM checkout_items i JOIN orders o ON o.id = i.order_id WHERE i.checkout_id = p.checkout_id AND o.expires_at IS NULL
       ) AS is_wanted
       FROM payments p JOIN users u ON u.id = p.user_id WHERE p.id = $1`,
      [found(idInput.safeParse(paymentId).data)],
    ),
  );
  const hosted = gatewayOf(context, payment.wallet)?.page;
  const page = found(hosted?.isPayersLink(payment.id, signature) && hosted);
  const { language } = payment;
  const [texts, wallet] = [PAGE_TEXTS[language], walletName(payment.wallet)];
  if (!payment.isWanted || payment.needsReview || payment.expiresAt <= context.now())
    return { status: 410, language, text: texts.closed };
  try {
    const form = await page.launch(chargeOf(context, payment), language);
    return { language, text: texts.launch(wallet, sayAmount(payment.amountMRU, language)), form };
  } catch (error) {
    context.log.warn({ err: error, paymentId: payment.id }, 'a wallet opened no session');
    return { status: 503, language, text: texts.unreachable(wallet) };
  }
}

/** The notification is unsigned: only the secret in its path and the address that it comes from vouch for it. */
export async function hearWallet(
  context: Context,
  call: { wallet: string; secret: string; address: string; query: URLSearchParams },
): Promise<void> {
  const { offer, page } = found(context.wallets.find((gateway) => gateway.offer.id === call.wallet));
  if (!page?.isWalletCalling(call.secret, call.address)) {
    context.log.warn({ wallet: offer.id, address: call.address }, 'refused a notification: wrong secret or address');
    throw new Refusal('not_found');
  }
  const notification = page.readNotification(call.query);
  if (!notification) throw new Refusal('malformed_request');
  await applyWalletNotification(context, offer.id, notification).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    // Logged here, because the general handler would log the path, and the secret with it.
    context.log.error({ err: error, paymentId: notification.paymentId }, 'could not record a notification');
    throw new Refusal('unavailable');
  });
}
