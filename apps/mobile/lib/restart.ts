import { reloadAppAsync } from 'expo';

export function restartAtHome(): void {
  void reloadAppAsync();
}
