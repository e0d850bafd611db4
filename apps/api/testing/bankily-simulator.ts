import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';
import { listenOnLoopback, type Debit, type LoopbackServer } from './loopback-server';

const MERCHANT = { username: 'merchant', password: 'simulated', client_id: 'ebankily' };
/** The one passcode that the simulator refuses. */
export const WRONG_PASSCODE = '0000';

const paymentRequest = z.strictObject({
  clientPhone: z.string().regex(/^\d{8}$/),
  passcode: z.string().regex(/^\d{4}$/),
  operationId: z.string().min(1),
  amount: z.string().regex(/^\d+$/),
  language: z.enum(['FR', 'AR', 'EN']),
});
type PaymentRequest = z.output<typeof paymentRequest>;

/** How the bank treats one request. By default it decides and answers at once. */
export interface BankilyConduct {
  /** The operation stays `TA` until this settles. */
  decidesAfter?: Promise<unknown>;
  delayMs?: number;
  /** Keeps the connection open, and neither acts nor answers. */
  hangs?: boolean;
  /** Cuts the connection: before it has acted on the request, or in place of its answer. */
  drop?: 'request' | 'answer';
  /** Answers this, whatever it did with the money. */
  answer?: { httpStatus: number; body: unknown };
}

export interface BankilySimulator extends LoopbackServer {
  /** The server's settings for this bank. */
  settings: Record<string, string>;
  debits: Debit[];
  paymentRequests: PaymentRequest[];
  /** The `grant_type` of each token request. */
  grants: string[];
  conduct: { payment(): BankilyConduct; check(): BankilyConduct };
  /** What a check says of an operation that the bank never heard of. The specification does not tell. */
  unknownOperationStatus: 'TF' | undefined;
  revokeAccessTokens(): void;
}

/** B-PAY 1.0 as its specification reads. At its worst where that is silent: a repeated operation id is debited again. */
export async function startBankilySimulator(): Promise<BankilySimulator> {
  const [accessTokens, refreshTokens] = [new Set<string>(), new Set<string>()];
  const operations = new Map<string, { status: 'TA' | 'TS' | 'TF'; transactionId: string }>();
  const app = express().use(express.urlencoded(), express.json());

  app.post('/authentification', ({ body }, response) => {
    const form = z.record(z.string(), z.string()).parse(body);
    bank.grants.push(String(form.grant_type));
    const isKnown =
      form.grant_type === 'password'
        ? form.username === MERCHANT.username && form.password === MERCHANT.password
        : refreshTokens.delete(String(form.refresh_token));
    if (!isKnown || form.client_id !== MERCHANT.client_id)
      return void response.status(401).json({ error: 'invalid_grant' });
    const granted = { access_token: randomUUID(), refresh_token: randomUUID() };
    accessTokens.add(granted.access_token);
    refreshTokens.add(granted.refresh_token);
    response.json({ ...granted, expires_in: '300', refresh_expires_in: '1800' });
  });

  function operation(
    path: string,
    kind: 'payment' | 'check',
    act: (body: unknown, conduct: BankilyConduct) => unknown,
  ): void {
    app.post(path, async ({ headers, body, socket }, response) => {
      if (!accessTokens.has(String(headers.authorization).replace('Bearer ', '')))
        return void response.json({ errorCode: '2', errorMessage: 'Invalid token' });
      const conduct = bank.conduct[kind]();
      if (conduct.hangs) return;
      if (conduct.drop === 'request') return void socket.destroy();
      const answer = await act(body, conduct);
      await delay(conduct.delayMs ?? 0);
      if (conduct.drop === 'answer') return void socket.destroy();
      response.status(conduct.answer?.httpStatus ?? 200).json(conduct.answer?.body ?? answer);
    });
  }

  operation('/payment', 'payment', async (body, { decidesAfter }) => {
    const request = paymentRequest.safeParse(body).data;
    if (!request) return { errorCode: '1', errorMessage: 'Bad request' };
    const transactionId = `BP${bank.paymentRequests.push(request)}`;
    operations.set(request.operationId, { status: 'TA', transactionId });
    await decidesAfter;
    const isRefused = request.passcode === WRONG_PASSCODE;
    operations.set(request.operationId, { status: isRefused ? 'TF' : 'TS', transactionId });
    if (isRefused) return { errorCode: '1', errorMessage: `Wrong passcode ${request.passcode}` };
    bank.debits.push({ paymentId: request.operationId, reference: transactionId, amountMRU: request.amount });
    return { errorCode: '0', errorMessage: '', transactionId };
  });

  operation('/checkTransaction', 'check', (body) => {
    const operationId = z.object({ operationID: z.string() }).safeParse(body).data?.operationID;
    if (!operationId) return { errorCode: '4', errorMessage: 'Operation ID required' };
    const known = operations.get(operationId);
    if (known) return { errorCode: '0', errorMessage: '', ...known };
    return { errorCode: '1', errorMessage: 'Unknown operation', status: bank.unknownOperationStatus };
  });

  const server = await listenOnLoopback(app);
  const bank: BankilySimulator = {
    ...server,
    settings: {
      BANKILY_URL: server.url,
      BANKILY_USERNAME: MERCHANT.username,
      BANKILY_PASSWORD: MERCHANT.password,
      BANKILY_CLIENT_ID: MERCHANT.client_id,
      BANKILY_MERCHANT_CODE: '012345',
    },
    debits: [],
    paymentRequests: [],
    grants: [],
    conduct: { payment: () => ({}), check: () => ({}) },
    unknownOperationStatus: undefined,
    revokeAccessTokens: () => accessTokens.clear(),
  };
  return bank;
}
