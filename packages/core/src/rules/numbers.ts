import { compact } from './text';

export type NumberReading = { decimal: string } | { problem: 'invalid_number' | 'ambiguous_number' };

/** Reads a non-negative number as people type it. "1,200" may mean 1200 or 1.2, so it is never guessed. */
export function readNumber(typed: string): NumberReading {
  const text = compact(typed)
    .replace(/\u066c/g, '')
    .replace(/[,\u060c\u066b]/g, '.');
  if (/^[1-9]\d{0,2}(\.\d{3})+$/.test(text)) return { problem: 'ambiguous_number' };
  return /^\d{1,15}(\.\d{1,15})?$/.test(text) ? { decimal: text } : { problem: 'invalid_number' };
}
