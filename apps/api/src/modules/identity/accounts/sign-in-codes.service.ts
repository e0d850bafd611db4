import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@intercity/core/contract/identity/accounts';
import type { Language } from '@intercity/core/contract/common/fields';
import { MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { sendWithinBudget } from '../sms/sending.service';
import { lockAttempts, retryAt, type SignInCodes } from './sign-in-attempts.service';

const CODE_MINUTES = 5;
export const RESEND_SECONDS = 30;
/** They protect the SMS bill and the phone's owner. */
const SEND_LIMITS = [
  { codes: 1, minutes: RESEND_SECONDS / 60 },
  { codes: 5, minutes: 60 },
  { codes: 10, minutes: MINUTES_PER_DAY },
];

const MESSAGES: Record<Language, (code: string) => string> = {
  fr: (code) => `Intercity : votre code est ${code}. Ne le donnez à personne.`,
  ar: (code) => `Intercity: رمز الدخول هو ${code}. لا تعطه لأحد.`,
  en: (code) => `Intercity: your code is ${code}. Do not give it to anyone.`,
};

function refuseIfSentTooOften(sentAt: Instant[], now: Instant): void {
  for (const { codes, minutes } of SEND_LIMITS.toReversed()) {
    const oldest = sentAt.at(-codes);
    if (oldest && plusMinutes(oldest, minutes) > now)
      throw new Refusal('rate_limited', retryAt(now, plusMinutes(oldest, minutes)));
  }
}

async function send(context: Context, phone: string, language: Language): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const countedAt = await transact(context, async (tx) => {
    const { sentAt } = await lockAttempts(tx, phone);
    const now = tx.now();
    refuseIfSentTooOften(sentAt, now);
    const recent = [...sentAt.filter((at) => minutesBetween(at, now) < MINUTES_PER_DAY), now];
    await tx.db.run(`UPDATE sign_in_attempts SET code_hash = $2, code_expires_at = $3, sent_at = $4 WHERE phone = $1`, [
      phone,
      tx.keys.digest(phone + code),
      plusMinutes(now, CODE_MINUTES),
      JSON.stringify(recent),
    ]);
    return now;
  });
  // Sent directly and not queued: a queue would store the code, and the user must learn at once if it did not leave.
  const refusal = await sendWithinBudget(context, phone, MESSAGES[language](code), { validMinutes: CODE_MINUTES }).then(
    (isSent) => (isSent ? undefined : new Refusal('sms_budget_spent')),
    (error: unknown) => {
      context.log.error({ err: error }, 'could not send a sign-in code');
      return new Refusal('unavailable');
    },
  );
  if (!refusal) return;
  await context.db.run(`UPDATE sign_in_attempts SET sent_at = sent_at - $2::text WHERE phone = $1`, [phone, countedAt]);
  throw refusal;
}

export const smsCodes: SignInCodes = {
  send,
  isRight: ({ now, keys }, { phone, codeHash, codeExpiresAt }, code) =>
    codeExpiresAt !== null && codeExpiresAt > now() && codeHash === keys.digest(phone + code),
};
