import type { Call, Role } from '@intercity/core/contract/common/call';
import { errorEnvelope } from '@intercity/core/contract/errors';
import * as undici from 'undici';
import { MODULES } from '../../src/server/server';
import type { Example, LooseRequest } from './example';
import type { Persona } from './scene';
import { WRITTEN_EXAMPLES } from './examples/all';

const CALLS = MODULES.flatMap(({ routes }) => routes.map(({ call }) => call));
const nameOf = ({ method, path }: Call): string => `${method} ${path}`;

/** One or more for each call that the server serves. A call with none written is tried with no input. */
export const EXAMPLES = CALLS.flatMap((call): Example[] => {
  const written = WRITTEN_EXAMPLES.filter((example) => example.call === call);
  return written.length > 0 ? written : [{ call, owners: 'anyone', request: () => ({}) }];
}).map((example) => [nameOf(example.call), example] as const);

const STAFF_ROLES: Record<Persona, Role | undefined> = {
  traveller: undefined,
  carrier: 'carrier_staff',
  agency: 'agency_staff',
  agent: 'support',
  otherTraveller: undefined,
  otherCarrier: 'carrier_staff',
  otherAgency: 'agency_staff',
};
export const PERSONAS = Object.keys(STAFF_ROLES) as Persona[];

export function admits({ access }: Call, persona: Persona): boolean {
  return typeof access === 'string' || access.some((role) => role === 'traveller' || role === STAFF_ROLES[persona]);
}

/** Those for whom an example must succeed. */
export function rightfulCallers({ call, owners }: Example): Persona[] {
  return owners === 'anyone' ? PERSONAS.filter((persona) => admits(call, persona)).slice(0, 1) : owners;
}

export interface Answer {
  status: number;
  /** The error's code, if the answer is in the error envelope. */
  code: string | undefined;
  text: string;
}

export interface RawRequest extends LooseRequest {
  /** Sent as it is, in place of `body`. */
  rawBody?: string;
  headers?: Record<string, string>;
}

const asText = (value: unknown): string =>
  Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();

function payload(call: Call, { body, file, rawBody }: RawRequest): undici.FormData | string | undefined {
  if (call.method === 'GET') return undefined;
  if (!call.upload || !file) return rawBody ?? JSON.stringify(body);
  const form = new undici.FormData();
  form.set(call.upload, new Blob([file]), 'photo.jpg');
  return form;
}

/** Unlike the typed client, it sends anything and checks nothing. Thousands go through it, so it spares fetch's cost. */
export async function send(
  baseUrl: string,
  token: string | undefined,
  call: Call,
  request: RawRequest,
): Promise<Answer> {
  const path = call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(asText(request.params?.[name])));
  const url = new URL(path, baseUrl);
  for (const [name, value] of Object.entries(request.query ?? {}))
    for (const item of Array.isArray(value) ? value.slice(0, 200) : [value])
      url.searchParams.append(name, asText(item));
  const { statusCode: status, body } = await undici.request(url, {
    method: call.method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...request.headers },
    body: payload(call, request),
  });
  const text = await body.text();
  return { status, text, code: status < 400 ? undefined : errorEnvelope.parse(JSON.parse(text)).error.code };
}
