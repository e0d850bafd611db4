import { leastLevel } from '@intercity/core/rules/identity/access';
import { expect, it } from 'vitest';
import { EXAMPLES, rightfulCallers, send } from '../testing/every-call/calls';
import { newScene, signInRegulars } from '../testing/every-call/scene';
import { startRealWalletApi } from '../testing/real-wallets';
import { hire } from '../testing/staff';

// access.test.ts tries each call as the company's manager and as a rival's.
const wallets = await startRealWalletApi();
const regulars = await signInRegulars(wallets);
const RIVALS = { carrier: 'otherCarrier', agency: 'otherAgency' };
const ALLOWED = { driver: ['driver', 'clerk'], clerk: ['clerk'], manager: [] };

const companyExamples = EXAMPLES.flatMap(([name, example]) =>
  rightfulCallers(example).flatMap((persona) => (persona in RIVALS ? [[name, persona, example] as const] : [])),
);

it.concurrent.each(companyExamples)(
  '%s serves the %s’s staff from its level up, and no rival’s',
  async (_, company, example) => {
    for (const level of ['driver', 'clerk'] as const) {
      const scene = await newScene(wallets, regulars);
      const request = await example.request(scene);
      const sendFrom = async (employer) =>
        send(wallets.api.url, (await hire(wallets.api, scene[employer], level)).accessToken, example.call, request);

      if (example.owners !== 'anyone') {
        const { code } = await sendFrom(RIVALS[company]);
        expect(code !== undefined || (await example.hadNoEffect?.(scene)), `a rival’s ${level}`).toBe(true);
      }
      const refusal = example.call.access === 'signed_in' ? 'not_found' : 'forbidden';
      const { code, text } = await sendFrom(company);
      expect(code, `${level}: ${text}`).toBe(ALLOWED[leastLevel(example.call)].includes(level) ? undefined : refusal);
    }
  },
);
