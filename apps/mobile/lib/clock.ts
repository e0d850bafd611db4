import { dayOf, type Day, type Instant } from '@intercity/core/rules/time';
import { useEffect, useState, useSyncExternalStore } from 'react';
import * as z from 'zod';
import { createStored } from './stored';

/** Smaller differences are the network's delay, and would make countdowns stutter. */
const TOLERANCE_MS = 2000;
const useClock = createStored('clock', z.object({ offsetMs: z.number() }), { offsetMs: 0 });

let lastHeard: Instant = '';

/** The time on the server's latest answer: unlike an estimate, it is never ahead of the server. */
export function lastServerTime(): Instant {
  return lastHeard;
}

export function followServerTime(serverTime: Instant): void {
  lastHeard = serverTime;
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useClock.getState().offsetMs) > TOLERANCE_MS) useClock.setState({ offsetMs });
}

export function serverNow(): Instant {
  return new Date(Date.now() + useClock.getState().offsetMs).toISOString();
}

/** The server's time, renewed at each interval and whenever its clock jumps. */
export function useNow(everyMs = 30_000): Instant {
  const { offsetMs } = useClock();
  const [phoneMs, setPhoneMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneMs(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return new Date(phoneMs + offsetMs).toISOString();
}

export function useToday(): Day {
  return dayOf(useNow());
}

/** 0 once the deadline has passed, or when there is none. */
export function useSecondsLeft(until: Instant | null | undefined): number {
  const now = useNow(1000);
  return until ? Math.max(0, Math.floor((Date.parse(until) - Date.parse(now)) / 1000)) : 0;
}

function eachSecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** Unlike `useNow`, it draws its screen again only as the deadline passes. False when there is none. */
export function useHasPassed(deadline: Instant | null | undefined): boolean {
  const { offsetMs } = useClock();
  return useSyncExternalStore(eachSecond, () => (deadline ? Date.parse(deadline) <= Date.now() + offsetMs : false));
}
