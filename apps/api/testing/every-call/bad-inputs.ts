import type { Call } from '@intercity/core/contract/common/call';
import type { RawRequest } from './calls';
import { fieldsOf, withValue, type Schema } from './fields';

export interface BadInput {
  label: string;
  apply(request: RawRequest): RawRequest;
  /** Otherwise the value may be odd but legal, and only a server error is wrong. */
  mustBeRefused: boolean;
}

const NEVER_VALID: Record<string, unknown> = {
  '10,000 letters': 'x'.repeat(10_000),
  '2,000 items': Array.from({ length: 2000 }, () => 1),
  'the largest number': Number.MAX_VALUE,
};
const ANY_FIELD = [null, true, { toString: 1 }, [[]]];
const NUMBERS = [-1, 0, 0.001, 2 ** 31];
const TEXTS = [
  '',
  'a\u0000b',
  '\ud800',
  `'";%_\\`,
  'constructor',
  '1e999999',
  '2099-12-31',
  '2000-01-01T00:00:00+23:59',
  '00000000-0000-0000-0000-000000000000',
];
const CURSORS = ['2027-02-30T00:00:00Z|00000000-0000-0000-0000-000000000000', '1e400|1e400|\u0000', 'NaN|x'];

/** Values of the wrong type, hostile ones of the right type, and those at and past each stated bound. */
function oddValues(choices: Schema[], name: unknown): unknown[] {
  const takes = (...types: string[]): boolean =>
    choices.some(({ type }) => [type].flat().some((one) => types.includes(String(one))));
  return [
    ...ANY_FIELD,
    ...(takes('number', 'integer') ? NUMBERS : []),
    ...(takes('string') ? TEXTS : ['text']),
    ...(name === 'cursor' ? CURSORS.map((key) => Buffer.from(key).toString('base64url')) : []),
    ...choices.flatMap(({ maximum }) => (maximum === undefined ? [] : [maximum, maximum + 1])),
    ...choices.flatMap(({ maxLength }) => (maxLength === undefined ? [] : ['9'.repeat(maxLength)])),
  ];
}

function fieldInputs(call: Call): BadInput[] {
  return fieldsOf(call).flatMap(({ path, choices }) => {
    const input = (label: string, value: unknown, mustBeRefused: boolean): BadInput => ({
      label: `${path.join('.')} = ${label}`,
      apply: (request) => withValue(request, path, value) as RawRequest,
      mustBeRefused,
    });
    // An empty part of a path makes it another call's. In a query, a number is only text.
    const odd = oddValues(choices, path.at(-1)).filter((value) => path[0] !== 'params' || value !== '');
    return [
      ...Object.entries(NEVER_VALID).map(([label, value]) =>
        input(label, value, path[0] !== 'query' || typeof value !== 'number'),
      ),
      ...odd.map((value) => input(JSON.stringify(value).slice(0, 40), value, path[0] === 'params')),
    ];
  });
}

function wholeInputs(call: Call): BadInput[] {
  const changes: Record<string, RawRequest> = {
    ...(call.body && {
      'broken JSON': { rawBody: '{"a":' },
      'a list for a body': { rawBody: '[]' },
      'a body nested 50,000 deep': { rawBody: '['.repeat(50_000) + ']'.repeat(50_000) },
      'a body of 1 MB': { body: { padding: 'x'.repeat(1_000_000) } },
      'an unknown character set': { headers: { 'content-type': 'application/json; charset=klingon' } },
      'false compression': { headers: { 'content-encoding': 'gzip' } },
    }),
    ...(call.method !== 'GET' && { 'a long idempotency key': { headers: { 'idempotency-key': 'k'.repeat(5000) } } }),
    ...(call.upload && {
      'no file': { file: undefined },
      'an empty file': { file: new Uint8Array() },
      'a cut JPEG': { file: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) },
      'a file of 16 MB': { file: new Uint8Array(16 * 1024 * 1024) },
    }),
  };
  return Object.entries(changes).map(([label, change]) => ({
    label,
    apply: (request) => ({ ...request, ...change }),
    mustBeRefused: true,
  }));
}

/** Ways to spoil a good request, one field at a time, read from the call's own schemas. */
export function badInputsFor(call: Call): BadInput[] {
  return [...fieldInputs(call), ...wholeInputs(call)];
}
