import { colorsByScheme, radii } from '@dog-walker/design/tokens.ts';
import { getRouteRegion } from '@dog-walker/domain/route/getRouteRegion.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { splitRouteAtGaps } from '@dog-walker/domain/route/splitRouteAtGaps.ts';
import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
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

function PointMarker({ point, style }: { point: RoutePoint | undefined; style: ViewStyle }): ReactNode {
  if (!point) return null;
  return (
    <Marker coordinate={convertPoint(point)} anchor={{ x: 0.5, y: 0.5 }}>
      <View collapsable={false} style={[styles.marker, style]} />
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
        <PointMarker
          point={points[0]}
          style={{ width: 16, borderColor: colors.primary, backgroundColor: colors.surface }}
        />
        <PointMarker
          point={points.at(-1)}
          style={{ width: 24, borderColor: colors.onHero, backgroundColor: colors.accent }}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  marker: { aspectRatio: 1, borderRadius: radii.pill, borderWidth: 4 },
});
