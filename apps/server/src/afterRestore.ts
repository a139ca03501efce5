// The entry point of `npm run after-restore -- <backup date>`.
import { dateSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { createPaymentProvider } from './adapters/stripe/createPaymentProvider.ts';
import { createLogger } from './createLogger.ts';
import { openDatabase } from './database/openDatabase.ts';
import { recoverFromRestore } from './features/sync/recoverFromRestore.ts';
import { readConfiguration } from './readConfiguration.ts';

const logger = createLogger('info');

try {
  const backupDate = dateSchema.safeParse(process.argv[2]).data;
  if (!backupDate) throw new Error('The argument must be the date of the restored backup, as YYYY-MM-DD');
  const configuration = readConfiguration(process.env);
  const database = await openDatabase(configuration.DATABASE_URL, logger);
  const dependencies = {
    database,
    logger,
    clock: { getTime: Date.now },
    paymentProvider: createPaymentProvider(configuration),
  };

  const result = await recoverFromRestore(dependencies, Date.parse(backupDate));
  logger.info(result, 'Changed every syncEpoch, paused reminders for a day and read card payments again');
  process.exit(result.failedWalkerIds.length > 0 ? 1 : 0);
} catch (error) {
  logger.fatal({ err: error }, 'The recovery failed');
  process.exit(1);
}
