import type { Reader } from '../../database/Database.ts';
import { findSyncState } from '../../sync/syncState.ts';
import { findWalker } from '../walker/walkerQueries.ts';

export type OnboardingStep = 'firstDownload' | 'businessSetup' | 'complete';

export async function getOnboardingStep(reader: Reader): Promise<OnboardingStep> {
  const state = await findSyncState(reader);
  const walker = await findWalker(reader);
  if (!state || state.lastSyncAt === null || !walker) return 'firstDownload';
  return walker.setupCompletedAt === null ? 'businessSetup' : 'complete';
}
