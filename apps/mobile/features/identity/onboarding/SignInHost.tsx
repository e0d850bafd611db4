import type { ReactNode } from 'react';
import { onDemand } from '@/components/on-demand';
import { useSignInRequest } from '@/lib/session/sign-in-request';

const SignInSheet = onDemand(async () => (await import('./SignInSheet')).SignInSheet);

export function SignInHost(): ReactNode {
  return useSignInRequest().isOpen && <SignInSheet />;
}
