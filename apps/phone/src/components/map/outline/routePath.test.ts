import { projectRoute, routePath } from './routePath';

// One point a degree, with the equator through the middle of a patch 100 points high.
const world = 360;
const pathAlongEquator = (left, longitudes) =>
  routePath(
    projectRoute(longitudes.map((lon) => ({ lat: 0, lon }))),
    { left, top: 130, width: 100, height: 100 },
    world,
  );

test('a route across 180° is one short line, seen from either side', () => {
  expect(pathAlongEquator(310, [170, -170])).toBe('M40.0 50.0L60.0 50.0');
  expect(pathAlongEquator(-50, [170, -170])).toBe('M40.0 50.0L60.0 50.0');
});

test('legs out of sight and steps too small to see are left out', () => {
  expect(pathAlongEquator(180, [-40, -20, 10, 10.1, 10.2, 30])).toBe(
    'M-20.0 50.0L10.0 50.0L30.0 50.0',
  );
});

test('no leg is drawn across a break', () => {
  const route = [10, 20, 60, 70].map((lon) => ({
    lat: 0,
    lon,
    afterBreak: lon === 60 || undefined,
  }));
  expect(
    routePath(projectRoute(route), { left: 180, top: 130, width: 100, height: 100 }, world),
  ).toBe('M10.0 50.0L20.0 50.0M60.0 50.0h0L70.0 50.0');
});
