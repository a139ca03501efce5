import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

interface StorageConfiguration {
  STORAGE_DIRECTORY: string;
  S3_BUCKET?: string;
  S3_ENDPOINT?: string;
}

/** An S3 bucket when `S3_BUCKET` is set, otherwise a directory. The AWS SDK reads its own credential variables. */
export async function createFileStorage(configuration: StorageConfiguration): Promise<Disk> {
  const { STORAGE_DIRECTORY: directory, S3_BUCKET: bucket, S3_ENDPOINT: endpoint } = configuration;
  if (!bucket) return new Disk(new FSDriver({ location: resolve(directory), visibility: 'private' }));

  // Imported on demand, so that a server without a bucket does not hold the AWS SDK in memory.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const forcePathStyle = endpoint !== undefined;
  return new Disk(new S3Driver({ bucket, endpoint, forcePathStyle, visibility: 'private', supportsACL: false }));
}
