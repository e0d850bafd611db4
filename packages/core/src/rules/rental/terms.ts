import type { TermChanges, Terms } from '../../contract/rental/terms';

export const UNLIMITED_KM = 0;
/** In eighths. */
export const FULL_TANK = 8;

const namesIn = (terms: TermChanges): (keyof Terms)[] => Object.keys(terms) as (keyof Terms)[];

export function withTermChanges(terms: Terms, changes: TermChanges): Terms {
  const entries = namesIn({ ...terms, ...changes }).map(
    (name) => [name, changes[name] === undefined ? terms[name] : changes[name]] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value != null));
}

/** A vehicle follows its agency's usual terms, except where it states a different one. */
export function followUsualTerms(own: Terms, formerUsual: Terms, usual: Terms): Terms {
  const followed = namesIn({ ...own, ...usual }).filter(
    (name) => own[name] === undefined || own[name] === formerUsual[name],
  );
  return withTermChanges(own, Object.fromEntries(followed.map((name) => [name, usual[name] ?? null])));
}

/** Null where there is no limit, or none is stated. */
export function includedKm({ kmPerDay }: Terms, days: number): number | null {
  return kmPerDay === undefined || kmPerDay === UNLIMITED_KM ? null : kmPerDay * days;
}
