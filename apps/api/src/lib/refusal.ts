import { ERRORS, type ErrorCode } from '@intercity/core/contract/errors';
import type { FieldProblem } from '@intercity/core/contract/common/field-problems';

/** A request that the server declines, with a stable code. Throwing one inside a transaction rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(ERRORS[code][1]);
  }
}

export function invalidField(path: string, code: FieldProblem): Refusal {
  return new Refusal('invalid_input', { fields: [{ path, code }] });
}

/** Someone else's record gets the same answer as a missing one. */
export function found<Record>(record: Record | null | undefined | false): Record {
  if (record === undefined || record === null || record === false) throw new Refusal('not_found');
  return record;
}
