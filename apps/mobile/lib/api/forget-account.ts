import { useSession, type SessionEnd } from '../session/store';
import { vault } from '../session/vault';
import { eraseStorage } from '../stored';
import { closeOfflineCache } from './offline-cache';

/** Erases all that the phone kept of its user. */
export async function forgetAccount(endedBy: SessionEnd): Promise<void> {
  useSession.setState({ tokens: null, user: null, endedBy });
  closeOfflineCache();
  await Promise.all([eraseStorage(), vault.erase()]);
}
