import type { Language } from '../../contract/common/fields';

/** A departure that is moved or delayed by more than this can be cancelled free. */
export const TOLERATED_MINUTES = 60;

const REASONS = {
  late_vehicle: { fr: 'Véhicule en retard', ar: 'تأخر وصول المركبة', en: 'The vehicle is late' },
  breakdown: { fr: 'Panne', ar: 'عطل في المركبة', en: 'Breakdown' },
  road: { fr: 'État de la route', ar: 'حالة الطريق', en: 'Road conditions' },
  weather: { fr: 'Sable ou pluie', ar: 'رمال أو أمطار', en: 'Sand or rain' },
  checkpoint: { fr: 'Contrôle routier', ar: 'نقطة تفتيش', en: 'Checkpoint' },
} satisfies Record<string, Record<Language, string>>;

export const DELAY_REASONS = Object.keys(REASONS) as (keyof typeof REASONS)[];

/** A usual reason is stored by its key and read in any language. Any other stays in the carrier's own words. */
export function sayDelayReason(reason: string, language: Language): string {
  const usual = DELAY_REASONS.find((key) => key === reason);
  return usual ? REASONS[usual][language] : reason;
}
