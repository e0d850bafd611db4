import { check, type FieldProblem } from '@intercity/core/contract/common/field-problems';
import type { z } from 'zod';
import { StartupError } from '../config/settings';

const EXPLANATIONS: Partial<Record<FieldProblem, string>> = {
  required: 'is missing',
  invalid: 'is not a valid value (see --help)',
  invalid_phone: 'is not a valid phone number',
  invalid_date: 'must be a day, as in 2027-03-31',
  unknown_town: 'names no known town',
};

/** Validates a command's options with the contract's own fields. */
export function readOptions<Schema extends z.ZodType>(schema: Schema, options: unknown): z.output<Schema> {
  const result = check(schema, options);
  if ('value' in result) return result.value;
  const problems = result.issues.map(
    ({ path, code }) => `--${path.replace(/\.\d+\.?/, ' ').trim()}: ${EXPLANATIONS[code] ?? code.replaceAll('_', ' ')}`,
  );
  throw new StartupError(problems.join('\n'));
}
