import { countryOf } from '@intercity/core/rules/phone';
import { transact, type Context } from '../../../kernel/context';
import type { SmsOptions } from '../../../gateways/sms/sms-gateway';
import { countSms, takeFromBudget, tallyFor } from './budgets.service';

/** For a message to a number that anyone can name. False if the day's budget is spent; one that fails costs nothing. */
export async function sendWithinBudget(
  context: Context,
  phone: string,
  text: string,
  options?: SmsOptions,
): Promise<boolean> {
  const tally = tallyFor(context, countryOf(phone));
  if (!(await transact(context, (tx) => takeFromBudget(tx, tally)))) return false;
  try {
    await context.sms.send(phone, text, options);
  } catch (error) {
    await countSms(context, tally, -1);
    throw error;
  }
  return true;
}

/** For news of an order. It is counted, but no flood of sign-in codes may keep a passenger from hearing of their coach. */
export async function sendNews(context: Context, phone: string, text: string): Promise<void> {
  await context.sms.send(phone, text);
  // A job that failed here would send the message again.
  await context.inBackground(countSms(context, tallyFor(context, countryOf(phone)), 1));
}
