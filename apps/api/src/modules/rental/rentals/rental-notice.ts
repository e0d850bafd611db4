import type { Language } from '@intercity/core/contract/common/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import { companyName } from '@intercity/core/rules/identity/company-names';
import type { Amount } from '@intercity/core/rules/money';
import { sellerNames } from '@intercity/core/rules/sales/seller';
import type { Instant } from '@intercity/core/rules/time';
import { sayAmount, sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

/** Nothing here names a person: the agency's notifications outlive the renter's account. */
export interface RentalFacts {
  subject: OrderSubject;
  startsAt: Instant;
  /** The deadline to answer or to pay. */
  expiresAt: Instant | null;
  /** These two are absent from notifications that release 0.1.0 stored, whose words need neither. */
  endsAt?: Instant;
  amountMRU?: Amount;
}

interface Words {
  /** "Toyota Hilux, le 10 mars à 09:00" */
  rental: string;
  agency: string;
  deadline: string;
  vehicle: string;
  start: string;
  end: string;
  amount: string;
}

const ON: Record<Language, string> = { fr: ', le', ar: '، يوم', en: ', on' };

export function notice(
  key: string,
  wording: Record<Language, [title: string, body: (words: Words) => string]>,
  delivery: { bySms?: true } = {},
): Notice<RentalFacts> {
  const text =
    (language: Language) =>
    ({ subject, startsAt, expiresAt, endsAt = startsAt, amountMRU = '0' }: RentalFacts) => ({
      title: wording[language][0],
      body: wording[language][1]({
        rental: `${saySubject(subject, language)}${ON[language]} ${sayWhen(startsAt, language)}`,
        agency: companyName(sellerNames(subject), language),
        deadline: sayWhen(expiresAt ?? startsAt, language),
        vehicle: saySubject(subject, language),
        start: sayWhen(startsAt, language),
        end: sayWhen(endsAt, language),
        amount: sayAmount(amountMRU, language),
      }),
    });
  return { key, kind: 'rental', ...delivery, text: { fr: text('fr'), ar: text('ar'), en: text('en') } };
}

export const BY_SMS = { bySms: true } as const;
