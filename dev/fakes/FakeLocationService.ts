import type { LocationFix } from '@dog-walker/domain/route/RoutePoint.ts';
import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import type { LocationAccess, LocationService } from '@dog-walker/mobile/services/LocationService.ts';
import type { DeviceConditions, DeviceControls } from './deviceControls.ts';
import { generateParkWalkFixes } from './generateParkWalkFixes.ts';

const accessByCondition: Record<DeviceConditions['location'], LocationAccess> = {
  allowed: 'precise',
  noFix: 'precise',
  notAsked: 'notAsked',
  approximate: 'approximate',
  denied: 'denied',
  blocked: 'blocked',
  servicesOff: 'servicesOff',
};

export class FakeLocationService implements LocationService {
  isTracking = false;
  isScreenKeptAwake = false;
  promptCount = 0;
  readonly #controls: DeviceControls;
  readonly #clock: Clock;
  #handleFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  constructor(controls: DeviceControls, clock: Clock) {
    this.#controls = controls;
    this.#clock = clock;
  }

  async getAccess(): Promise<LocationAccess> {
    return accessByCondition[this.#controls.getState().location];
  }

  async requestAccess(): Promise<void> {
    this.promptCount += 1;
    if (this.#controls.getState().location === 'notAsked') this.#controls.setState({ location: 'allowed' });
  }

  /** Acts as the walker turning location services on. */
  async openLocationSettings(): Promise<void> {
    this.#controls.setState({ location: 'allowed' });
  }

  registerLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
    this.#handleFixes = handleFixes;
  }

  async startTracking(): Promise<void> {
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  keepScreenAwake(): () => void {
    this.isScreenKeptAwake = true;
    return () => (this.isScreenKeptAwake = false);
  }

  /** Acts as the system running the location task. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (!this.#handleFixes) throw new Error('deliverFixes was called before registerLocationTask');
    await this.#handleFixes(fixes);
  }

  /** From now on, delivers a park walk while tracking. After a jump of the clock it delivers the missed fixes. */
  startReplay(): void {
    let previousTime = this.#clock.getTime();
    setInterval(() => {
      const interval = { start: previousTime, end: this.#clock.getTime() };
      previousTime = interval.end;
      const hasFix = this.isTracking && this.#controls.getState().location === 'allowed';
      if (hasFix) void this.deliverFixes(generateParkWalkFixes(interval, SECOND_MS));
    }, SECOND_MS);
  }
}
