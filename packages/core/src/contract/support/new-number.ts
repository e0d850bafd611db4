import * as z from 'zod';
import { defineCall } from '../common/call';
import { id, phoneInput } from '../common/fields';

export const moveAccount = defineCall({
  summary: 'Move an account to its owner’s new number, and sign all its phones out',
  method: 'POST',
  path: '/support/account-moves',
  access: ['support'],
  body: z
    .object({ phone: phoneInput, newPhone: phoneInput })
    .refine(({ phone, newPhone }) => phone !== newPhone, { path: ['newPhone'], error: 'repeated' }),
  response: z.object({ id, name: z.string(), phone: z.string() }),
});
