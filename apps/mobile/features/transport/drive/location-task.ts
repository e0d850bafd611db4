import { defineTask } from 'expo-task-manager';
import { restoreSession } from '@/lib/account/lifecycle';
import { locationAccess } from '@/lib/location';
import { LOCATION_TASK, stopLocationUpdates } from './location-updates';
import { breakOffDrive, recordFixes, type Fix } from './position-buffer';

// The system may start the bundle for this task alone, with no screen, so the app's entry file imports this one.
defineTask<{ locations: Fix[] }>(LOCATION_TASK, async ({ data, error }) => {
  await restoreSession();
  const isWanted = await recordFixes(error ? [] : data.locations);
  if (isWanted && (await locationAccess()) === 'precise') return;
  if (isWanted) await breakOffDrive('interrupted');
  await stopLocationUpdates();
});
