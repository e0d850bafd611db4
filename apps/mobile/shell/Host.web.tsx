import { validateWithoutEval } from '@intercity/core/contract/common/without-eval';
import { useEffect, type ReactNode } from 'react';
import { useDirection, useLanguage } from '@/lib/i18n/language';

/** Long enough for the first screen to have the network to itself. */
const PRECACHE_DELAY_MS = 1500;

validateWithoutEval();

/** A screen's file is missing: if a release has replaced this page's files, the same address opens in that release. */
async function reloadIfReplaced(): Promise<void> {
  const scriptOf = (page: Document): unknown => page.querySelector('script[src^="/app/"]')?.getAttribute('src');
  const latest = scriptOf(new DOMParser().parseFromString(await (await fetch('/app/')).text(), 'text/html'));
  if (latest && latest !== scriptOf(document)) window.location.reload();
}

window.addEventListener('vite:preloadError', () => void reloadIfReplaced().catch(() => undefined));

function keepAppOffline(): (() => void) | undefined {
  // Browsers offer service workers only over HTTPS and on localhost. Without one, the app needs a network to start.
  if (__DEV__ || !('serviceWorker' in navigator)) return undefined;
  const timer = setTimeout(
    () => void navigator.serviceWorker.register('/app/sw.js').catch(() => undefined),
    PRECACHE_DELAY_MS,
  );
  return () => clearTimeout(timer);
}

/** Leaves out the gesture library, which the first screen has no use for. */
export function Host({ children }: { children: ReactNode }): ReactNode {
  const lang = useLanguage();
  const dir = useDirection();
  useEffect(keepAppOffline, []);
  useEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return children;
}
