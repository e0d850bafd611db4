import { localPhone } from '@intercity/core/rules/phone';
import { compact } from '@intercity/core/rules/text';
import { minutesBetween } from '@intercity/core/rules/time';
import { z } from 'zod';
import { bankilyTokens, type BankilyAccount } from './bankily-tokens';
import { NothingWasCharged, type WalletAnswer, type WalletGateway } from './wallet-gateway';

const SUCCESS = '0';
const BAD_TOKEN = '2';

// `errorMessage` is left unread: it could repeat the passcode.
const bankReply = z.object({
  errorCode: z.union([z.string(), z.number()]).transform(String),
  transactionId: z.coerce.string().nullish(),
  status: z.string().nullish(),
});
type BankReply = z.output<typeof bankReply>;

const neverConnected = z.object({ cause: z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']) }) });

const REFUSED: WalletAnswer = { state: 'failed', reason: 'refused' };
const PENDING: WalletAnswer = { state: 'pending' };

function paid({ transactionId }: BankReply, paymentId: string): WalletAnswer {
  return { state: 'paid', reference: transactionId || paymentId };
}

/** Bankily's B-PAY, specification 1.0. Our payment's id is its operation id. */
export function bankilyWallet(account: BankilyAccount & { merchantCode: string }, timeoutMs: number): WalletGateway {
  const tokens = bankilyTokens(account, timeoutMs);

  async function post(path: string, fields: Record<string, string>, signal: AbortSignal): Promise<BankReply | null> {
    const token = await tokens.current().catch((cause: unknown) => {
      throw new NothingWasCharged('Bankily gave no token', { cause });
    });
    if (signal.aborted) throw new NothingWasCharged('Bankily gave its token too late');
    const response = await fetch(`${account.url}${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(fields),
      redirect: 'error',
      signal,
    }).catch((cause: unknown) => {
      throw neverConnected.safeParse(cause).success ? new NothingWasCharged('Bankily is down', { cause }) : cause;
    });
    const reply = bankReply.safeParse(await response.json().catch(() => undefined)).data;
    if (response.status === 401 || reply?.errorCode === BAD_TOKEN) {
      tokens.discard(token);
      return null;
    }
    // A server error says nothing about the money, whatever its body.
    if (!reply || response.status >= 500) throw new Error(`Bankily's answer (${response.status}) could not be read`);
    return reply;
  }

  /** A request is sent again only when the bank turned its token away, and so never acted on it. */
  async function call(path: string, fields: Record<string, string>): Promise<BankReply> {
    const signal = AbortSignal.timeout(timeoutMs);
    const reply = (await post(path, fields, signal)) ?? (await post(path, fields, signal));
    if (!reply) throw new NothingWasCharged('Bankily refused a new token');
    return reply;
  }

  const lookUp = (paymentId: string): Promise<BankReply> => call('/checkTransaction', { operationID: paymentId });

  return {
    offer: { id: 'bankily', asksFor: 'passcode', merchantCode: account.merchantCode, confirmsItself: true },
    refundsAtOnce: false,
    async charge({ paymentId, amountMRU, walletPhone, passcode = '', language }) {
      const reply = await call('/payment', {
        clientPhone: compact(localPhone(walletPhone)),
        passcode,
        operationId: paymentId,
        amount: amountMRU,
        language: language.toUpperCase(),
      });
      if (reply.errorCode === SUCCESS) return paid(reply, paymentId);
      // One code stands for every other error, the bank's own timeouts included, so ask what became of the money.
      const found = await lookUp(paymentId).catch(() => undefined);
      if (found?.status === 'TS') return paid(found, paymentId);
      if (found?.status === 'TA') return PENDING;
      // The bank does not say what a look-up with no status means, so it proves nothing.
      return found?.status === 'TF' ? REFUSED : { state: 'failed', reason: 'refused', isUnconfirmed: true };
    },
    async check({ paymentId, createdAt }, now) {
      const found = await lookUp(paymentId);
      if (found.status === 'TS') return paid(found, paymentId);
      if (!found.status) return { state: 'unknown' };
      // Until the charge has timed out, this check may have overtaken it.
      const isChargeOver = minutesBetween(createdAt, now) * 60_000 > 2 * timeoutMs;
      return found.status === 'TF' && isChargeOver ? REFUSED : PENDING;
    },
  };
}
