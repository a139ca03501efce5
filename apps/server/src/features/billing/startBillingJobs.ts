import { scheduleJob } from '../../jobs/scheduleJob.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { deliverInvoiceEmails, INVOICE_EMAIL_JOB } from './emails/deliverInvoiceEmails.ts';
import { sendReminders } from './emails/sendReminders.ts';

/** Neither job has a payload, so the job queue stores nothing about a walker. */
export async function startBillingJobs(dependencies: ServerDependencies): Promise<void> {
  await scheduleJob(dependencies, { name: INVOICE_EMAIL_JOB, cron: '* * * * *', runJob: deliverInvoiceEmails });
  await scheduleJob(dependencies, { name: 'send-reminders', cron: '*/15 * * * *', runJob: sendReminders });
}
