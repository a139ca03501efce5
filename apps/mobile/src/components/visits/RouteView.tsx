import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/AppContext.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import type { RouteMapProps } from '../../services/RouteMapProps.ts';
import { useActiveScheme } from '../../theme/useColors.ts';
import { RouteGrid } from './RouteGrid.tsx';

type Props = Pick<RouteMapProps, 'points'> & Partial<Pick<RouteMapProps, 'isInteractive' | 'coveredInsets'>>;

const noInsets = { top: 0, bottom: 0 };

/** Fills its parent with the map, or with a grid when there is no connection, no API key or no point yet. */
export const RouteView = memo(function RouteView({
  points,
  isInteractive = false,
  coveredInsets = noInsets,
}: Props): ReactNode {
  const { RouteMap } = useServices();
  const colorScheme = useActiveScheme();
  const isOnline = useIsOnline();
  return (
    <View accessible role="img" aria-label="Map of the route" style={StyleSheet.absoluteFill}>
      {RouteMap && isOnline && points.length > 0 ? (
        <RouteMap
          points={points}
          colorScheme={colorScheme}
          isInteractive={isInteractive}
          coveredInsets={coveredInsets}
        />
      ) : (
        <RouteGrid points={points} coveredInsets={coveredInsets} />
      )}
    </View>
  );
});
