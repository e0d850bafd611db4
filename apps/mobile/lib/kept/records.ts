import type { QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import { ADDED_FIELDS } from './added-fields';
import { KEPT_CALLS } from './kept-calls';

type Fields = Record<PropertyKey, unknown>;

/** A record that was cut short reads as nothing. */
export function parseRecord(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** Gives each field that the schema misses its value from `ADDED_FIELDS`, or else null. */
function addMissingFields(data: unknown, issues: z.core.$ZodIssue[]): void {
  for (const { path } of issues) {
    const field = path.at(-1);
    const trail = [data as Fields];
    for (const step of path.slice(0, -1)) trail.unshift(trail[0]?.[step] as Fields);
    const [old, owner] = trail.filter((step) => !Array.isArray(step));
    if (old && typeof field === 'string' && !(field in old))
      old[field] = ADDED_FIELDS[field]?.(old as never, owner as never) ?? null;
  }
}

/** Reads what any release kept, in today's shape. */
export function upgraded<Data>(schema: z.ZodType<Data>, data: unknown): z.ZodSafeParseResult<Data> {
  const asItIs = schema.safeParse(data);
  if (asItIs.success) return asItIs;
  try {
    addMissingFields(data, asItIs.error.issues);
  } catch {
    // A damaged record must not keep the others from opening.
    return asItIs;
  }
  const result = schema.safeParse(data, { reportInput: true });
  // A newer server may use a status or a kind that this build does not know. That opened online, and must open offline.
  const isOnlyNewWords = result.error?.issues.every(
    ({ code, input }) => code === 'invalid_value' && typeof input === 'string',
  );
  return isOnlyNewWords ? { success: true, data: data as Data } : result;
}

const keptAnswer = z.object({
  version: z.int().default(0),
  queryKey: z.tuple([z.string()], z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

export interface KeptAnswer {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export function readKeptAnswer(text: string | null): { answer?: KeptAnswer; error?: z.ZodError } {
  const record = keptAnswer.safeParse(parseRecord(text));
  if (!record.success) return { error: record.error };
  const { queryKey, data } = record.data;
  const answer: z.ZodType = KEPT_CALLS.find(({ path }) => path === queryKey[0])?.response ?? z.never();
  const pages = queryKey.at(-1) === 'pages' && z.object({ pages: z.array(answer), pageParams: z.array(z.unknown()) });
  const result = upgraded(pages || answer, data);
  return result.success ? { answer: { ...record.data, data: result.data } } : { error: result.error };
}
