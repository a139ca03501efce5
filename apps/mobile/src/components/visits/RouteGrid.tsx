import { projectRoute, type RouteShape } from '@dog-walker/domain/route/projectRoute.ts';
import { range } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { RouteMapProps } from '../../services/RouteMapProps.ts';
import { useColors } from '../../theme/useColors.ts';

const CELL_SIZE = 36;
/** The margin around the route, as a fraction of the shorter visible side. */
const MARGIN_FRACTION = 0.16;

function buildGridPath(width: number, height: number): string {
  const columns = range(CELL_SIZE, width, CELL_SIZE).map((x) => `M${x} 0V${height}`);
  const rows = range(CELL_SIZE, height, CELL_SIZE).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

function RouteLine({ shape: { path, start, end }, lineWidth }: { shape: RouteShape; lineWidth: number }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={colors.primary}
        strokeWidth={lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={lineWidth * 1.4}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={lineWidth * 0.7}
      />
      <Circle cx={end.x} cy={end.y} r={lineWidth * 4.6} fill={colors.accent} opacity={0.35} />
      <Circle
        cx={end.x}
        cy={end.y}
        r={lineWidth * 2}
        fill={colors.accent}
        stroke={colors.onHero}
        strokeWidth={lineWidth * 0.7}
      />
    </>
  );
}

/** The route as a line on a blank grid. It fills its parent. */
export function RouteGrid({ points, coveredInsets }: Pick<RouteMapProps, 'points' | 'coveredInsets'>): ReactNode {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top, bottom } = coveredInsets;
  const visibleHeight = Math.max(0, height - top - bottom);
  const shape = useMemo(() => {
    const margin = Math.min(width, visibleHeight) * MARGIN_FRACTION;
    return projectRoute(points, {
      x: margin,
      y: top + margin,
      width: width - 2 * margin,
      height: visibleHeight - 2 * margin,
    });
  }, [points, top, visibleHeight, width]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Rect width={width} height={height} fill={colors.primaryContainer} opacity={0.55} />
          <Path d={buildGridPath(width, height)} stroke={colors.primary} strokeOpacity={0.11} />
          {shape && <RouteLine shape={shape} lineWidth={visibleHeight < 200 ? 3 : 5} />}
        </Svg>
      )}
    </View>
  );
}
