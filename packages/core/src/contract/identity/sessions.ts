import * as z from 'zod';
import { defineCall } from '../common/call';
import { byId, done, id, instant, pageOf, pageQuery } from '../common/fields';

const session = z.object({
  id,
  /** The one that is asking. */
  current: z.boolean(),
  /** Empty if the phone gave no name. */
  device: z.string(),
  createdAt: instant,
  /** To within half an hour. */
  lastUsedAt: instant,
});
export type Session = z.output<typeof session>;

export const listSessions = defineCall({
  summary: 'The account’s signed-in phones, newest first',
  method: 'GET',
  path: '/me/sessions',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(session),
});

export const revokeSession = defineCall({
  summary: 'Sign a phone out at once; it erases what it kept when it next reaches the server',
  method: 'DELETE',
  path: '/me/sessions/:id',
  access: 'signed_in',
  params: byId,
  response: done,
});
