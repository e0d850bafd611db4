import type { Point } from '@intercity/core/rules/geo';
import * as Location from 'expo-location';
import { askInTurn } from './permissions';

/** A position that is not precise still tells the town, but not the street. */
export type Whereabouts = { status: 'found'; point: Point; isPrecise: boolean } | { status: 'denied' | 'unavailable' };
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'unavailable';

const GIVE_UP_MS = 15_000;
const PRECISE_METRES = 200;
// In a browser, the library would otherwise take a remembered position of any age.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** `accuracy` is the radius of doubt, in metres. */
export function isPrecise({ accuracy }: { accuracy: number | null }): boolean {
  return (accuracy ?? 0) <= PRECISE_METRES;
}

function accessOf({ status, granted, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return status === Location.PermissionStatus.DENIED ? 'denied' : 'unavailable';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export async function askForLocation(): Promise<LocationAccess> {
  return accessOf(await askInTurn(Location.requestForegroundPermissionsAsync));
}

/** What the user has allowed so far, without asking. */
export async function locationAccess(): Promise<LocationAccess> {
  return accessOf(await Location.getForegroundPermissionsAsync());
}

async function locate(): Promise<Whereabouts> {
  const access = await askForLocation();
  if (access === 'denied' || access === 'unavailable') return { status: access };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), GIVE_UP_MS);
    Location.getCurrentPositionAsync(FRESH_FIX)
      .finally(() => clearTimeout(timer))
      .then(({ coords }) => {
        const point = { lat: coords.latitude, lng: coords.longitude };
        resolve({ status: 'found', point, isPrecise: access === 'precise' && isPrecise(coords) });
      }, reject);
  });
}

/** Asks for the permission if need be. It never throws. */
export function currentPosition(): Promise<Whereabouts> {
  return locate().catch(() => ({ status: 'unavailable' }));
}
