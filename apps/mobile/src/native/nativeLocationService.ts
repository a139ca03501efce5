import { colorsByScheme } from '@dog-walker/design/tokens.ts';
import type { LocationFix } from '@dog-walker/domain/route/RoutePoint.ts';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationService } from '../services/LocationService.ts';

const LOCATION_TASK_NAME = 'walk-location';
const KEEP_AWAKE_TAG = 'live-walk';

const trackingOptions: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 3000,
  distanceInterval: 5,
  activityType: Location.ActivityType.Fitness,
  // iOS does not resume paused updates in the background, so a rest on a bench would end the route.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: 'Walk in progress',
    notificationBody: 'Recording your route until you tap Stop.',
    notificationColor: colorsByScheme.light.primary,
    killServiceOnDestroy: false,
  },
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports fractional milliseconds.
  return { lat: coords.latitude, lng: coords.longitude, t: Math.round(timestamp), accuracyM: coords.accuracy };
}

export const nativeLocationService: LocationService = {
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { status, granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) return 'notAsked';
    if (!granted) return canAskAgain ? 'denied' : 'blocked';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  registerLocationTask(handleFixes) {
    defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
      // An error means no fix or no access. Live walk shows both from `getAccess` and the stored points.
      if (!error) await handleFixes(data.locations.map(convertLocation));
    });
  },

  startTracking: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, trackingOptions),

  async stopTracking() {
    // Stopping a task that is not registered rejects.
    if (await isTaskRegisteredAsync(LOCATION_TASK_NAME)) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },

  keepScreenAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.error);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.error);
  },
};
