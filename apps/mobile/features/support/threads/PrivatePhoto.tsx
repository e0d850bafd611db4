import type { PhotoSize } from '@intercity/core/contract/identity/photos';
import { getThreadPhoto } from '@intercity/core/contract/support/threads';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Image } from '@/components/Image';
import { Sheet } from '@/components/Sheet';
import { colors, radius } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { keyOf } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { useT } from '@/lib/i18n/language';

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read'));
    reader.readAsDataURL(blob);
  });
}

/** It takes the user's token, so it is fetched as a call. It is never written to the phone's image cache. */
function Picture({ id, size }: { id: string; size: PhotoSize }): ReactNode {
  const t = useT();
  const request = { params: { id }, query: { size } };
  const { data: uri, error } = useQuery({
    queryKey: keyOf(getThreadPhoto, request),
    queryFn: async ({ signal }) => dataUrlOf(await api(getThreadPhoto, request, { signal })),
    staleTime: 'static',
  });
  if (error) return <ErrorBanner error={error} />;
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy="none"
      contentFit={size === 'large' ? 'contain' : 'cover'}
      accessibilityLabel={t('support.thread.photo')}
      style={styles[size]}
    />
  );
}

export function PrivatePhoto({ id }: { id: string }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('support.thread.photo')} onPress={() => setOpen(true)}>
        <Picture id={id} size="small" />
      </Touchable>
      <Sheet visible={isOpen} title={t('support.thread.photo')} onClose={() => setOpen(false)}>
        <Picture id={id} size="large" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  small: { width: 200, height: 150, borderRadius: radius.small, backgroundColor: colors.track },
  large: { width: '100%', aspectRatio: 2 / 3 },
});
