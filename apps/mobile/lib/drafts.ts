import { useUser } from './session/user';

const drafts = new Map<string, string>();

/** Keeps unsent text while the app is open, so that leaving a screen loses nothing. */
export function useDraft(name: string): { text: string; keep: (text: string) => void } {
  const key = `${useUser().id} ${name}`;
  return { text: drafts.get(key) ?? '', keep: (text) => void drafts.set(key, text) };
}
