import type { SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { ANSWER_EMAIL_JOB, ANSWERED_STATES } from './sendAnswerEmails.ts';

function isRequestAnswer({ entity, payload }: SyncOp): boolean {
  return entity === 'booking' && ANSWERED_STATES.some((state) => state === payload.requestState);
}

/** Runs the answer email job ahead of its schedule if one of `syncOps` accepts or declines a request. */
export async function queueAnswerEmails({ jobQueue }: ServerDependencies, syncOps: readonly SyncOp[]): Promise<void> {
  if (syncOps.some(isRequestAnswer)) await jobQueue.send(ANSWER_EMAIL_JOB);
}
