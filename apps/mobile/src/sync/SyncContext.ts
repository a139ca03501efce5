import type { Database } from '../database/Database.ts';
import type { ApiClient } from '../services/api/ApiClient.ts';
import type { CoreServices } from '../services/CoreServices.ts';

export interface SyncContext {
  services: CoreServices;
  database: Database;
  apiClient: ApiClient;
  createId: () => string;
}
