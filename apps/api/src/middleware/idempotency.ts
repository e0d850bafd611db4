import { hash } from 'node:crypto';
import type { Context } from '../kernel/context';
import { holdLastCommit, type HeldCommit } from '../db/held-commit';
import { DatabaseUnavailable, type Sql } from '../db/sql';
import type { Caller, Route } from '../kernel/route';
import { Refusal } from '../lib/refusal';
import { turnsAt } from '../lib/turns';
import { findFirstResult, NOBODY, recordFirstResult, type FirstResult, type OwnedKey } from './idempotency-keys';

export interface Write {
  caller: (Pick<Caller, 'id'> & Partial<Caller>) | undefined;
  params: unknown;
  query: unknown;
  body: unknown;
  file: Buffer | undefined;
}

interface KeyedWrite extends OwnedKey {
  route: Route;
  write: Write;
  requestHash: string;
}

/** Thrown to undo a write whose key turns out to be used already. */
class KeyIsUsed extends Error {}

const sameKey = turnsAt('the first request with this key', { atOnce: 1, waitMs: 20_000 });

const idIn = (record: unknown): string | undefined => (record as { id?: string } | undefined)?.id;

function hashOf({ keys }: Context, { call, repeats }: Route, write: Write): string {
  const { params, query, body, file } = write;
  const parts = repeats?.sameAs(write as never) ?? [
    call.method,
    call.path,
    params,
    query,
    body,
    file && hash('sha256', file),
  ];
  // Four digits would be found again from any hash.
  return keys.digest(JSON.stringify(parts, (name, value: unknown) => (name === 'passcode' ? undefined : value)));
}

function firstAnswer(context: Context, { route, write, requestHash }: KeyedWrite, first: FirstResult): unknown {
  if (first.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
  if (first.answerSealed) return JSON.parse(context.keys.unseal(first.answerSealed));
  if (first.resultId && route.repeats) return route.repeats.reread(context, write as never, first.resultId);
  throw new Refusal('already_done');
}

/** An SMS or a file cannot be rolled back, and must not be waited for inside a transaction. */
function committingFirst({ sms, photoFiles }: Context, held: HeldCommit): Pick<Context, 'sms' | 'photoFiles'> {
  return {
    sms: { ...sms, send: (...message) => held.commit().then(() => sms.send(...message)) },
    photoFiles: { ...photoFiles, write: (...file) => held.commit().then(() => photoFiles.write(...file)) },
  };
}

/**
 * Repeats are rare, so the handler runs first. The key and the answer then join its last transaction, which costs one
 * query. If the key is there already, that transaction is rolled back and the first answer is given.
 */
async function runOnce(context: Context, keyed: KeyedWrite): Promise<unknown> {
  const { route, write, requestHash } = keyed;
  let key = 'unchecked' as 'unchecked' | 'new' | 'recorded';

  async function assertNew(db: Sql): Promise<void> {
    if (key !== 'unchecked') return;
    if (await findFirstResult({ ...context, db }, keyed)) throw new KeyIsUsed();
    key = 'new';
  }
  const held = holdLastCommit(context.db, assertNew);
  async function commitWith(result: Pick<FirstResult, 'answerSealed' | 'resultId'>): Promise<void> {
    const mayNameOthers = write.caller?.roles?.some((role) => role !== 'traveller') ?? true;
    await held.finish((db) => recordFirstResult({ ...context, db }, keyed, { ...result, requestHash, mayNameOthers }));
    key = 'recorded';
  }
  const commitNow: Context['commitNow'] = (resultId) =>
    resultId ? commitWith({ resultId, answerSealed: null }) : held.finish(assertNew);

  try {
    const answer = await route.handle(
      { ...context, ...committingFirst(context, held), db: held.db, commitNow },
      write as never,
    );
    if (key === 'recorded') return answer;
    if (route.repeats) await commitNow(idIn(answer) ?? idIn(write.params));
    else await commitWith({ resultId: null, answerSealed: context.keys.seal(JSON.stringify(answer)) });
    return answer;
  } catch (error) {
    // What was written before a refusal stands, as a wrong code's count must. After any other failure, nothing does.
    if (!(error instanceof Refusal)) await held.abandon();
    // A locked phone gets no answer that depends on the code, or the guessing could go on.
    const mayBeRepeat =
      key !== 'recorded' && !(error instanceof DatabaseUnavailable) && (error as Refusal).code !== 'phone_locked';
    const first = mayBeRepeat ? await findFirstResult({ ...context, db: held.db }, keyed) : undefined;
    await (first ? held.abandon() : held.finish(() => Promise.resolve()));
    if (!first) throw error;
    return await firstAnswer(context, keyed, first);
  } finally {
    await held.abandon();
  }
}

/** Handles a write once for its `Idempotency-Key`, and gives every repeat the first result. A refusal uses up no key. */
export function handleOnce(context: Context, route: Route, write: Write, key: string): Promise<unknown> {
  const requestHash = hashOf(context, route, write);
  // With no token to say whose key it is, only the same key on the same request is a repeat.
  const owned = write.caller
    ? { userId: write.caller.id, key }
    : { userId: NOBODY, key: context.keys.digest(requestHash + key) };
  return sameKey.take(owned.userId + owned.key, () => runOnce(context, { ...owned, route, write, requestHash }));
}
