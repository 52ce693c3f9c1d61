import { normaliseDigits, type Coordinates } from '@tipahiya/shared';

export const MISSING_POINT: Coordinates = { lat: NaN, lng: NaN };

/** Reads "12.97", "12,97" and "12.97° N". No coordinate has a thousands separator, so a comma is a decimal one. */
export function parseDegrees(cell: string): number {
  const digits = /^'?([+-]?\d+([.,]\d+)?(E[+-]?\d+)?)\s*°?\s*[NE]?$/i.exec(normaliseDigits(cell))?.[1];
  return Number(digits?.replace(',', '.'));
}

export function isInIndia({ lat, lng }: Coordinates): boolean {
  return lat >= 6 && lat <= 37.5 && lng >= 68 && lng <= 97.5;
}

export function getMiddleItem<Item>(items: Item[]): Item | undefined {
  return items[Math.floor(items.length / 2)];
}

function combinePoints(points: Coordinates[], combine: (sortedValues: number[]) => number): Coordinates {
  const sortValues = (axis: keyof Coordinates): number[] =>
    points.map((point) => point[axis]).sort((first, second) => first - second);
  return { lat: combine(sortValues('lat')), lng: combine(sortValues('lng')) };
}

/** Returns the median of each axis, which a few misplaced points do not move. */
export function calculateMedianPoint(points: Coordinates[]): Coordinates {
  return combinePoints(
    points,
    (values) => ((getMiddleItem(values) ?? NaN) + (getMiddleItem(values.toReversed()) ?? NaN)) / 2,
  );
}

/** Returns the centre of the box around an outline. */
export function calculateCentre(points: Coordinates[]): Coordinates {
  return combinePoints(points, (values) => ((values.at(0) ?? NaN) + (values.at(-1) ?? NaN)) / 2);
}
