import type { Call, ParsedRequestOf, ResponseOf, Role, StaffLevel } from '@intercity/core/contract/common/call';
import type { Language } from '@intercity/core/contract/common/fields';
import type { Context } from './context';

export interface Caller {
  id: string;
  language: Language;
  roles: Role[];
  orgId: string | null;
}

/** A caller as admission knows them. */
export type SignedIn = Caller & { name: string; sessionId: string; level: StaffLevel | null };

export type Staff = Caller & { orgId: string };

type CallerOf<C extends Call> = C['access'] extends 'public'
  ? undefined
  : C['access'] extends 'optional'
    ? Pick<Caller, 'id'> | undefined
    : C['access'] extends readonly ('carrier_staff' | 'agency_staff')[]
      ? SignedIn & Staff
      : SignedIn;

export type Incoming<C extends Call> = ParsedRequestOf<C> & {
  caller: CallerOf<C>;
} & (C extends { upload: string } ? { file: Buffer } : unknown);

type Outgoing<C extends Call> = C extends { mediaType: string } ? Buffer : ResponseOf<C>;

/** For a write whose repeat gives its record as it is now. Any other write's repeat gives the stored first answer. */
export interface Repeats<Request, Answer> {
  /** What tells a repeat from a reused key. Stored keys hold a hash of it, so it must never change. */
  sameAs(request: Request): unknown[];
  /** `recordId` is the first answer's `id`, or the one given to `commitNow`. */
  reread(context: Context, request: Request, recordId: string): Promise<Answer>;
}

export interface Route {
  call: Call;
  handle(context: Context, request: never): unknown;
  repeats?: Repeats<never, unknown>;
}

/** Binds a call of the contract to its handler, which gets an admitted caller and validated input. */
export function route<C extends Call>(
  call: C,
  handle: (context: Context, request: Incoming<C>) => Outgoing<C> | Promise<Outgoing<C>>,
  repeats?: Repeats<Incoming<C>, Outgoing<C>>,
): Route {
  return { call, handle, repeats };
}
