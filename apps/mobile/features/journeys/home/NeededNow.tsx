import { urgentNeeds } from '@intercity/core/rules/journeys/urgent-needs';
import type { ReactNode } from 'react';
import { useAgenda } from '../plans/agenda';
import { useReadAdvice } from '../plans/read-advice';
import { useNow } from '@/lib/clock';
import { NeedCard } from '../plans/NeedCard';

/** Often enough that a lapsed hold does not linger at 00:00. */
const TICK_MS = 2000;

export function NeededNow(): ReactNode {
  const agenda = useAgenda().data;
  const now = useNow(TICK_MS);
  const { keys } = useReadAdvice();
  const needs = agenda ? urgentNeeds(agenda, now, keys) : [];
  // The first has a card, and the others a row each, so that the search stays within reach.
  return needs.map((urgent, index) => <NeedCard key={index} urgent={urgent} brief={index > 0} />);
}
