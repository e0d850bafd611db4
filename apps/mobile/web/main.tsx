import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { prepareCoreScreens, routeFiles } from './route-files';

function App(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}

const SWITCH_MS = 5000;

/** Before the app asks for any file, since a browser does not replace a service worker that has work. */
async function takeWaitingRelease(workers: ServiceWorkerContainer): Promise<void> {
  const waiting = (await workers.getRegistration())?.waiting;
  if (!waiting) return;
  const reload = (): void => window.location.reload();
  workers.addEventListener('controllerchange', reload);
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, SWITCH_MS));
  // A later switch must not interrupt a page in use.
  workers.removeEventListener('controllerchange', reload);
}

async function start(workers?: ServiceWorkerContainer): Promise<void> {
  if (workers) await takeWaitingRelease(workers).catch(() => undefined);
  registerRootComponent(App);
  // Once the service worker holds their files, they cost no download.
  await workers?.ready.then(prepareCoreScreens).catch(() => undefined);
}

void start(navigator.serviceWorker);
