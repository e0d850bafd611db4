import { dayInput, reject, wholeNumberInput } from '@intercity/core/contract/common/fields';
import { isCountry } from '@intercity/core/rules/phone';
import { dayOf } from '@intercity/core/rules/time';
import { z } from 'zod';
import { ABROAD, OTHER, setSmsBudget, smsUsage } from '../modules/identity';
import type { OperatorTx } from './database';
import { readOptions } from './options';

const zoneInput = z.string().transform((text, context) => {
  const [word, code] = [text.trim().toLowerCase(), text.trim().toUpperCase()];
  if (word === ABROAD || word === OTHER) return word;
  return isCountry(code) ? code : reject(context, 'invalid');
});

export async function changeSmsBudget(tx: OperatorTx, options: unknown): Promise<string> {
  const { country, daily } = readOptions(
    z.object({ country: zoneInput, daily: wholeNumberInput(0, 10_000_000) }),
    options,
  );
  await setSmsBudget(tx, country, daily);
  return `${country}: ${daily} messages a day.`;
}

export async function describeSmsUsage(tx: OperatorTx, options: unknown): Promise<string> {
  const { day = dayOf(tx.now()) } = readOptions(z.object({ day: dayInput.optional() }), options);
  const rows = (await smsUsage(tx, day)).map(({ zone, perDay, sent, refused }) => [zone, perDay, sent, refused]);
  return [['country', 'daily', 'sent', 'refused'], ...rows].map((row) => row.join('\t')).join('\n');
}
