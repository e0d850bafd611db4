import { reloadAppAsync } from 'expo';

export function restartAtHome(): void {
  void reloadAppAsync();
}

/** A phone's app has no address to come back to. */
export const restartHere = (): void => restartAtHome();
