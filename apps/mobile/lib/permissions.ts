import { oneAtATime } from './one-at-a-time';

/** Every permission is asked through this: Android shows one request at a time, and denies any that comes meanwhile. */
export const askInTurn = oneAtATime();
