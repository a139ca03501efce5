import { z } from 'zod';

/** A store is configured by all of its variables or by none. */
export const storeVariables = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: z.string().optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email('must be an email address').optional(),
  GOOGLE_PLAY_PRIVATE_KEY: z.string().optional(),
};
