import type { Point } from '@/components/map/map-geometry';

// [wavelength, amplitude] in cells. The short octaves bend streets, and the long ones bend highways.
const WARP_OCTAVES = [
  [1.3, 0.13],
  [4.1, 0.6],
  [19, 2.4],
  [83, 9],
  [370, 36],
  [1700, 150],
] as const;
const UNWARP_ITERATION_COUNT = 20;

/** Returns a number in [0, 1) that depends only on the three integers. */
export function hashIntegers(first: number, second: number, third: number): number {
  let hash = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1) ^ Math.imul(third, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from -1 to 1. */
function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex: number): number =>
    interpolateSmoothly(
      hashIntegers(column, rowIndex, seed),
      hashIntegers(column + 1, rowIndex, seed),
      x - column,
    );
  return 2 * interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row) - 1;
}

/** Distorts the square grid of cells continuously, so that roads bend and still meet. */
export function warpPoint({ x, y }: Point, minWavelength = 0): Point {
  const warpedPoint = { x, y };
  for (const [wavelength, amplitude] of WARP_OCTAVES) {
    if (wavelength < minWavelength) continue;
    warpedPoint.x += amplitude * sampleNoise(x / wavelength / 2, y / wavelength, 1);
    warpedPoint.y += amplitude * sampleNoise(x / wavelength, y / wavelength / 2, 2);
  }
  return warpedPoint;
}

/** Inverts `warpPoint` by damped fixed-point iteration. */
export function unwarpPoint(target: Point): Point {
  const estimate = { ...target };
  for (let iteration = 0; iteration < UNWARP_ITERATION_COUNT; iteration += 1) {
    const warpedPoint = warpPoint(estimate);
    estimate.x += 0.7 * (target.x - warpedPoint.x);
    estimate.y += 0.7 * (target.y - warpedPoint.y);
  }
  return estimate;
}
