import { isDeepStrictEqual } from 'node:util';
import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { errorEnvelope } from '@intercity/core/contract/errors';

export interface Reply<Body> {
  status: number;
  /** The error's code, for a refusal. */
  code: string | undefined;
  details: Record<string, unknown> | undefined;
  body: Body;
  headers: Headers;
}

type Sending<C extends Call> = RequestOf<C> & { headers?: Record<string, string>; file?: Uint8Array<ArrayBuffer> };
type Arguments<C extends Call> = keyof RequestOf<C> extends never ? [request?: Sending<C>] : [request: Sending<C>];

export interface Client {
  /** Makes a call, whatever its outcome. */
  attempt<C extends Call>(call: C, ...request: Arguments<C>): Promise<Reply<ResponseOf<C>>>;
  /** Makes a call that must succeed. */
  call<C extends Call>(call: C, ...request: Arguments<C>): Promise<ResponseOf<C>>;
}

interface LooseRequest {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  file?: Uint8Array<ArrayBuffer>;
}

function bodyOf(call: Call, { body, file }: LooseRequest): FormData | string | undefined {
  if (!call.upload || !file) return body === undefined ? undefined : JSON.stringify(body);
  const form = new FormData();
  form.set(call.upload, new Blob([file]), 'photo.jpg');
  return form;
}

/** Calls the API over HTTP, and fails on any answer that has more, less or other than the contract says. */
export function clientOf(baseUrl: string, accessToken?: string, headers: Record<string, string> = {}): Client {
  async function attempt(call: Call, request: LooseRequest = {}): Promise<Reply<unknown>> {
    const url = new URL(
      call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(request.params?.[name] ?? '')),
      baseUrl,
    );
    for (const [name, value] of Object.entries(request.query ?? {}))
      if (value !== undefined) url.searchParams.set(name, value);
    const response = await fetch(url, {
      method: call.method,
      headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...headers, ...request.headers },
      body: bodyOf(call, request),
    });
    const reply = { status: response.status, headers: response.headers, code: undefined, details: undefined };
    if (response.status === 304) return { ...reply, body: undefined };
    if (response.ok && call.mediaType) return { ...reply, body: Buffer.from(await response.arrayBuffer()) };
    const body: unknown = await response.json();
    if (!response.ok) {
      const { code, details } = errorEnvelope.parse(body).error;
      return { ...reply, code, details, body };
    }
    if (!isDeepStrictEqual(call.response.parse(body), body))
      throw new Error(`${call.path} sent fields outside its contract: ${JSON.stringify(body)}`);
    return { ...reply, body };
  }
  async function succeed(call: Call, request?: LooseRequest): Promise<unknown> {
    const { status, code, body } = await attempt(call, request);
    if (code) throw new Error(`${call.method} ${call.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return { attempt, call: succeed } as Client;
}
