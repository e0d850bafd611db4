import { getHealth } from '@intercity/core/contract/system';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { hasCode } from './api-error';
import { send } from './transport';

const PROBE_MS = 5000;
export const useConnection = create(() => ({ isOnline: true }));
let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function useOnline(): boolean {
  return useConnection((state) => state.isOnline);
}

export function markOnline(): void {
  clearTimeout(nextProbe);
  if (!useConnection.getState().isOnline) useConnection.setState({ isOnline: true });
}

function markOffline(): void {
  useConnection.setState({ isOnline: false });
  clearTimeout(nextProbe);
  nextProbe = setTimeout(checkConnection, PROBE_MS);
}

/** One lost request proves little, so the app is offline only once this second one is lost too. */
export function checkConnection(): void {
  if (isProbing) return;
  isProbing = true;
  void send(getHealth, {}, { timeout: PROBE_MS })
    .then(markOnline, (error: unknown) => (hasCode(error, 'network') ? markOffline() : markOnline()))
    .finally(() => (isProbing = false));
}

export function watchConnection(): () => void {
  // NetInfo's own reachability test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markOffline();
    else if (!useConnection.getState().isOnline) checkConnection();
  });
  return () => {
    stop();
    clearTimeout(nextProbe);
  };
}
