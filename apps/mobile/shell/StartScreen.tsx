import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguageChoice } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';
import { homeOf } from '@/features/identity';

export function StartScreen(): ReactNode {
  const { user } = useSession();
  const { chosen } = useLanguageChoice();
  if (!user) return <Redirect href={chosen ? '/phone' : '/language'} />;
  return <Redirect href={user.name ? homeOf(user) : '/name'} />;
}
