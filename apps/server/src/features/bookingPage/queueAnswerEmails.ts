import type { PushRequest } from '@dog-walker/domain/api/sync.ts';
import { isPlainObject } from 'es-toolkit';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { ANSWER_EMAIL_JOB, ANSWERED_STATES } from './sendAnswerEmails.ts';

/** Runs the answer email job ahead of its schedule if one of `pushedOps` accepts or declines a request. */
export async function queueAnswerEmails(
  { jobQueue }: ServerDependencies,
  pushedOps: PushRequest['ops'],
): Promise<void> {
  const hasAnswer = pushedOps.some(
    ({ entity, payload }) =>
      entity === 'booking' && isPlainObject(payload) && ANSWERED_STATES.some((state) => state === payload.requestState),
  );
  if (hasAnswer) await jobQueue.send(ANSWER_EMAIL_JOB);
}
