import { scheduleJob } from '../../jobs/scheduleJob.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { eraseOldRequests } from '../bookingPage/eraseOldRequests.ts';
import { ANSWER_EMAIL_JOB, sendAnswerEmails } from '../bookingPage/sendAnswerEmails.ts';
import { checkDuePurchases } from '../subscriptions/checkDuePurchases.ts';

export async function startAutopilotJobs(dependencies: ServerDependencies): Promise<void> {
  await scheduleJob(dependencies, { name: 'check-purchases', cron: '*/15 * * * *', runJob: checkDuePurchases });
  await scheduleJob(dependencies, { name: ANSWER_EMAIL_JOB, cron: '*/5 * * * *', runJob: sendAnswerEmails });
  await scheduleJob(dependencies, { name: 'erase-old-requests', cron: '30 3 * * *', runJob: eraseOldRequests });
}
