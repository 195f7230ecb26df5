import { useRef } from 'react';
import type { PasswordReset } from '../../core/records/account';
import { isOutage, isRefusal } from '../../core/refusal';
import { useRuntime } from './useRuntime';

/** Sets the new password, and signs in with it. */
export function usePasswordReset(): (reset: PasswordReset) => Promise<void> {
  const { session, presence } = useRuntime();
  // A try that the network cut short may have used the code up. Signing in tells.
  const mayBeSet = useRef(false);

  return async ({ code, ...credentials }) => {
    try {
      await presence.guestApi.confirmPasswordReset({ code, ...credentials });
      mayBeSet.current = true;
    } catch (error) {
      if (isOutage(error)) mayBeSet.current = true;
      if (!(mayBeSet.current && isRefusal(error, 'wrong_code'))) throw error;
    }
    await session.begin(await presence.guestApi.login(credentials));
  };
}
