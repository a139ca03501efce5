import { createEmailCode } from '@dog-walker/server/features/auth/emailCodes.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';

/** Returns a valid code without sending an email or counting against a rate limit. */
export function createSignInCode(dependencies: ServerDependencies, email: string): Promise<string> {
  return createEmailCode(dependencies, 'signIn', email);
}
