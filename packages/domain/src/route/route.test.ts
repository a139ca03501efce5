import { describe, expect, test } from 'vitest';
import { MAX_ROUTE_POINT_COUNT } from '../limits.ts';
import { routeSchema } from '../model/visit.ts';
import { calculateRouteDistanceM } from './calculateRouteDistanceM.ts';
import { advanceRouteFilter, filterRoutePoints } from './filterRoutePoints.ts';
import { projectRoute } from './projectRoute.ts';
import { decodeRoutePoints, encodeRoutePoints } from './routeEncoding.ts';

const METRES_PER_DEGREE = 111_319.5;

function buildFix(northM, timeS, accuracyM = 5) {
  return { lat: 51.5 + northM / METRES_PER_DEGREE, lng: -0.1, t: timeS * 1000, accuracyM };
}

function listKeptTimesS(fixes) {
  return filterRoutePoints(fixes).map((point) => point.t / 1000);
}

describe('filterRoutePoints', () => {
  test('61 fixes that alternate between points 12 m apart at 25 m accuracy measure 0 m', () => {
    const fixes = Array.from({ length: 61 }, (_, index) => buildFix((index % 2) * 12, index * 5, 25));

    expect(calculateRouteDistanceM(filterRoutePoints(fixes))).toBe(0);
  });

  test('an outlier at (0, 0) leaves two points and 100 m', () => {
    const points = filterRoutePoints([
      { lat: 51.5, lng: -0.1, t: 0, accuracyM: null },
      { lat: 0, lng: 0, t: 40_000, accuracyM: null },
      { lat: 51.5009, lng: -0.1, t: 80_000, accuracyM: null },
    ]);

    expect(points).toHaveLength(2);
    expect(calculateRouteDistanceM(points)).toBe(100);
  });

  test.each([
    ['drops an accuracy of 51 m', buildFix(80, 60, 51), [0]],
    ['keeps an accuracy of 50 m', buildFix(80, 60, 50), [0, 60]],
    ['keeps a null accuracy', buildFix(11, 60, null), [0, 60]],
    ['drops a fix 9 m away', buildFix(9, 60), [0]],
    ['drops a fix that is closer than its accuracy', buildFix(19, 60, 20), [0]],
    ['drops a speed of 7.1 m/s', buildFix(71, 10), [0]],
    ['keeps a speed of 6.9 m/s', buildFix(69, 10), [0, 10]],
  ])('%s', (_title, fix, expectedTimesS) => {
    expect(listKeptTimesS([buildFix(0, 0), fix])).toEqual(expectedTimesS);
  });

  test('drops a fix whose time does not increase', () => {
    expect(listKeptTimesS([buildFix(0, 0), buildFix(1, 60), buildFix(20, 60), buildFix(20, 30)])).toEqual([0]);
  });

  test('keeps points again once a drive has ended', () => {
    const fixes = [buildFix(0, 0), buildFix(150, 10), buildFix(300, 20), buildFix(312, 30), buildFix(324, 40)];

    expect(listKeptTimesS(fixes)).toEqual([0, 30, 40]);
  });

  test('carries a dropped fix over to the next batch as the previous fix', () => {
    const { state } = advanceRouteFilter(null, [buildFix(0, 0), buildFix(300, 20)]);

    const { keptPoints } = advanceRouteFilter(state, [buildFix(312, 30)]);

    expect(keptPoints.map((point) => point.t)).toEqual([30_000]);
  });
});

test.each([
  ['no points', [], 0],
  ['a step of 199 m', [buildFix(0, 0), buildFix(199, 200)], 199],
  [
    'a gap of 201 m between steps of 20 m',
    [buildFix(0, 0), buildFix(20, 20), buildFix(221, 220), buildFix(241, 240)],
    40,
  ],
  ['a step above 7 m/s', [buildFix(0, 0), buildFix(80, 10)], 0],
])('calculateRouteDistanceM measures %s', (_title, points, expectedDistanceM) => {
  expect(calculateRouteDistanceM(points)).toBe(expectedDistanceM);
});

describe('projectRoute', () => {
  const frame = { x: 0, y: 0, width: 100, height: 100 };

  test('draws north upwards, with no line across a gap', () => {
    const points = [buildFix(0, 0), buildFix(100, 100), buildFix(900, 900), buildFix(1000, 1000)];

    expect(projectRoute(points, frame).path).toBe('M50 100L50 90M50 10L50 0');
  });

  test('centres a single point', () => {
    expect(projectRoute([buildFix(0, 0)], frame)).toEqual({ path: '', start: { x: 50, y: 50 }, end: { x: 50, y: 50 } });
  });
});

describe('route encoding', () => {
  test('restores coordinates and times', () => {
    const points = [
      { lat: 51.471803, lng: -0.000041, t: 1_799_836_800_123 },
      { lat: 51.471702, lng: 0.000087, t: 1_799_836_809_001 },
    ];

    expect(decodeRoutePoints(encodeRoutePoints(points))).toEqual(points);
  });

  test('fits the longest route into a Route row', () => {
    const points = Array.from({ length: MAX_ROUTE_POINT_COUNT }, (_, index) =>
      buildFix((index % 2) * 5000, index * 900),
    );

    expect(routeSchema.shape.encodedPoints.safeParse(encodeRoutePoints(points)).success).toBe(true);
  });
});
