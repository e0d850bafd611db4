import type { Call } from '@intercity/core/contract/common/call';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { createStored } from '@/lib/stored';

// Short of memory, Android ends the app while its camera or gallery is open, and starts it afresh with the photo.

const pick = z.object({
  href: z.string(),
  uploadPath: z.string(),
  values: z.record(z.string(), z.unknown()).optional(),
  /** Earlier photos, which were still on their way to the server. */
  unsent: z.array(z.object({ uri: z.string(), width: z.number(), height: z.number() })),
});
type OpenPick = z.output<typeof pick>;

const useOpenPick = createStored('open-pick', z.object({ pick: pick.nullable() }), { pick: null });
let interrupted: OpenPick | null = null;

/** Keeps the form on the phone for as long as the system's picker is open. */
export async function whilePicking<Result>(open: OpenPick, picker: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'android') return picker();
  await useOpenPick.setState({ pick: open });
  return picker().finally(() => void useOpenPick.setState({ pick: null }));
}

/** Tells a screen that hides its photo field at first to show it. */
export function wasPicking({ path }: Pick<Call, 'path'>): boolean {
  return interrupted?.uploadPath === path;
}

export function claimInterruptedPick(upload: Pick<Call, 'path'>): OpenPick | null {
  const claimed = wasPicking(upload) ? interrupted : null;
  if (claimed) interrupted = null;
  return claimed;
}

async function returnToForm(): Promise<void> {
  await useOpenPick.persist.rehydrate();
  interrupted = useOpenPick.getState().pick;
  if (!interrupted) return;
  useOpenPick.setState({ pick: null });
  router.navigate(interrupted.href as Href);
}

/** Reopens, as the app starts, the form whose picker was open when it ended. */
export function InterruptedPickRunner(): null {
  useEffect(() => void returnToForm(), []);
  return null;
}
