import type { ErrorCode } from '@intercity/core/contract/errors';
import type { FieldIssue } from '@intercity/core/contract/common/field-problems';

/** The server's codes, and `network` when no answer came. */
export type FailureCode = ErrorCode | 'network';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 when no answer came. */
    readonly status = 0,
    readonly details: Record<string, unknown> & { fields?: FieldIssue[] } = {},
  ) {
    super(code);
    this.name = 'ApiError';
  }
}

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
