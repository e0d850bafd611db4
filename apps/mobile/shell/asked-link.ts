import type { Href } from 'expo-router';
import { create } from 'zustand';

/** The link that was opened before signing in, to return to afterwards. */
export const useAskedLink = create<{ href: Href | null }>(() => ({ href: null }));
