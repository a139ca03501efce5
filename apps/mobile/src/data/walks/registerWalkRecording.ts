import type { LocationService } from '../../services/LocationService.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { recordLocationFixes } from './recordLocationFixes.ts';

/** Writes the fixes of `location` to the database without React, and stops tracking that no walk needs. */
export function registerWalkRecording(
  { database, credentialStore, services }: AppRuntime,
  location: LocationService,
): void {
  location.registerLocationTask(async (fixes) => {
    const isWalkRunning = await database.write((transaction) => recordLocationFixes(transaction, fixes));
    if (!isWalkRunning) await location.stopTracking();
  });
  // Sign-out, remote revocation and account deletion all delete the credentials.
  credentialStore.state.subscribe(({ credentials }) => {
    if (!credentials) location.stopTracking().catch(services.reportError);
  });
}
