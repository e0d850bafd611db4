import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { prepareCoreScreens, routeFiles } from './route-files';

function App(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}

registerRootComponent(App);

// Once the service worker holds their files, they cost no download.
if ('serviceWorker' in navigator) navigator.serviceWorker.ready.then(prepareCoreScreens).catch(() => undefined);
