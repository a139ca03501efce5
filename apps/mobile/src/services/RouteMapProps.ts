import type { ColorScheme } from '@dog-walker/design/tokens.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';

/** The map fills its parent. */
export interface RouteMapProps {
  /** At least one. */
  points: readonly RoutePoint[];
  colorScheme: ColorScheme;
  /** False inside a scroll view, where the map must not take the gesture. */
  isInteractive: boolean;
  /** The heights of the edges that other views cover. */
  coveredInsets: { top: number; bottom: number };
}
