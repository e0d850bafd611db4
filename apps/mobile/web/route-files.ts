/// <reference types="vite/types/importMeta.d.ts" />
import type { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType } from 'react';
import { onDemand } from '@/components/on-demand';
import { currentLanguage } from '@/lib/i18n/language';
import { loadLanguage } from '@/locales/translator';

interface RouteFile {
  default: ComponentType;
}

/** Every visit passes through these, so fetching each in its turn would only add round trips. */
const framing = import.meta.glob<RouteFile>(
  ['../app/{_layout,index}.tsx', '../app/*/_layout.tsx', '../app/*/traveller/**/_layout.tsx', '../app/*/language.tsx'],
  { eager: true },
);

async function withItsWords(load: () => Promise<RouteFile>): Promise<ComponentType> {
  const [file] = await Promise.all([load(), loadLanguage(currentLanguage())]);
  return file.default;
}

const screens = Object.entries(
  import.meta.glob<RouteFile>([
    '../app/**/*.tsx',
    '!../app/{_layout,index}.tsx',
    '!../app/*/_layout.tsx',
    '!../app/*/language.tsx',
    '!../app/*/traveller/**/_layout.tsx',
  ]),
).map(([path, load]) => [path, { default: onDemand(() => withItsWords(load)) }] as const);

const ON_THE_WAY_TO_A_PURCHASE = /traveller\/(trips\/(index|compare|.*seats)|checkout|ticket|vehicles\/.*index)/;

/** One at a time, so that a tap never waits for more than one. */
export async function prepareCoreScreens(): Promise<void> {
  for (const [path, screen] of screens) if (ON_THE_WAY_TO_A_PURCHASE.test(path)) await screen.default.preload();
}

const files = new Map(
  [...Object.entries(framing), ...screens].map(([path, file]) => [path.replace('../app', '.'), file]),
);

/** The `app` folder, in the shape of the `require.context` that the router reads on a phone. */
export const routeFiles = Object.assign((path: string) => files.get(path), {
  id: 'app',
  keys: () => [...files.keys()],
  resolve: (path: string) => path,
}) as ComponentProps<typeof ExpoRoot>['context'];
