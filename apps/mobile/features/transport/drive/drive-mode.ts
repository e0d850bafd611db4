import * as Location from 'expo-location';
import { useSession } from '@/lib/session/store';
import { whenRestored } from '../staff/stored-work';
import { startLocationUpdates, stopLocationUpdates } from './location-updates';
import { NO_DRIVE, sendPositions, useDrive } from './position-buffer';

export type DriveObstacle = 'denied' | 'unavailable';

/** What is not yet sent is still sent later. */
export async function stopDriving(): Promise<void> {
  useDrive.setState({ isSharing: false });
  await stopLocationUpdates();
  await sendPositions();
}

/** Null once the position is being shared. */
export async function startDriving(tripId: string, userId: string): Promise<DriveObstacle | null> {
  await whenRestored(useDrive);
  try {
    const { status, granted } = await Location.requestForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.DENIED) return 'denied';
    if (!granted || !(await Location.hasServicesEnabledAsync())) return 'unavailable';
    useDrive.setState((drive) => ({
      ...(drive.tripId === tripId ? drive : NO_DRIVE),
      tripId,
      userId,
      isSharing: true,
    }));
    await startLocationUpdates();
    return null;
  } catch {
    useDrive.setState({ isSharing: false });
    return 'unavailable';
  }
}

/** After a restart, carries on with the signed-in user's drive, and ends anyone else's. */
export async function resumeDriving(): Promise<void> {
  await whenRestored(useDrive);
  const { tripId, userId, isSharing } = useDrive.getState();
  if (!isSharing || !tripId) return;
  const isOwn = userId === useSession.getState().user?.id;
  if (!isOwn || !userId || (await startDriving(tripId, userId))) await stopDriving();
}
