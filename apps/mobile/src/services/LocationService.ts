import type { LocationFix } from '@dog-walker/domain/route/RoutePoint.ts';

/** After `denied` the system prompt can be shown again. After `blocked` only the system settings can allow access. */
export type LocationAccess = 'precise' | 'approximate' | 'notAsked' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt for access while the app is in use. */
  requestAccess(): Promise<void>;
  /** Opens the system settings as close to the device-wide location switch as the platform allows. */
  openLocationSettings(): Promise<void>;
  /** Call at module scope: the system can start the process to deliver fixes, without a React tree. */
  registerLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** Needs access, and the app in the foreground. Tracking then continues in the background. Idempotent. */
  startTracking(): Promise<void>;
  /** Idempotent. */
  stopTracking(): Promise<void>;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}
