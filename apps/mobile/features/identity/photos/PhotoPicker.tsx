import { lazy, Suspense, type ReactNode } from 'react';
import type { PhotoFieldProps } from './PhotoField';

const PhotoField = lazy(() => import('./PhotoField').then((module) => ({ default: module.PhotoField })));

/** Loaded apart: several routes use it, which would otherwise put the picker's libraries in the web's first screen. */
export function PhotoPicker(props: PhotoFieldProps): ReactNode {
  return (
    <Suspense>
      <PhotoField {...props} />
    </Suspense>
  );
}
