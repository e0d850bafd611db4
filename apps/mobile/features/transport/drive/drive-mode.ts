import { hasServicesEnabledAsync } from 'expo-location';
import { askForLocation, type LocationAccess } from '@/lib/location';
import { useSession } from '@/lib/session/store';
import { whenRestored } from '@/lib/stored';
import { startLocationUpdates, stopLocationUpdates } from './location-updates';
import { breakOffDrive, NO_DRIVE, sendPositions, useDrive } from './position-buffer';

export type DriveObstacle = Exclude<LocationAccess, 'precise'>;

/** What is not yet sent is still sent later. */
export async function stopDriving(): Promise<void> {
  useDrive.setState({ isSharing: false });
  await stopLocationUpdates();
  await sendPositions();
}

async function startLocating(onAllowed?: () => void): Promise<DriveObstacle | null> {
  try {
    const access = await askForLocation();
    if (access !== 'precise') return access;
    if (!(await hasServicesEnabledAsync())) return 'unavailable';
    onAllowed?.();
    await startLocationUpdates();
    return null;
  } catch {
    useDrive.setState({ isSharing: false });
    return 'unavailable';
  }
}

/** Null unless the phone's location is in the way. It starts with no network too; the server has its say once it is reached. */
export async function startDriving(tripId: string, userId: string, takeOver = false): Promise<DriveObstacle | null> {
  await whenRestored(useDrive);
  const started = { tripId, userId, isSharing: true, standing: takeOver ? 'taking_over' : 'asking' } as const;
  const obstacle = await startLocating(
    () => void useDrive.setState((drive) => ({ ...(drive.tripId === tripId ? drive : NO_DRIVE), ...started })),
  );
  if (obstacle) return obstacle;
  await sendPositions();
  if (!useDrive.getState().isSharing) await stopLocationUpdates();
  return null;
}

/** After a restart, carries on with the signed-in user's drive, and ends anyone else's. */
export async function resumeDriving(): Promise<void> {
  await whenRestored(useDrive);
  const { userId, isSharing } = useDrive.getState();
  if (!isSharing) return;
  if (userId !== useSession.getState().user?.id) return stopDriving();
  if (!(await startLocating())) return;
  await breakOffDrive('interrupted');
  await stopDriving();
}
