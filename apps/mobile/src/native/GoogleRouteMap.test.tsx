import { buildFixes } from '@dog-walker/test/walks.ts';
import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { getNativeRouteMap } from './getNativeRouteMap.tsx';
import { GoogleRouteMap } from './GoogleRouteMap.tsx';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Polyline: jest.fn(() => null),
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}));

const mapProps = { colorScheme: 'dark', isInteractive: false, coveredInsets: { top: 0, bottom: 0 } };

test.each([
  [true, GoogleRouteMap],
  [false, null],
])('getNativeRouteMap follows a hasGoogleMapsKey of %s for this platform', (hasKey, expectedMap) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey } };

  expect(getNativeRouteMap()).toBe(expectedMap);
});

test('the map draws no line across a gap', async () => {
  const fixes = buildFixes(0, 10);

  await render(<GoogleRouteMap {...mapProps} points={[...fixes.slice(0, 3), ...fixes.slice(-2)]} />);

  expect(Polyline.mock.calls.map(([{ coordinates }]) => coordinates.length)).toEqual([3, 2]);
});

test('the map is Google’s, with dark land in the dark scheme', async () => {
  await render(<GoogleRouteMap {...mapProps} points={buildFixes(0, 0)} />);

  const [{ provider, customMapStyle }] = MapView.mock.calls[0];
  expect(provider).toBe('google');
  expect(customMapStyle).toContainEqual({ elementType: 'geometry', stylers: [{ color: '#19211D' }] });
});
