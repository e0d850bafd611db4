import { useEffect, type ReactNode } from 'react';
import { useDirection, useLanguage } from '@/lib/i18n/language';

/** Leaves out the gesture library, which would double the first screen's weight. */
export function Host({ children }: { children: ReactNode }): ReactNode {
  const lang = useLanguage();
  const dir = useDirection();
  useEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return children;
}
