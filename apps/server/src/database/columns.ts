import { customType } from 'drizzle-orm/pg-core';

/** An instant, stored as the epoch milliseconds that devices send and receive. */
export const epochMs = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
