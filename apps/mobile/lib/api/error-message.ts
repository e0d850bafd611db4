import type { FieldIssue } from '@intercity/core/contract/common/field-problems';
import type { Translate } from '../i18n/language';
import { ApiError } from './api-error';

export function issueMessage({ code, limit }: Omit<FieldIssue, 'path'>, t: Translate): string {
  return t(`problems.${code}`, { limit });
}

export function errorMessage(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError)) return t('errors.internal');
  const issue = error.details.fields?.[0];
  if (issue) return issueMessage(issue, t);
  // A newer server may send a code that this build does not know.
  return t(`errors.${error.code}`, { ...error.details, defaultValue: t('errors.internal') });
}
