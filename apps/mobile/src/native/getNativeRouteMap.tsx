import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { RouteMapProps } from '../services/RouteMapProps.ts';
import { GoogleRouteMap } from './GoogleRouteMap.tsx';

const keyPresenceSchema = z.object({ ios: z.boolean(), android: z.boolean() }).default({ ios: false, android: false });

/** Null when the build has no API key for this platform, because the Google Maps SDK crashes without one. */
export function getNativeRouteMap(): ComponentType<RouteMapProps> | null {
  const hasApiKey = Platform.select(keyPresenceSchema.parse(Constants.expoConfig?.extra?.hasGoogleMapsKey));
  return hasApiKey ? GoogleRouteMap : null;
}
