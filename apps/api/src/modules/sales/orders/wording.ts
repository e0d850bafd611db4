import type { Language } from '@intercity/core/contract/common/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import { townById } from '@intercity/core/rules/towns';

/** "Nouakchott – Atar", or the vehicle's name. */
export function saySubject(subject: OrderSubject, language: Language): string {
  if (subject.kind === 'rental') return subject.vehicle;
  return `${townById(subject.originCity)[language]} – ${townById(subject.destCity)[language]}`;
}
