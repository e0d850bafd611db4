import type { StretchInput } from '@intercity/core/contract/transport/trips';

/** A trip between a passenger's own stops. Without its towns, it runs from end to end. */
export interface Leg extends StretchInput {
  tripId: string;
}

/** Reads of the trip and of its seat map take this, so that each leg has one key. */
export function legRequest({ tripId, origin, dest }: Leg): { params: { id: string }; query: StretchInput } {
  return { params: { id: tripId }, query: { origin, dest } };
}
