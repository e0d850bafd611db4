import type { Point } from '@intercity/core/rules/geo';
import * as Location from 'expo-location';

export type Whereabouts = { status: 'found'; point: Point } | { status: 'denied' | 'unavailable' };

const GIVE_UP_MS = 15_000;

async function locate(): Promise<Whereabouts> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const found = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
    ({ coords }): Whereabouts => ({ status: 'found', point: { lat: coords.latitude, lng: coords.longitude } }),
  );
  const late = new Promise<Whereabouts>((resolve) => setTimeout(() => resolve({ status: 'unavailable' }), GIVE_UP_MS));
  return Promise.race([found, late]);
}

/** Asks for the permission if need be. It never throws. */
export function currentPosition(): Promise<Whereabouts> {
  return locate().catch(() => ({ status: 'unavailable' }));
}
