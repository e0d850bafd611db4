import { id, instant, point } from '@intercity/core/contract/fields';
import { MAX_POSITIONS_PER_REPORT, reportPositions, type Position } from '@intercity/core/contract/transport/tracking';
import { minutesBetween } from '@intercity/core/rules/time';
import { POSITION_INTERVAL_SECONDS } from '@intercity/core/rules/transport/tracking';
import * as z from 'zod';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { useSession } from '@/lib/session/store';
import { createStored } from '@/lib/stored';
import { whenRestored } from '../staff/stored-work';

/** As expo-location and the browser both give it. */
export interface Fix {
  timestamp: number;
  coords: { latitude: number; longitude: number; speed: number | null };
}

const drive = z.object({
  tripId: id.nullable(),
  /** Whose position it is. Anyone else's session ends the drive. */
  userId: id.nullable(),
  isSharing: z.boolean(),
  unsent: z.array(point.extend({ speedKmh: z.number(), recordedAt: instant })),
  lastFixAt: instant.nullable(),
});
type Drive = z.output<typeof drive>;

export const NO_DRIVE: Drive = { tripId: null, userId: null, isSharing: false, unsent: [], lastFixAt: null };
export const useDrive = createStored('drive', drive, NO_DRIVE);

const KMH_PER_METRE_A_SECOND = 3.6;
const TOP_SPEED_KMH = 300;
// iOS ignores the interval and reports every second; Android's reports come a little early or late.
const LEAST_GAP_MINUTES = (POSITION_INTERVAL_SECONDS - 5) / 60;

function positionOf({ timestamp, coords }: Fix): Position {
  const clockOffsetMs = Date.parse(serverNow()) - Date.now();
  // An unknown speed is null or negative.
  const speedKmh = Math.min(TOP_SPEED_KMH, Math.max(0, Math.round((coords.speed || 0) * KMH_PER_METRE_A_SECOND)));
  const recordedAt = new Date(timestamp + clockOffsetMs).toISOString();
  return { lat: coords.latitude, lng: coords.longitude, speedKmh, recordedAt };
}

let isSending = false;

/** Never rejects: without a network, the positions stay for the next try. */
export async function sendPositions(): Promise<void> {
  await whenRestored(useDrive);
  const { tripId, userId, unsent: positions } = useDrive.getState();
  if (isSending || !tripId || positions.length === 0 || userId !== useSession.getState().user?.id) return;
  isSending = true;
  const isTracked = await api(reportPositions, { body: { tripId, positions } }).then(
    (answer) => answer.isTracked,
    (error: unknown) => (hasCode(error, 'forbidden', 'not_found') ? false : null),
  );
  isSending = false;
  if (isTracked === null || useDrive.getState().tripId !== tripId) return;
  useDrive.setState(({ unsent }) =>
    isTracked ? { unsent: unsent.filter((position) => !positions.includes(position)) } : NO_DRIVE,
  );
}

/** Keeps one fix for each interval and tries to send them. Returns whether more are wanted. */
export async function recordFixes(fixes: readonly Fix[]): Promise<boolean> {
  await whenRestored(useDrive);
  if (useDrive.getState().userId !== useSession.getState().user?.id) useDrive.setState(NO_DRIVE);
  const before = useDrive.getState();
  for (const position of fixes.map(positionOf)) {
    const { isSharing, unsent, lastFixAt } = useDrive.getState();
    if (!isSharing || (lastFixAt && Math.abs(minutesBetween(lastFixAt, position.recordedAt)) < LEAST_GAP_MINUTES))
      continue;
    useDrive.setState({
      unsent: [...unsent, position].slice(-MAX_POSITIONS_PER_REPORT),
      lastFixAt: position.recordedAt,
    });
  }
  if (useDrive.getState() !== before) await sendPositions();
  return useDrive.getState().isSharing;
}
