import { html, type Html } from '@dog-walker/design/html.ts';
import { projectRoute } from '@dog-walker/domain/route/projectRoute.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';

const GRID_PATH = [20, 40, 60, 80, 100].map((offset) => `M${offset} 0V120M0 ${offset}H120`).join('');

/** The route without a position or a scale, because a group's route passes other clients' homes. */
export function renderRouteShape(points: readonly RoutePoint[]): Html | null {
  const shape = projectRoute(points, { x: 16, y: 16, width: 88, height: 88 });
  if (!shape) return null;
  const { path, start, end } = shape;
  return html`<svg class="route" viewBox="0 0 120 120" role="img" aria-label="The shape of the route">
    <path d=${GRID_PATH} stroke-width=".6" opacity=".14" />
    <path d=${path} />
    <circle cx=${start.x} cy=${start.y} r="2.8" fill="var(--surface)" stroke-width="1.5" />
    <circle cx=${end.x} cy=${end.y} r="9" fill="var(--accent)" stroke="none" opacity=".35" />
    <circle cx=${end.x} cy=${end.y} r="4" fill="var(--accent)" stroke="var(--onHero)" stroke-width="1.5" />
  </svg>`;
}
