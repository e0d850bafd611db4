import type { z } from 'zod';

/** Why one field was refused. A schema names its own as the issue's message; the app translates each. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_small',
  'too_big',
  'too_short',
  'too_long',
  'invalid_characters',
  'invalid_phone',
  'phone_not_mauritanian',
  'wallet_not_mauritanian',
  'invalid_code',
  'invalid_number',
  'ambiguous_number',
  'not_whole',
  'too_many_decimals',
  'invalid_date',
  'in_the_past',
  'ends_before_start',
  'unknown_town',
  'same_town',
  'invalid_seat',
  'repeated',
  'out_of_order',
  'no_seats',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export interface FieldIssue {
  /** Dotted, as in `passengers.0.name`. */
  path: string;
  code: FieldProblem;
  /** The bound that was passed, for `too_*`. */
  limit?: number;
}

function problemOf(issue: z.core.$ZodIssue): Omit<FieldIssue, 'path'> {
  const named = FIELD_PROBLEMS.find((problem) => problem === issue.message);
  if (named) return { code: named };
  if (issue.code === 'too_big')
    return { code: issue.origin === 'string' ? 'too_long' : 'too_big', limit: Number(issue.maximum) };
  if (issue.code === 'too_small')
    return { code: issue.origin === 'string' ? 'too_short' : 'too_small', limit: Number(issue.minimum) };
  return { code: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
}

const MAX_ISSUES = 20;

/** Validates for the server and for forms alike. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { value: z.output<Schema> } | { issues: FieldIssue[] } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  return {
    issues: result.error.issues
      .slice(0, MAX_ISSUES)
      .map((issue) => ({ path: issue.path.join('.'), ...problemOf(issue) })),
  };
}
