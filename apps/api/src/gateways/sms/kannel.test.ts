import { requestCode } from '@intercity/core/contract/identity/accounts';
import express from 'express';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { hasKannel, startKannel, type Kannel } from '../../../testing/kannel';
import { listenOnLoopback } from '../../../testing/loopback-server';
import { startTestApi } from '../../../testing/test-api';
import { smsCodes } from '../../modules/identity/accounts/sign-in-codes.service';
import { kannelGateway } from './kannel';

const asked: unknown[] = [];
const port = await listenOnLoopback(
  express().use(({ query }, response) => response.status(202).end(String(asked.push(query)))),
);
const account = { KANNEL_URL: port.url, KANNEL_USERNAME: 'intercity', KANNEL_PASSWORD: 'any', SMS_SENDER: 'Intercity' };
const api = await startTestApi(() => ({ sms: kannelGateway(account), signInCodes: smsCodes }));
afterAll(port.stop);

it('Kannel is told to drop a code that it could not deliver before it expired', async () => {
  await api.anonymous.call(requestCode, { body: { phone: '36000005' } });
  expect(asked).toMatchObject([{ to: '+22236000005', validity: '5' }]);
});

describe.skipIf(!hasKannel)('through Kannel', () => {
  let kannel: Kannel;
  beforeAll(async () => void (kannel = await startKannel()));
  afterAll(() => kannel.stop());

  it.each([
    ['Arabic', '+22236000001', 'Intercity: رمز الدخول هو 123456. لا تعطه لأحد.', 'ucs-2'],
    ['plain French, at the cheaper coding,', '+22236000002', 'Départ à 07:00 & to=1 + 100% #2', 'text'],
    ['French that the GSM alphabet lacks', '+33612345678', 'Dépôt remboursé, reçu d’Aïoun', 'ucs-2'],
  ])('%s arrives as it was written', async (_language, to, text, coding) => {
    await kannelGateway(kannel.settings).send(to, text);
    const message = await vi.waitUntil(() => kannel.delivered.find((sent) => sent.to === to), 20_000);
    expect(message).toEqual({ from: 'Intercity', to, coding, text });
  });

  it('a message that waits for the network outlasts a crash of Kannel', async () => {
    await kannel.crashAfterOutage(() => kannelGateway(kannel.settings).send('+22236000004', 'Bonjour'));
    await expect.poll(() => kannel.delivered.map(({ to }) => to), { timeout: 40_000 }).toContain('+22236000004');
  });

  it('a wrong password is a failure that names its cause', async () => {
    const gateway = kannelGateway({ ...kannel.settings, KANNEL_PASSWORD: 'wrong' });
    await expect(gateway.send('+22236000003', 'Bonjour')).rejects.toThrow(/403.*Authorization failed/);
  });
});
