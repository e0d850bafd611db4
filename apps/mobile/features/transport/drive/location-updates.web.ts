import { POSITION_INTERVAL_SECONDS } from '@intercity/core/rules/transport/tracking';
import { recordFixes, useDrive } from './position-buffer';

const INTERVAL_MS = POSITION_INTERVAL_SECONDS * 1000;
let timer: ReturnType<typeof setInterval> | undefined;

function takeFix(): void {
  if (!useDrive.getState().isSharing) return clearInterval(timer);
  navigator.geolocation.getCurrentPosition((fix) => void recordFixes([fix]), null, {
    enableHighAccuracy: true,
    timeout: INTERVAL_MS,
  });
}

/** A browser gives positions only while the page is in view. */
export function startLocationUpdates(): Promise<void> {
  clearInterval(timer);
  timer = setInterval(takeFix, INTERVAL_MS);
  return Promise.resolve(takeFix());
}

export function stopLocationUpdates(): Promise<void> {
  return Promise.resolve(clearInterval(timer));
}
