import { projectRoute } from '@dog-walker/domain/route/projectRoute.ts';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { RouteMapProps } from '../../services/RouteMapProps.ts';
import { useColors } from '../../theme/useColors.ts';

/** The margin around the route, as a fraction of the shorter visible side. */
export const ROUTE_MARGIN_FRACTION = 0.14;
const MAX_THUMBNAIL_HEIGHT = 200;

/** The route with its start and end, scaled to the part of the parent that `coveredInsets` leave visible. */
export function RouteLine({ points, coveredInsets }: Pick<RouteMapProps, 'points' | 'coveredInsets'>): ReactNode {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top, bottom } = coveredInsets;
  const visibleHeight = Math.max(0, height - top - bottom);
  const lineWidth = visibleHeight < MAX_THUMBNAIL_HEIGHT ? 3 : 5;
  const shape = useMemo(() => {
    const margin = Math.min(width, visibleHeight) * ROUTE_MARGIN_FRACTION;
    return projectRoute(points, {
      x: margin,
      y: top + margin,
      width: width - 2 * margin,
      height: visibleHeight - 2 * margin,
    });
  }, [points, top, visibleHeight, width]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && shape && (
        <Svg width={width} height={height}>
          <Path
            d={shape.path}
            fill="none"
            stroke={colors.primary}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <G strokeWidth={lineWidth * 0.7}>
            <Circle
              cx={shape.start.x}
              cy={shape.start.y}
              r={lineWidth * 1.4}
              fill={colors.surface}
              stroke={colors.primary}
            />
            <Circle cx={shape.end.x} cy={shape.end.y} r={lineWidth * 4.6} fill={colors.accent} opacity={0.35} />
            <Circle cx={shape.end.x} cy={shape.end.y} r={lineWidth * 2} fill={colors.accent} stroke={colors.onHero} />
          </G>
        </Svg>
      )}
    </View>
  );
}
