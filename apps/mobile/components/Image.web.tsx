import type { ImageProps } from 'expo-image';
import { lazy, Suspense, type ReactNode } from 'react';

const LoadedImage = lazy(async () => ({ default: (await import('expo-image')).Image }));

/** Its library is downloaded with the first photo, which buying a seat never shows. */
export function Image(props: ImageProps): ReactNode {
  return (
    <Suspense>
      <LoadedImage {...props} />
    </Suspense>
  );
}
