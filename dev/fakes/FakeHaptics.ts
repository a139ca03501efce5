import type { Haptics } from '@dog-walker/mobile/services/Haptics.ts';

export class FakeHaptics implements Haptics {
  successCount = 0;

  playSuccess(): void {
    this.successCount++;
  }
}
