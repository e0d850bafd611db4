import type { Terms } from '@intercity/core/contract/rental/terms';
import { UNLIMITED_KM } from '@intercity/core/rules/rental/terms';
import type { Amount } from '@intercity/core/rules/money';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Mountain from 'lucide-react-native/icons/mountain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

/** In the order in which renters ask. A price stands under the term that it belongs to. */
export const TERM_ICONS = {
  outOfTown: Signpost,
  offRoad: Mountain,
  kmPerDay: Gauge,
  fuelPolicy: Fuel,
  insurance: ShieldCheck,
  minAge: IdCard,
};
export type ShownTerm = keyof typeof TERM_ICONS;
export const SHOWN_TERMS = Object.keys(TERM_ICONS) as ShownTerm[];

/** With its decimals: rounded, a kilometre's price would not multiply to its line. */
export function unitPrice(amount: Amount, t: Translate, format: Format): string {
  return amount.includes('.')
    ? `${format.number(Number(amount), 2)}\u00a0${t('common.currency')}`
    : format.money(amount);
}

export function kilometres(km: number, t: Translate, format: Format): string {
  return t('rental.km', { km: format.number(km) });
}

/** Undefined for a term that is not stated. */
export function termWords(
  name: ShownTerm,
  terms: Terms,
  t: Translate,
  format: Format,
): { words: string; note?: string } | undefined {
  const { kmPerDay, fuelPolicy, insurance, minAge } = terms;
  const priced = (key: 'extraKm' | 'fuelEighth', amount?: Amount): string =>
    amount ? t(`rental.terms.${key}`, { amount: unitPrice(amount, t, format) }) : t(`rental.terms.${key}Unpriced`);
  if (terms[name] === undefined) return undefined;
  switch (name) {
    case 'outOfTown':
    case 'offRoad':
      return { words: t(terms[name] ? 'rental.terms.allowed' : 'rental.terms.forbidden') };
    case 'kmPerDay':
      return kmPerDay === UNLIMITED_KM
        ? { words: t('rental.terms.unlimited') }
        : {
            words: t('rental.perDay', { amount: kilometres(Number(kmPerDay), t, format) }),
            note: priced('extraKm', terms.extraKmMRU),
          };
    case 'fuelPolicy':
      return (
        fuelPolicy && {
          words: t(`rental.terms.fuelPolicy.${fuelPolicy}`),
          note: fuelPolicy === 'included' ? undefined : priced('fuelEighth', terms.fuelEighthMRU),
        }
      );
    case 'insurance':
      return insurance && { words: t(`rental.terms.insurance.${insurance}`) };
    case 'minAge':
      return { words: t('rental.terms.age', { age: minAge }) };
  }
}
