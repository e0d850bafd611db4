import { useSession } from './session/store';
import { createStored } from './stored';

type Change<State> = (state: State) => Partial<State>;

/** Kept on the phone for the last user who changed it. Whoever else signs in starts afresh. */
export function createOwnStore<State extends object>(
  name: string,
  initial: State,
): [useOwn: () => State, change: (change: Change<State>) => void] {
  const useStore = createStored<{ ownerId?: string; own: State }>(name, { own: initial });
  const useOwn = (): State => {
    const userId = useSession(({ user }) => user?.id);
    return useStore(({ ownerId, own }) => (ownerId === userId ? own : initial));
  };
  const changeOwn = (change: Change<State>): void =>
    void useStore.setState(({ ownerId, own }) => {
      const userId = useSession.getState().user?.id;
      const state = ownerId === userId ? own : initial;
      return { ownerId: userId, own: { ...state, ...change(state) } };
    });
  return [useOwn, changeOwn];
}
