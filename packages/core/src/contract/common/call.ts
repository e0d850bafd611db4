import type { z } from 'zod';

export const ROLES = ['traveller', 'carrier_staff', 'agency_staff', 'support'] as const;
export type Role = (typeof ROLES)[number];
export type StaffLevel = 'driver' | 'clerk' | 'manager';

/** `public` ignores any token; `optional` reads one if it is sent; a list of roles admits any of them. */
export type Access = 'public' | 'optional' | 'signed_in' | readonly Role[];

/** One HTTP call, described once for the server, the app and the OpenAPI file. */
export interface Call {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  /**
   * The least level at which a company's staff may make it, `manager` unless given. Where travellers may make the call
   * too, staff below that level make it as travellers.
   */
  level?: StaffLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** 200 unless given. */
  status?: 201;
  /** Takes one file, as the multipart field of this name. */
  upload?: string;
  /** Answers with bytes of this media type instead of JSON. */
  mediaType?: string;
}

export function defineCall<const Definition extends Call>(call: Definition): Definition {
  return call;
}

type Part = 'params' | 'query' | 'body';

/** Beside a record's id, a query or a body whose every field is optional may be left out. */
type OptionalPart<C extends Call> = C extends { params: unknown }
  ? { [P in Part & keyof C]: object extends z.input<C[P]> ? P : never }[Part & keyof C]
  : never;

/** What a client sends. */
export type RequestOf<C extends Call> = { [P in Exclude<Part & keyof C, OptionalPart<C>>]: z.input<C[P]> } & {
  [P in Part & keyof C]?: z.input<C[P]>;
};
/** What the server reads, once validated. */
export type ParsedRequestOf<C extends Call> = { [P in Part & keyof C]: z.output<C[P]> };
export type ResponseOf<C extends Call> = z.output<C['response']>;
