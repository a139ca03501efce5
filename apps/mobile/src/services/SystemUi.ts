import type { Walker } from '@dog-walker/domain/model/walker.ts';

export interface SystemUi {
  /** Applies to the keyboard, system prompts and other native views. */
  setAppearance(appearance: Walker['appearance']): void;
  hideSplashScreen(): void;
}
