import { create } from 'zustand';
import { useSession } from './store';

export const useSignInRequest = create(() => ({ isOpen: false }));

/** A new account is complete once it has its name. */
export function isSignedIn(): boolean {
  const { tokens, user } = useSession.getState();
  return Boolean(tokens && user?.name);
}

export function closeSignIn(): void {
  useSignInRequest.setState({ isOpen: false });
}

/** Opens sign-in over the present screen, which keeps all that it holds. False if the user closes it instead. */
export function askToSignIn(): Promise<boolean> {
  useSignInRequest.setState({ isOpen: true });
  return new Promise((resolve) => {
    const stop = useSignInRequest.subscribe(({ isOpen }) => {
      if (isOpen) return;
      stop();
      resolve(isSignedIn());
    });
  });
}

useSession.subscribe(() => {
  if (isSignedIn()) closeSignIn();
});
