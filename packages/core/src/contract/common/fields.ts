import Big from 'big.js';
import * as z from 'zod';
import { readNumber } from '../../rules/numbers';
import { isMauritanian, readPhone } from '../../rules/phone';
import { compact, tidyLine } from '../../rules/text';
import { readTown } from '../../rules/towns';
import type { FieldProblem } from './field-problems';

// Schemas named `…Input` read what people type. The others describe what the server sends.

export const id = z.guid();
export const instant = z.iso.datetime();
export const amount = z.string().regex(/^-?\d+(\.\d+)?$/);
export const language = z.enum(['fr', 'ar', 'en']);
export type Language = z.output<typeof language>;
export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export const done = z.object({ ok: z.literal(true) });

export const idInput = id.toLowerCase();
export const byId = z.object({ id: idInput });

export function reject(context: z.core.$RefinementCtx, problem: FieldProblem): never {
  context.addIssue({ code: 'custom', message: problem });
  return z.NEVER;
}

const shortText = z.string().max(64);
const filledText = shortText.trim().min(1, 'required');
// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const storableText = z.string().refine((text) => !UNSTORABLE.test(text), 'invalid_characters');

/** One line of free text, which may be empty. */
export const optionalLineInput = (max: number) => storableText.transform(tidyLine).pipe(z.string().max(max));
export const lineInput = (max: number) => storableText.transform(tidyLine).pipe(z.string().min(1, 'required').max(max));
/** Free text with line breaks, which may be empty. */
export const paragraphInput = (max: number) => storableText.trim().max(max);

export const phoneInput = filledText.transform((text, context) => readPhone(text) ?? reject(context, 'invalid_phone'));
export const walletPhoneInput = phoneInput.refine(isMauritanian, 'wallet_not_mauritanian');
export const townInput = filledText.transform((text, context) => readTown(text) ?? reject(context, 'unknown_town'));

export const digitsInput = (length: number) =>
  z
    .union([shortText, z.number()])
    .transform((typed) => compact(String(typed)))
    .refine((digits) => digits.length === length && /^\d+$/.test(digits), 'invalid_code');

const decimalInput = z.union([shortText, z.number()]).transform((typed, context) => {
  if (String(typed).trim() === '') return reject(context, 'required');
  // A JSON number is never ambiguous.
  if (typeof typed === 'number') return new Big(typed);
  const reading = readNumber(typed);
  return 'problem' in reading ? reject(context, reading.problem) : new Big(reading.decimal);
});

export const wholeNumberInput = (min: number, max: number) =>
  decimalInput.transform((value) => value.toNumber()).pipe(z.number().min(min).max(max).multipleOf(1, 'not_whole'));

const MAX_AMOUNT = 10_000_000;
export const amountInput = (min: number, max = MAX_AMOUNT) =>
  decimalInput.transform((value, context) => {
    if (value.lt(min)) context.addIssue({ code: 'too_small', origin: 'number', minimum: min });
    else if (value.gt(max)) context.addIssue({ code: 'too_big', origin: 'number', maximum: max });
    else if (!value.round(2).eq(value)) reject(context, 'too_many_decimals');
    return value.toFixed();
  });

/** `true` or `false`, also as the text of a query. */
export const flagInput = z.union([z.boolean(), z.stringbool()]);

const THIS_CENTURY = /^20\d\d-/;
export const dayInput = filledText
  .transform(compact)
  .pipe(z.iso.date('invalid_date').regex(THIS_CENTURY, 'invalid_date'));

/** A time without an offset is Nouakchott's. */
export const instantInput = filledText
  .transform((text) => compact(text.replace(/^(\S+) (?=\S+:)/, '$1T')))
  .transform((text) => text.replace(/(T\d\d:\d\d)(?!:)/, '$1:00').replace(/(T[\d:.]+)$/, '$1Z'))
  .transform((text) => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'invalid_date' }).regex(THIS_CENTURY, 'invalid_date'))
  .transform((text) => new Date(text).toISOString());

/** One of a few words, in any case. */
export const choiceInput = <const Choice extends string>(choices: readonly Choice[]) =>
  filledText.toLowerCase().pipe(z.enum(choices));

export const languageInput = choiceInput(language.options);

/** Several values of one filter, separated by commas. */
export const commaListInput = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .max(1000)
    .transform((text) => text.split(/[,\u060c]/).filter((part) => part.trim() !== ''))
    .pipe(z.array(item).max(30) as z.ZodType<z.output<Item>[], string[]>);

export const pageQuery = {
  limit: wholeNumberInput(1, 100).default(50),
  cursor: z.string().max(300).optional(),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
