// The world's numbering plans would be a tenth of the web app. A browser checks a foreign number's shape, and leaves
// the rest to the server, whose refusal shows beside the field in the same words.
import { compact } from './text';

function read(typed: string, mauritanian: RegExp): string | null {
  const phone = compact(typed)
    .replace(/[\p{Pd}()./]/gu, '')
    .replace(/^00/, '+');
  const [, national] = /^(?:\+?222)?(\d{8})$/.exec(phone) ?? [];
  if (national) return mauritanian.test(national) ? `+222${national}` : null;
  return /^\+(?!222)\d{6,17}$/.test(phone) ? phone : null;
}

export function readPhone(typed: string): string | null {
  return read(typed, /^([2-4][^5]|77)/);
}

export function readOfficePhone(typed: string): string | null {
  return read(typed, /^/);
}
