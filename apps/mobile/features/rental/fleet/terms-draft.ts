import { TERM_NAMES, type TermChanges, type Terms } from '@intercity/core/contract/rental/terms';

/** As typed. A term that is not stated is the empty text. */
export type TermsDraft = Record<keyof Terms, string>;

export function termsDraftOf(terms: Terms): TermsDraft {
  return Object.fromEntries(TERM_NAMES.map((name) => [name, String(terms[name] ?? '')])) as TermsDraft;
}

export function termsInputOf(draft: TermsDraft): unknown {
  return Object.fromEntries(TERM_NAMES.map((name) => [name, draft[name].trim() || null]));
}

export function changedTerms(checked: TermChanges, draft: TermsDraft, opened: TermsDraft): TermChanges {
  return Object.fromEntries(
    TERM_NAMES.filter((name) => draft[name] !== opened[name]).map((name) => [name, checked[name]]),
  );
}
