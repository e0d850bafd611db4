import type { Call } from '@intercity/core/contract/common/call';
import type { Href } from 'expo-router';
import { createContext, type ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Translate } from '@/lib/i18n/language';
import type { Glyph } from './Icon';
import { TEXT_SCALE } from './text-scale';

/** Each pane's least width. The last is a small phone's, which every screen fits. */
export const PANES = { side: 200 * TEXT_SCALE, list: 340 * TEXT_SCALE, detail: 360 };

/** Whether the window is wide enough for staff to have the side navigation, a list and its detail at once. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= PANES.side + PANES.list + PANES.detail;
}

export type Path = Extract<Href, string>;

/** One line of the desk's side navigation. */
export interface DeskSection {
  href: Path;
  label: Parameters<Translate>[0];
  icon: Glyph;
  /** It is offered only to those who may make this call. */
  needs?: Call;
  /** The screen at `href`, given if it is to stay beside whatever it opens. */
  List?: ComponentType;
  /** How the addresses of the screens that it opens begin. */
  opens?: string[];
}

/** True where the side navigation opened the screen, which then has nothing to go back to. */
export const IsSectionStart = createContext(false);

/** Set in the list beside a detail: its own address, and that of the screen beside it. */
export const ListPane = createContext<{ href: string; path: string } | null>(null);
