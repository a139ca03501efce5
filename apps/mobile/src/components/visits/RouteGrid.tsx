import { range } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors.ts';
import { RouteLine } from './RouteLine.tsx';

const CELL_SIZE = 36;

function buildGridPath(width: number, height: number): string {
  const columns = range(CELL_SIZE, width, CELL_SIZE).map((x) => `M${x} 0V${height}`);
  const rows = range(CELL_SIZE, height, CELL_SIZE).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

/** The route as a line on a blank grid. It fills its parent. */
export function RouteGrid(props: ComponentProps<typeof RouteLine>): ReactNode {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  return (
    <>
      <Svg width="100%" height="100%">
        <Rect width={width} height={height} fill={colors.primaryContainer} opacity={0.55} />
        <Path d={buildGridPath(width, height)} stroke={colors.primary} strokeOpacity={0.11} />
      </Svg>
      <RouteLine {...props} />
    </>
  );
}
