import type { Call } from '@intercity/core/contract/common/call';
import { mayCall } from '@intercity/core/rules/identity/access';
import { useUser } from './user';

/** Whether the user's role and level allow a call. A screen offers nothing that the server would refuse them. */
export function useMay(): (call: Call) => boolean {
  const user = useUser();
  return (call) => mayCall(user, call);
}
