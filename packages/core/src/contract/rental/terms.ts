import * as z from 'zod';
import { amount, amountInput, choiceInput, flagInput, wholeNumberInput } from '../common/fields';

/** Bring it back as it was, bring it back full, or the agency pays for the fuel. */
export const FUEL_POLICIES = ['same_level', 'full_to_full', 'included'] as const;
export const INSURANCES = ['comprehensive', 'third_party', 'none'] as const;

/** What a vehicle may do, and what the extras cost. A term that the agency has not stated is absent. */
export const terms = z
  .object({
    outOfTown: z.boolean(),
    offRoad: z.boolean(),
    /** 0 is unlimited. */
    kmPerDay: z.int(),
    extraKmMRU: amount,
    fuelPolicy: z.enum(FUEL_POLICIES),
    /** For each eighth of a tank that is missing. */
    fuelEighthMRU: amount,
    lateHourMRU: amount,
    insurance: z.enum(INSURANCES),
    minAge: z.int(),
  })
  .partial();
export type Terms = z.output<typeof terms>;
export const TERM_NAMES = terms.keyof().options;

/** A term that is left out stays as it is, and null withdraws it. */
export const termChanges = z.object({
  outOfTown: flagInput.nullish(),
  offRoad: flagInput.nullish(),
  kmPerDay: wholeNumberInput(0, 5000).nullish(),
  extraKmMRU: amountInput(0, 10_000).nullish(),
  fuelPolicy: choiceInput(FUEL_POLICIES).nullish(),
  fuelEighthMRU: amountInput(0, 100_000).nullish(),
  lateHourMRU: amountInput(0, 100_000).nullish(),
  insurance: choiceInput(INSURANCES).nullish(),
  minAge: wholeNumberInput(16, 99).nullish(),
});
export type TermChanges = z.output<typeof termChanges>;
