import type { Passenger } from '@intercity/core/contract/transport/boarding';
import type { Translate } from '@/lib/i18n/language';

/** What a conductor must check: a child's fare, or an infant on the lap. */
export function ageNotes({ kind, infantName }: Pick<Passenger, 'kind' | 'infantName'>, t: Translate): string[] {
  if (kind === 'child') return [t('boarding.manifest.child')];
  if (infantName === null) return [];
  return [infantName ? t('boarding.manifest.namedInfant', { name: infantName }) : t('boarding.manifest.infant')];
}

/** Empty for a ticket that the phone knows only from its QR. */
export function shownName({ name, bookedBy }: Passenger, t: Translate): string {
  return name || (bookedBy && t('boarding.manifest.bookedBy', { name: bookedBy }));
}
