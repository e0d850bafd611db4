import { compact } from '@intercity/core/rules/text';

export const HOME_CALLING_CODE = '+222';

export function hasCountryCode(typed: string): boolean {
  return /^(\+|00)/.test(compact(typed));
}
