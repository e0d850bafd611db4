import { defineTask } from 'expo-task-manager';
import { restoreSession } from '@/lib/account/lifecycle';
import { LOCATION_TASK, stopLocationUpdates } from './location-updates';
import { recordFixes, type Fix } from './position-buffer';

// The system may start the bundle for this task alone, with no screen, so the app's entry file imports this one.
defineTask<{ locations: Fix[] }>(LOCATION_TASK, async ({ data, error }) => {
  if (error) return;
  await restoreSession();
  if (!(await recordFixes(data.locations))) await stopLocationUpdates();
});
