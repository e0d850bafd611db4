import { getManifest, type Manifest } from '@intercity/core/contract/transport/boarding';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useApiQuery } from '@/lib/api/hooks';

const POLL_MS = 20_000;

/** Every screen of one trip reads it from the manifest, which is kept on the phone. The child draws the whole screen. */
export function WithManifest({ children }: { children: (manifest: Manifest) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getManifest, { params: { id } }, { keep: true, poll: POLL_MS });
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
