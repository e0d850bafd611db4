import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/lib/session/store';
import { homeOf } from '@/features/identity';
import { useAskedLink } from './asked-link';

export function AuthLayout(): ReactNode {
  const { user } = useSession();
  const { href } = useAskedLink();
  useEffect(() => () => useAskedLink.setState({ href: null }), []);
  if (user?.name) return <Redirect href={href ?? homeOf(user)} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!user}>
        <Stack.Screen name="language" />
        <Stack.Screen name="phone" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null}>
        <Stack.Screen name="name" />
      </Stack.Protected>
    </Stack>
  );
}
