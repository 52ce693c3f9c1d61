import type { Point } from '@/components/map/map-geometry';
import { hashIntegers } from './noise';

export type MapLayer = 'park' | 'building' | 'water' | 'street' | 'road' | 'highway';
export type DetailLevel = 'roads' | 'streets' | 'buildings';

/** A line or a polygon inside one cell, in coordinates from 0 to 1. */
interface Feature {
  layer: MapLayer;
  points: Point[];
}

interface Box extends Point {
  width: number;
  height: number;
}

type Random = () => number;

const CELL_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };
const LINE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const BLOB_POINT_COUNT = 28;

// A line has intermediate points so that the warp can bend it.
function createLine(from: Point, to: Point): Point[] {
  return LINE_FRACTIONS.map((fraction) => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  }));
}

function listCorners({ x, y, width, height }: Box): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function createOutline(box: Box): Point[] {
  const corners = listCorners(box);
  return corners.flatMap((corner, index) => createLine(corner, corners[index + 1] ?? corners[0]));
}

function insetBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x + margin, y: y + margin, width: width - 2 * margin, height: height - 2 * margin };
}

function createBlob({ x, y, width, height }: Box, random: Random): Point[] {
  const phase = random() * 2 * Math.PI;
  return Array.from({ length: BLOB_POINT_COUNT }, (_, index) => {
    const angle = (index / BLOB_POINT_COUNT) * 2 * Math.PI;
    const radius = 0.35 + 0.05 * Math.sin(2 * angle + phase) + 0.05 * Math.sin(3 * angle + 5 * phase);
    return {
      x: x + width * (0.5 + radius * Math.cos(angle)),
      y: y + height * (0.5 + radius * Math.sin(angle)),
    };
  });
}

/** Splits `box` recursively until no part exceeds `maxWidth` or `maxHeight`. */
function partitionBox(box: Box, maxWidth: number, maxHeight: number, random: Random): Box[] {
  const { x, y, width, height } = box;
  if (width <= maxWidth && height <= maxHeight) return [box];
  const share = 0.38 + 0.24 * random();
  const halves =
    width / maxWidth > height / maxHeight
      ? [
          { ...box, width: width * share },
          { ...box, x: x + width * share, width: width * (1 - share) },
        ]
      : [
          { ...box, height: height * share },
          { ...box, y: y + height * share, height: height * (1 - share) },
        ];
  return halves.flatMap((half) => partitionBox(half, maxWidth, maxHeight, random));
}

// Each box draws only its top and left edges; its neighbours draw the other two.
function createEdges(box: Box, topLayer: MapLayer, leftLayer: MapLayer): Feature[] {
  const [topLeft, topRight, , bottomLeft] = listCorners(box);
  return [
    { layer: topLayer, points: createLine(topLeft, topRight) },
    { layer: leftLayer, points: createLine(topLeft, bottomLeft) },
  ];
}

function createBuildings(block: Box, random: Random): Feature[] {
  return partitionBox(insetBox(block, 0.014), 0.07, 0.07, random)
    .filter(() => random() < 0.85)
    .map((plot) => ({ layer: 'building', points: listCorners(insetBox(plot, 0.003 + 0.003 * random())) }));
}

function createRandom(column: number, row: number, seed: number): Random {
  let counter = seed;
  return () => hashIntegers(column, row, counter++);
}

function selectEdgeLayer(lineIndex: number, segmentIndex: number): MapLayer {
  if (lineIndex % 8 === 0) return 'highway';
  return lineIndex % 2 === 0 || hashIntegers(lineIndex, segmentIndex, -1) < 0.5 ? 'road' : 'street';
}

/** Generates one cell. The same `column` and `row` always give the same features, at any `detailLevel`. */
export function createCellFeatures(column: number, row: number, detailLevel: DetailLevel): Feature[] {
  const districtRandom = createRandom(column, row, 0);
  const blockRandom = createRandom(column, row, 1000);
  const buildingRandom = createRandom(column, row, 2000);
  const features = createEdges(CELL_BOX, selectEdgeLayer(row, column), selectEdgeLayer(column, row));
  const hasDiagonal = (column + row) % 11 === 0;
  if (hasDiagonal) features.push({ layer: 'highway', points: createLine({ x: 0, y: 1 }, { x: 1, y: 0 }) });

  for (const district of partitionBox(CELL_BOX, 0.7, 0.7, districtRandom)) {
    const landUse = districtRandom();
    if (landUse < 0.08 && !hasDiagonal) {
      features.push(
        { layer: 'park', points: createOutline(district) },
        ...createEdges(district, 'street', 'street'),
      );
      if (landUse < 0.04) features.push({ layer: 'water', points: createBlob(district, districtRandom) });
    } else if (detailLevel !== 'roads') {
      const [maxWidth, maxHeight] = landUse < 0.54 ? [0.4, 0.17] : [0.17, 0.4];
      for (const block of partitionBox(district, maxWidth, maxHeight, blockRandom)) {
        features.push(...createEdges(block, 'street', 'street'));
        if (blockRandom() < 0.04) features.push({ layer: 'park', points: createOutline(block) });
        else if (detailLevel === 'buildings') features.push(...createBuildings(block, buildingRandom));
      }
    }
  }
  return features;
}
