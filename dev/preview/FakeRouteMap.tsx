import { getRouteRegion } from '@dog-walker/domain/route/getRouteRegion.ts';
import { PARK_CENTER } from '@dog-walker/fakes/generateParkWalkFixes.ts';
import { ROUTE_MARGIN_FRACTION, RouteLine } from '@dog-walker/mobile/components/visits/RouteLine.tsx';
import { terrainColors } from '@dog-walker/mobile/native/googleMapStyles.ts';
import type { RouteMapProps } from '@dog-walker/mobile/services/RouteMapProps.ts';
import type { ReactNode } from 'react';

/** At the latitude of `PARK_CENTER`. */
const METRES_PER_DEGREE = { lat: 111_320, lng: 69_340 };

// The paths are in metres east and south of `PARK_CENTER`.
const PARK_PATH = 'M-520-700Q0-860 640-740L660 600Q80 720-490 570Z M-2050-420h480v620h-480Z M1560 180h560v480h-560Z';
const POND_PATH = 'M-200-40C-190-170-40-200 60-150S190 20 110 110-60 190-130 120-205 30-200-40Z';
const FOOTPATHS_PATH = 'M-570 330Q-100 340 150 210T720-260 M-60-850Q-110-520-250-300T-250 320 M150 210Q260 420 200 720';
const MAIN_ROADS_PATH = [
  'M-4000-420L-900-660Q0-980 720-790L4000-560',
  'M-4000 380L-560 620Q80 790 730 660L4000 900',
  'M-700-3000L-590-740L-550 620L-760 3000',
  'M680-3000L730 660L700 3000',
].join('');
const STREETS_PATH = [
  'M-1050-3000L-980 3000 M-1500-3000V3000 M-2120-3000V3000 M-2700-3000L-2620 3000',
  'M1120-3000L1080 3000 M1490-3000V3000 M2190-3000V3000 M2700-3000L2780 3000',
  'M-1500-260L-575-220 M-4000 270H-1500L-565 200 M715-330L4000-240 M725 110H4000',
  'M-60-850L-160-3000 M330-850L360-3000 M200 720L240 3000 M-200 700L-260 3000',
  'M-4000-1150L4000-1260 M-4000 1120L4000 1020',
].join('');

/** The region of `points` in the coordinates of the paths, so that the terrain has the same scale as `RouteLine`. */
function getViewBox(points: RouteMapProps['points']): string {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = getRouteRegion(points);
  const width = longitudeDelta * METRES_PER_DEGREE.lng;
  const height = latitudeDelta * METRES_PER_DEGREE.lat;
  const left = (longitude - PARK_CENTER.lng) * METRES_PER_DEGREE.lng - width / 2;
  const top = (PARK_CENTER.lat - latitude) * METRES_PER_DEGREE.lat - height / 2;
  return `${left} ${top} ${width} ${height}`;
}

/** Replaces Google Maps with fictional terrain in the same colours, around the route of the fake location service. */
export function FakeRouteMap({ points, colorScheme, coveredInsets }: RouteMapProps): ReactNode {
  const { land, park, road, water } = terrainColors[colorScheme];
  return (
    <div data-testid="fake-route-map" style={{ position: 'absolute', inset: 0, overflow: 'clip', background: land }}>
      <div style={{ position: 'absolute', left: 0, right: 0, ...coveredInsets, containerType: 'size' }}>
        <div style={{ position: 'absolute', inset: `${ROUTE_MARGIN_FRACTION * 100}cqmin` }}>
          <svg width="100%" height="100%" viewBox={getViewBox(points)} overflow="visible" fill="none">
            <path d={PARK_PATH} fill={park} />
            <path d={POND_PATH} fill={water} />
            <path d={FOOTPATHS_PATH} stroke={land} strokeWidth={9} />
            <path d={STREETS_PATH} stroke={road} strokeWidth={30} />
            <path d={MAIN_ROADS_PATH} stroke={road} strokeWidth={54} />
          </svg>
        </div>
      </div>
      <RouteLine points={points} coveredInsets={coveredInsets} />
    </div>
  );
}
