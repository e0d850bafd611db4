import type { Call, RequestOf } from '@intercity/core/contract/common/call';
import type { ErrorCode } from '@intercity/core/contract/errors';
import type { Persona, Scene } from './scene';

export interface LooseRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Uint8Array<ArrayBuffer>;
}

/** A request that succeeds, on real records. */
export interface Example {
  call: Call;
  /** Those whose records it names. Everyone else must be refused. `anyone` is everyone whom the call admits. */
  owners: Persona[] | 'anyone';
  request(scene: Scene): Promise<LooseRequest> | LooseRequest;
  /** What another's record is refused with, unless it is `not_found`. */
  refusal?: ErrorCode;
  /** For a call that ignores another's records instead of refusing: whether it did. */
  hadNoEffect?(scene: Scene): Promise<boolean>;
}

type Typed<C extends Call> = RequestOf<C> & Pick<LooseRequest, 'file'>;

export function example<C extends Call>(
  call: C,
  owners: Example['owners'],
  request: (scene: Scene) => Promise<Typed<C>> | Typed<C>,
  others: Pick<Example, 'refusal' | 'hadNoEffect'> = {},
): Example {
  return { call, owners, request: request as Example['request'], ...others };
}

type RecordName = {
  [Name in keyof Scene]: Scene[Name] extends () => Promise<{ id: string }> ? Name : never;
}[keyof Scene];

/** Examples for calls that name one record in their path, and take this body or none. */
export function onRecord(record: RecordName, owners: Example['owners'], calls: Call[], body?: object): Example[] {
  return calls.map((call) => ({
    call,
    owners,
    request: async (scene) => ({ params: { id: (await scene[record]()).id }, body }),
  }));
}
