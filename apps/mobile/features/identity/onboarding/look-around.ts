import { router } from 'expo-router';
import * as z from 'zod';
import { useSession } from '@/lib/session/store';
import { createStored } from '@/lib/stored';

/** Whoever went past sign-in once starts at Home from then on. */
export const useVisit = createStored('visit', z.object({ isLookingAround: z.boolean() }), { isLookingAround: false });

export function lookAround(): void {
  useVisit.setState({ isLookingAround: true });
  useSession.setState({ endedBy: null });
  router.replace('/traveller');
}
