import type { Call } from '@intercity/core/contract/common/call';
import type { photoQuery, PhotoSize } from '@intercity/core/contract/identity/photos';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { ErrorBanner } from './Banner';
import { Image } from './Image';
import { Sheet } from './Sheet';
import { colors, radius } from './tokens';
import { Touchable } from './Touchable';
import { keyOf } from '@/lib/api/cache';
import { api } from '@/lib/api/client';

interface Props {
  call: Omit<Call, 'body'> & { params: z.ZodObject; query: typeof photoQuery; response: z.ZodFile };
  params: Record<string, string>;
  label: string;
  /** Three fit in a row. */
  small?: boolean;
}

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read'));
    reader.readAsDataURL(blob);
  });
}

/** It takes the user's token, so it is fetched as a call. It is never written to the phone's image cache. */
function Picture({ call, params, label, small, size }: Props & { size: PhotoSize }): ReactNode {
  const request = { params, query: { size } };
  const { data: uri, error } = useQuery({
    queryKey: keyOf(call, request),
    queryFn: async ({ signal }) => dataUrlOf(await api(call, request, { signal })),
    staleTime: 'static',
  });
  if (error) return <ErrorBanner error={error} />;
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy="none"
      contentFit={size === 'large' ? 'contain' : 'cover'}
      accessibilityLabel={label}
      style={[styles[size], small && size === 'small' && styles.thumbnail]}
    />
  );
}

export function PrivatePhoto(photo: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={photo.label} onPress={() => setOpen(true)}>
        <Picture {...photo} size="small" />
      </Touchable>
      <Sheet visible={isOpen} title={photo.label} onClose={() => setOpen(false)}>
        <Picture {...photo} size="large" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  small: { width: 200, height: 150, borderRadius: radius.small, backgroundColor: colors.track },
  thumbnail: { width: 88, height: 66 },
  large: { width: '100%', aspectRatio: 2 / 3 },
});
