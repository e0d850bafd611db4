/** A store that is written before it has been read back would lose what the last run left in it. */
export async function whenRestored(store: {
  persist: { hasHydrated: () => boolean; rehydrate: () => unknown };
}): Promise<void> {
  if (!store.persist.hasHydrated()) await store.persist.rehydrate();
}
