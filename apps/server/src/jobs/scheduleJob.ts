import type { ServerDependencies } from '../ServerDependencies.ts';

interface ScheduledJob {
  name: string;
  cron: string;
  runJob: (dependencies: ServerDependencies) => Promise<void>;
}

/** Has one of the server instances run the job at each `cron` time. A failed run is logged, and the next one follows. */
export async function scheduleJob(
  dependencies: ServerDependencies,
  { name, cron, runJob }: ScheduledJob,
): Promise<void> {
  const { jobQueue, logger } = dependencies;
  await jobQueue.createQueue(name, { policy: 'stately', retryLimit: 0 });
  await jobQueue.schedule(name, cron);
  await jobQueue.work(name, () =>
    runJob(dependencies).catch((error: unknown) => logger.error({ err: error, job: name }, 'Job failed')),
  );
}
