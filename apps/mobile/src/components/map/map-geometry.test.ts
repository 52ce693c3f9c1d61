import {
  calculateHeadingDegrees,
  calculateWorldSize,
  fitCamera,
  projectCoordinates,
  STREET_ZOOM,
} from './map-geometry';

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };
const SIZE = { width: 360, height: 640 };

describe('fitCamera', () => {
  it('centres a single point at street zoom', () => {
    expect(fitCamera([KORAMANGALA], SIZE)).toEqual({
      center: { lat: expect.closeTo(12.9352, 6), lng: expect.closeTo(77.6245, 6) },
      zoom: STREET_ZOOM,
    });
  });

  it('fits a north-south route between the paddings, with 32 dp to spare at each end', () => {
    const drop = { lat: 12.8, lng: 77.6245 };

    const { zoom } = fitCamera([KORAMANGALA, drop], SIZE, { top: 40, bottom: 300 });

    const routeHeight =
      (projectCoordinates(drop).y - projectCoordinates(KORAMANGALA).y) * calculateWorldSize(zoom);
    expect(routeHeight).toBeCloseTo(640 - 40 - 300 - 2 * 32);
  });

  it('returns a usable zoom when the sheet covers nearly all of the map', () => {
    const { zoom } = fitCamera([KORAMANGALA, { lat: 12.9, lng: 77.6 }], SIZE, { top: 60, bottom: 570 });

    expect(zoom).toBeGreaterThan(10);
  });
});

describe('calculateHeadingDegrees', () => {
  it.each([
    [{ lat: 13.1, lng: 77 }, 0],
    [{ lat: 13, lng: 77.1 }, 90],
    [{ lat: 12.9, lng: 77 }, 180],
    [{ lat: 13, lng: 76.9 }, 270],
  ])('gives the heading towards %j as %d', (destination, expectedDegrees) => {
    expect(calculateHeadingDegrees({ lat: 13, lng: 77 }, destination)).toBeCloseTo(expectedDegrees);
  });
});
