import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { homeOf } from '@/features/identity';
import { useVisit } from '@/features/identity/onboarding/look-around';
import { useLanguageChoice } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';

/** Leads to the first step that is still to do. */
export function ToOnboarding(): ReactNode {
  const { user } = useSession();
  const { chosen } = useLanguageChoice();
  if (user) return <Redirect href="/name" />;
  return <Redirect href={chosen ? '/phone' : '/language'} />;
}

export function StartScreen(): ReactNode {
  const { user } = useSession();
  const { isLookingAround } = useVisit();
  if (user?.name) return <Redirect href={homeOf(user)} />;
  return isLookingAround ? <Redirect href="/traveller" /> : <ToOnboarding />;
}
