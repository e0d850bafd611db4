import pg from 'pg';
import { expect, it } from 'vitest';
import { createLogger } from './logger';

function logged(fields: object, message = 'failed'): string {
  let line = '';
  createLogger('info', { write: (text) => void (line += text) }).error(fields, message);
  return line;
}

it.each([
  ['a field', { user: { walletPhone: 'secret' } }, 'secret'],
  ['a spaced phone', { reason: 'no route to +222 36 12 34 56' }, '36 12'],
  ['Arabic digits', { reason: 'رمز ٤٨٢١' }, '٤٨٢١'],
  ['a token', { err: new Error('bad eyJhbGciOiJIUzI1NiJ9.eyJ1In0.c2ln') }, 'eyJ'],
  ['a wallet’s own words', { err: new Error('Wrong passcode 482193') }, '482193'],
  ['a query', { err: new Error('x', { cause: new Error('GET http://sms.test/send?password=secret') }) }, 'secret'],
  ['a database address', { err: new Error('postgres://intercity:secret@db.test/intercity') }, 'secret'],
  ['an HTTP client’s request', { err: Object.assign(new Error('x'), { config: { data: 'secret' } }) }, 'secret'],
  ['a quoted value', { err: new Error('invalid input syntax for type uuid: "secret"') }, 'secret'],
])('keeps %s out of the log', (_where, fields, secret) => {
  expect(logged(fields)).not.toContain(secret);
});

it('keeps what it takes to find a database fault, without the row', () => {
  const paymentId = '12345678-1234-4234-8234-123456789012';
  const err = Object.assign(new pg.DatabaseError('duplicate key', 0, 'error'), {
    code: '23505',
    constraint: 'users_phone_key',
    detail: 'Key (phone)=(+22236123456) already exists.',
  });
  const line = logged({ err, paymentId }, 'no account for 36123456');
  expect(line).not.toContain('36123456');
  expect(JSON.parse(line)).toMatchObject({
    paymentId,
    err: { type: 'DatabaseError', message: 'duplicate key', code: '23505', constraint: 'users_phone_key' },
  });
});
