import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { hasKannel, startKannel, type Kannel } from '../../../testing/kannel';
import { kannelGateway } from './kannel';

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

  it('a wrong password is a failure that names its cause', async () => {
    const gateway = kannelGateway({ ...kannel.settings, KANNEL_PASSWORD: 'wrong' });
    await expect(gateway.send('+22236000003', 'Bonjour')).rejects.toThrow(/403.*Authorization failed/);
  });
});
