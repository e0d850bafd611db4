import type { ResponseOf } from '@intercity/core/contract/common/call';
import { id, instant, point } from '@intercity/core/contract/common/fields';
import { getManifest } from '@intercity/core/contract/transport/boarding';
import { MAX_POSITIONS_PER_REPORT, reportPositions, type Position } from '@intercity/core/contract/transport/tracking';
import { minutesBetween } from '@intercity/core/rules/time';
import { POSITION_INTERVAL_SECONDS } from '@intercity/core/rules/transport/tracking';
import * as z from 'zod';
import { showAlert } from '@/features/identity';
import { hasCode } from '@/lib/api/api-error';
import { invalidate } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { currentLanguage, translator } from '@/lib/i18n/language';
import { isPrecise } from '@/lib/location';
import { useSession } from '@/lib/session/store';
import { createStored, whenRestored } from '@/lib/stored';

/** As expo-location and the browser both give it. */
export interface Fix {
  timestamp: number;
  coords: { latitude: number; longitude: number; speed: number | null; accuracy: number | null };
}

const drive = z.object({
  tripId: id.nullable(),
  /** Whose position it is. Anyone else's session ends the drive. */
  userId: id.nullable(),
  isSharing: z.boolean(),
  /** The first two await the server's answer, the next three are its answers, and the rest say why sharing stopped. */
  standing: z.enum([
    'asking',
    'taking_over',
    'heard',
    'too_early',
    'impossible',
    'other_phone',
    'taken_over',
    'interrupted',
  ]),
  unsent: z.array(point.extend({ speedKmh: z.number(), recordedAt: instant })),
  lastFixAt: instant.nullable(),
});
type Drive = z.output<typeof drive>;

export const NO_DRIVE: Drive = {
  tripId: null,
  userId: null,
  isSharing: false,
  standing: 'asking',
  unsent: [],
  lastFixAt: null,
};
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

/** Tells the driver too, whose screen is most likely locked. */
export function breakOffDrive(standing: 'taken_over' | 'interrupted'): Promise<void> {
  useDrive.setState({ isSharing: false, standing });
  const t = translator(currentLanguage());
  const href = `/carrier/trips/${useDrive.getState().tripId}/drive` as const;
  return showAlert({ id: `drive ${serverNow()}`, title: t('drive.off'), body: t(`drive.${standing}`), href });
}

type Answer = ResponseOf<typeof reportPositions>;

async function heed({ isTracked, reason }: Answer): Promise<void> {
  const { isSharing, standing } = useDrive.getState();
  if (!isSharing) return;
  // The screen says when sharing resumes, by the trip's new time.
  if (reason === 'too_early' && standing !== reason) void invalidate(getManifest);
  if (reason === 'too_early' || reason === 'impossible') useDrive.setState({ standing: reason });
  else if (isTracked) useDrive.setState({ standing: 'heard' });
  else if (reason !== 'other_phone') useDrive.setState(NO_DRIVE);
  else if (standing === 'asking') useDrive.setState({ isSharing: false, standing: reason });
  else await breakOffDrive('taken_over');
}

let isSending = false;

/** Never rejects: without a network, the positions stay for the next try. */
export async function sendPositions(): Promise<void> {
  await whenRestored(useDrive);
  const { tripId, userId, isSharing, standing, unsent: positions } = useDrive.getState();
  const takeOver = isSharing && standing === 'taking_over';
  const hasNews = positions.length > 0 || takeOver || (isSharing && standing === 'asking');
  if (isSending || !tripId || !hasNews || userId !== useSession.getState().user?.id) return;
  isSending = true;
  const answer = await api(reportPositions, { body: { tripId, positions, takeOver } }).catch((error: unknown) =>
    hasCode(error, 'forbidden', 'not_found') ? { isTracked: false } : null,
  );
  isSending = false;
  if (!answer || useDrive.getState().tripId !== tripId) return;
  useDrive.setState(({ unsent }) => ({ unsent: unsent.filter((position) => !positions.includes(position)) }));
  await heed(answer);
  // For a fix that came meanwhile.
  await sendPositions();
}

/** Keeps one precise fix for each interval and tries to send them. Returns whether more are wanted. */
export async function recordFixes(fixes: readonly Fix[]): Promise<boolean> {
  await whenRestored(useDrive);
  if (useDrive.getState().userId !== useSession.getState().user?.id) useDrive.setState(NO_DRIVE);
  const before = useDrive.getState();
  for (const position of fixes.filter(({ coords }) => isPrecise(coords)).map(positionOf)) {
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
