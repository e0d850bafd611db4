import * as z from 'zod';
import { createStored } from '../stored';

const useDrafts = createStored('drafts', z.object({ texts: z.record(z.string(), z.string().optional()) }), {
  texts: {},
});

export async function restoreDrafts(): Promise<void> {
  await useDrafts.persist.rehydrate();
}

/** Keeps what is typed and not yet sent, so that neither leaving a screen nor a restart loses it. */
export function useDraft(name: string): { text: string; keep: (text: string) => void } {
  return {
    text: useDrafts(({ texts }) => texts[name] ?? ''),
    keep: (text) => useDrafts.setState(({ texts }) => ({ texts: { ...texts, [name]: text || undefined } })),
  };
}
