import { POSITION_INTERVAL_SECONDS } from '@intercity/core/rules/transport/tracking';
import * as Location from 'expo-location';
import { currentLanguage, translator } from '@/lib/i18n/language';

export const LOCATION_TASK = 'drive-mode-positions';

/** As a service that the user starts and can see, it runs with the screen locked on the "while in use" permission. */
export function startLocationUpdates(): Promise<void> {
  const t = translator(currentLanguage());
  return Location.startLocationUpdatesAsync(LOCATION_TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: POSITION_INTERVAL_SECONDS * 1000,
    // A coach at a checkpoint must not read as lost.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: t('drive.title'), notificationBody: t('drive.sharing') },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
}
