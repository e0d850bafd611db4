import * as z from 'zod';
import { ADDED_FIELDS } from './added-fields';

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
