import { colorsByScheme, radii } from '@dog-walker/design/tokens.ts';
import { getRouteRegion } from '@dog-walker/domain/route/getRouteRegion.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { splitRouteAtGaps } from '@dog-walker/domain/route/splitRouteAtGaps.ts';
import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { RouteMapProps } from '../services/RouteMapProps.ts';
import { googleMapStyles } from './googleMapStyles.ts';

const REGION_MARGIN_FACTOR = 1.35;
/** After a touch, the camera stays where the walker put it for this long. */
const FOLLOW_DELAY_MS = 20 * SECOND_MS;

function convertPoint({ lat, lng }: RoutePoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function getCameraRegion(points: readonly RoutePoint[]): Region {
  const region = getRouteRegion(points);
  return {
    ...region,
    latitudeDelta: region.latitudeDelta * REGION_MARGIN_FACTOR,
    longitudeDelta: region.longitudeDelta * REGION_MARGIN_FACTOR,
  };
}

/** Android draws a marker into a bitmap that starts at its first child's corner, so `children` must fit inside that view. */
function PointMarker({ point, children }: { point: RoutePoint | undefined; children: ReactNode }): ReactNode {
  if (!point) return null;
  return (
    <Marker coordinate={convertPoint(point)} anchor={{ x: 0.5, y: 0.5 }}>
      <View collapsable={false} style={styles.marker}>
        {children}
      </View>
    </Marker>
  );
}

export function GoogleRouteMap({ points, colorScheme, isInteractive, coveredInsets }: RouteMapProps): ReactNode {
  const colors = colorsByScheme[colorScheme];
  const mapRef = useRef<MapView>(null);
  const lastTouchedAt = useRef(0);
  // Android rejects padding and camera changes until the map is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const isFollowing = Date.now() - lastTouchedAt.current > FOLLOW_DELAY_MS;
    if (isReady && isFollowing) mapRef.current?.animateToRegion(getCameraRegion(points));
  }, [isReady, points]);

  return (
    <View
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      onTouchStart={() => (lastTouchedAt.current = Date.now())}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={googleMapStyles[colorScheme]}
        initialRegion={getCameraRegion(points)}
        mapPadding={isReady ? { ...coveredInsets, left: 0, right: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
      >
        {splitRouteAtGaps(points).map((segment, index) => (
          <Polyline key={index} coordinates={segment.map(convertPoint)} strokeColor={colors.primary} strokeWidth={5} />
        ))}
        <PointMarker point={points[0]}>
          <View style={[styles.dot, { width: 16, borderColor: colors.primary, backgroundColor: colors.surface }]} />
        </PointMarker>
        <PointMarker point={points.at(-1)}>
          <View style={[styles.halo, { backgroundColor: colors.accent }]} />
          <View style={[styles.dot, { width: 24, borderColor: colors.onHero, backgroundColor: colors.accent }]} />
        </PointMarker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  marker: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.35 },
  dot: { aspectRatio: 1, borderRadius: radii.pill, borderWidth: 4 },
});
