import { compact } from '../text';

/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V pairs, so that a code can be read out and typed. */
export const TICKET_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY34679';
export const TICKET_CODE_LENGTH = 8;

export function readTicketCode(typed: string): string {
  return compact(typed).replace(/-/g, '').toUpperCase();
}

/** "ACDE-FHJK" */
export function groupTicketCode(code: string): string {
  return `${code.slice(0, TICKET_CODE_LENGTH / 2)}-${code.slice(TICKET_CODE_LENGTH / 2)}`;
}
