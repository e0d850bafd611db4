import * as z from 'zod';
import { defineCall } from '../common/call';
import { amount, choiceInput, dayInput, id, instant, languageInput, pageOf, pageQuery } from '../common/fields';
import { COMPANY_STAFF } from '../identity';

/** Days in Nouakchott, both included. */
export const dayRange = z
  .object({ from: dayInput, to: dayInput })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' });
export type DayRange = z.output<typeof dayRange>;

const takings = z.object({
  /** At the seller's price: what points paid for is included, since the operator bears it. So is credit from a change. */
  walletMRU: amount,
  /** Of wallet sales, with credit that a change carried away. */
  refundsMRU: amount,
  /** Taken at the counter, less what was given back there. */
  cashMRU: amount,
  commissionMRU: amount,
});
export type Takings = z.output<typeof takings>;

const seatsOfDay = z.object({ day: z.iso.date(), filled: z.int(), offered: z.int() });
export type SeatsOfDay = z.output<typeof seatsOfDay>;

const money = takings.extend({
  /** The part of `walletMRU` that travellers paid in points. */
  pointsMRU: amount,
  payoutsMRU: amount,
  /** What the operator owes now, whatever the period. Below zero, the company has been paid ahead. */
  dueMRU: amount,
  commissionPercent: amount,
  /** The days on which money moved. */
  days: z.array(takings.extend({ day: z.iso.date() })),
  /** The days on which trips leave. A seat is filled if it is sold for any part of the way. */
  seats: z.array(seatsOfDay),
  /** `id` is null where no one was recorded, and `name` also once the account is deleted. */
  clerks: z.array(z.object({ id: id.nullable(), name: z.string().nullable(), takenMRU: amount, givenBackMRU: amount })),
  /** Newest first. One with no reference stands for the sales from before pay-outs were recorded. */
  payouts: z.array(z.object({ id: z.string(), at: instant, amountMRU: amount, reference: z.string().nullable() })),
});
export type Money = z.output<typeof money>;

/** What money was taken for. */
const source = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('trip'), id, originCity: z.string(), destCity: z.string(), departAt: instant }),
  z.object({ kind: z.literal('vehicle'), id, name: z.string(), plate: z.string().nullable() }),
]);
export type Source = z.output<typeof source>;

export const getMoney = defineCall({
  summary: 'The company’s money over a period, and the balance that is due to it',
  method: 'GET',
  path: '/org/money',
  access: COMPANY_STAFF,
  query: dayRange,
  response: money,
});

export const listTakings = defineCall({
  summary: 'The money of a period by trip or vehicle, the highest takings first',
  method: 'GET',
  path: '/org/takings',
  access: COMPANY_STAFF,
  query: dayRange.safeExtend(pageQuery),
  response: pageOf(takings.extend({ id, source })),
});

export const getStatement = defineCall({
  summary: 'Each movement of a period, as CSV for a spreadsheet',
  method: 'GET',
  path: '/org/statement',
  access: COMPANY_STAFF,
  query: dayRange.safeExtend({
    /** Of the headings and the towns. The account's unless given. */
    lang: languageInput.optional(),
    /** Where decimals have a comma, Excel splits on semicolons. */
    separator: choiceInput(['comma', 'semicolon']).optional(),
  }),
  response: z.string(),
  mediaType: 'text/csv; charset=utf-8',
});
