const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Arabic-Indic and Persian digits become Latin; both blocks start on a multiple of 16. */
export function latinDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A code or number as typed or pasted, without its spaces and direction marks, in Latin digits. */
export function compact(text: string): string {
  return latinDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/\s|\u200c|\u200d/g, '');
}

/** One line of free text: single spaces, no direction marks. Joiners stay within a word or an emoji, whose shape they set. */
export function tidyLine(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/(^|\s)(\s|\u200c|\u200d)*/g, ' ')
    .trim();
}

/** The key under which spellings match: no case, accents, vowel marks, Arabic letter variants or punctuation. */
export function foldSpelling(text: string): string {
  return latinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\u0640/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/[کگݣڭ]/g, 'ك');
}

/** Keeps a phone number, a code or a time range in its order inside Arabic text. */
export function isolate(text: string): string {
  return `\u2066${text}\u2069`;
}
