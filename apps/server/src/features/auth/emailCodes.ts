import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { signInCodes } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

const MAX_ATTEMPT_COUNT = 5;
const CODE_PURPOSES = ['signIn', 'accountDeletion'] as const;

/** A code is valid only for the purpose that it was sent for. */
export type CodePurpose = (typeof CODE_PURPOSES)[number];

function calculateEmailDigest({ masterKey }: ServerDependencies, purpose: CodePurpose, email: string): string {
  return masterKey.calculateDigest('codeRecipient', purpose, email);
}

/** Returns a new code for `email`, which replaces any earlier one of `purpose`. Only its HMAC is stored. */
export async function createEmailCode(
  dependencies: ServerDependencies,
  purpose: CodePurpose,
  email: string,
): Promise<string> {
  const { database, masterKey, clock } = dependencies;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailDigest: calculateEmailDigest(dependencies, purpose, email),
    codeDigest: masterKey.calculateDigest('code', purpose, email, code),
    attemptCount: 0,
    expiresAt: clock.getTime() + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS,
  };
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.getTime()));
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailDigest, set: row });
  return code;
}

export async function deleteEmailCodes(dependencies: ServerDependencies, email: string): Promise<void> {
  const emailDigests = CODE_PURPOSES.map((purpose) => calculateEmailDigest(dependencies, purpose, email));
  await dependencies.database.delete(signInCodes).where(inArray(signInCodes.emailDigest, emailDigests));
}

/** Deletes the code of `email` if it equals `code`, and otherwise throws an HttpError with the reason. */
export async function consumeEmailCode(
  dependencies: ServerDependencies,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<void> {
  const { database, masterKey, clock } = dependencies;
  const hasEmail = eq(signInCodes.emailDigest, calculateEmailDigest(dependencies, purpose, email));

  // One statement counts the attempt before the comparison, so parallel requests cannot exceed the limit.
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(hasEmail, gt(signInCodes.expiresAt, clock.getTime())))
    .returning({ count: signInCodes.attemptCount });
  if (!attempt) throw new HttpError('code_expired', 'The code has expired or has been used');
  if (attempt.count > MAX_ATTEMPT_COUNT) {
    throw new HttpError('code_attempts_exceeded', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeDigest, masterKey.calculateDigest('code', purpose, email, code))));
  if (rowCount === 0) throw new HttpError('code_incorrect', 'The code is incorrect');
}
