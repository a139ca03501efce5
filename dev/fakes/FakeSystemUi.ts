import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { SystemUi } from '@dog-walker/mobile/services/SystemUi.ts';

export class FakeSystemUi implements SystemUi {
  appearance: Walker['appearance'] = 'system';
  isSplashScreenVisible = true;

  setAppearance(appearance: Walker['appearance']): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}
