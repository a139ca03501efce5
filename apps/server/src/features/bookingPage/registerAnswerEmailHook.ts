import { z } from 'zod';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { ANSWER_EMAIL_JOB } from './sendAnswerEmails.ts';

const pushedStatesSchema = z.object({
  ops: z.array(z.object({ payload: z.object({ requestState: z.string().optional() }).catch({}) })),
});

function hasAnswer(pushBody: unknown): boolean {
  const { ops } = pushedStatesSchema.parse(pushBody);
  return ops.some(({ payload }) => payload.requestState === 'accepted' || payload.requestState === 'declined');
}

/** Queues the answer email job after the response to a push that answers a request. Its schedule covers a missed call. */
export function registerAnswerEmailHook(server: Server, { jobQueue }: ServerDependencies): void {
  server.addHook('onResponse', async (request, reply) => {
    if (request.routeOptions.url === '/sync/push' && reply.statusCode === 200 && hasAnswer(request.body)) {
      await jobQueue.send(ANSWER_EMAIL_JOB);
    }
  });
}
