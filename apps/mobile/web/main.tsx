import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { routeFiles } from './route-files';

function App(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}

registerRootComponent(App);
