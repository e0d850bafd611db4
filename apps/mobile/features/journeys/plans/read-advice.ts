import * as z from 'zod';
import { createStored } from '@/lib/stored';

const MOST_REMEMBERED = 20;

/** The advice that this phone has shown, by `adviceKey`, so that Home stops pressing it. */
export const useReadAdvice = createStored('read-advice', z.object({ keys: z.array(z.string()) }), { keys: [] });

export function markAdviceRead(key: string): void {
  const { keys } = useReadAdvice.getState();
  if (!keys.includes(key)) useReadAdvice.setState({ keys: [...keys, key].slice(-MOST_REMEMBERED) });
}
