import type { ReactNode } from 'react';
import type { Move, Pixel } from './viewport';

export interface MapGesturesProps {
  label: string;
  /** While false, a drag scrolls the screen. */
  canDrag: boolean;
  onMove: (step: Move) => void;
  onTap: (at: Pixel) => void;
  children: ReactNode;
}

/** A finger that moves further is dragging. Android's ScrollView waits for 8, so the map decides first. */
export const TAP_SLOP = 6;
