import type { QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import { KEPT_CALLS } from './kept-calls';
import { parseRecord, upgraded } from './records';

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
