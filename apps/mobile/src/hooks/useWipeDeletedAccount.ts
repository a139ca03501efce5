import { useEffect } from 'react';
import { wipeDeletedAccount } from '../data/account/wipeDeletedAccount.ts';
import { useRuntime } from './AppContext.ts';
import { isExpectedError } from './describeError.ts';

/** Wipes a revoked device if the account of `revokedEmail` has been deleted. Signing in repeats a check that failed. */
export function useWipeDeletedAccount(revokedEmail: string | undefined): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (revokedEmail === undefined) return;
    wipeDeletedAccount(runtime, revokedEmail).catch((error: unknown) => {
      if (!isExpectedError(error)) runtime.services.reportError(error);
    });
  }, [revokedEmail, runtime]);
}
