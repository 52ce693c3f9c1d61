import { memo, type ReactNode } from 'react';
import { calculateWorldSize, type Point, projectCoordinates } from '@/components/map/map-geometry';
import { useThemeColors } from '@/theme';
import { createCellFeatures, type DetailLevel, type MapLayer } from './cell-features';
import { unwarpPoint, warpPoint } from './noise';
import { convertToCoordinates, type Viewport } from './viewport';

// A cell is about 600 m wide, which is 256 px at zoom 16.
const CELL_ZOOM = 16;
const WORLD_CELL_COUNT = 2 ** CELL_ZOOM;
// Below this zoom, cells grow by factors of 8, so that their edges continue the highways of the finer grid.
const MIN_CELL_ZOOM = 12.6;

interface CellRange {
  firstColumn: number;
  lastColumn: number;
  firstRow: number;
  lastRow: number;
  cellSize: number;
  detailLevel: DetailLevel;
}

function convertToCellPoint(pixel: Point, viewport: Viewport): Point {
  const { x, y } = projectCoordinates(convertToCoordinates(pixel, viewport));
  return { x: x * WORLD_CELL_COUNT, y: y * WORLD_CELL_COUNT };
}

function selectDetailLevel(zoom: number, cellSize: number): DetailLevel {
  if (zoom >= 15.6) return 'buildings';
  return zoom + Math.log2(cellSize) >= 13.2 ? 'streets' : 'roads';
}

function findVisibleCells(viewport: Viewport): CellRange {
  const { width, height, camera } = viewport;
  const cellSize = 8 ** Math.max(0, Math.ceil((MIN_CELL_ZOOM - camera.zoom) / 3));
  const samples = [0, width / 2, width].flatMap((x) =>
    [0, height / 2, height].map((y) => unwarpPoint(convertToCellPoint({ x, y }, viewport))),
  );
  const columns = samples.map(({ x }) => Math.floor(x / cellSize));
  const rows = samples.map(({ y }) => Math.floor(y / cellSize));
  return {
    firstColumn: Math.min(...columns) - 1,
    lastColumn: Math.max(...columns) + 1,
    firstRow: Math.min(...rows) - 1,
    lastRow: Math.max(...rows) + 1,
    cellSize,
    detailLevel: selectDetailLevel(camera.zoom, cellSize),
  };
}

/** Returns one SVG path for each layer, relative to the first cell: SVG coordinates have 32-bit precision. */
function createLayerPaths({
  firstColumn,
  lastColumn,
  firstRow,
  lastRow,
  cellSize,
  detailLevel,
}: CellRange): Record<MapLayer, string> {
  const paths = { park: '', building: '', water: '', street: '', road: '', highway: '' };
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = firstRow; row <= lastRow; row += 1) {
      for (const { layer, points } of createCellFeatures(column, row, detailLevel)) {
        const vertices = points
          .map(({ x, y }) => warpPoint({ x: (column + x) * cellSize, y: (row + y) * cellSize }, cellSize))
          .map(
            ({ x, y }) =>
              `${(x / cellSize - firstColumn).toFixed(4)} ${(y / cellSize - firstRow).toFixed(4)}`,
          );
        paths[layer] += `M${vertices.join('L')}`;
      }
    }
  }
  return paths;
}

const CellPaths = memo(function CellPaths(range: CellRange): ReactNode {
  const colors = useThemeColors();
  const paths = createLayerPaths(range);
  const widthScale = { buildings: 1, streets: 1.15, roads: 1.5 }[range.detailLevel];
  return (
    <g fill="none" strokeLinecap="round" strokeLinejoin="round">
      <path d={paths.park} fill={colors.mapPark} />
      <path d={paths.water} fill={colors.mapWater} />
      <path d={paths.building} fill={colors.mapBlock} fillOpacity={0.7} />
      <path d={paths.street} stroke={colors.mapStreet} strokeWidth={0.016 * widthScale} />
      <path d={paths.road} stroke={colors.disabled} strokeOpacity={0.7} strokeWidth={0.052 * widthScale} />
      <path d={paths.road} stroke={colors.mapStreet} strokeWidth={0.04 * widthScale} />
      <path d={paths.highway} stroke={colors.accent} strokeOpacity={0.35} strokeWidth={0.072 * widthScale} />
      <path d={paths.highway} stroke={colors.mapHighway} strokeWidth={0.06 * widthScale} />
    </g>
  );
});

/** An invented city that covers the world. Panning only changes a transform until new cells come into view. */
export function StreetLayer({ viewport }: { viewport: Viewport }): ReactNode {
  const range = findVisibleCells(viewport);
  const topLeft = convertToCellPoint({ x: 0, y: 0 }, viewport);
  const scale = (calculateWorldSize(viewport.camera.zoom) / WORLD_CELL_COUNT) * range.cellSize;
  const offsetX = range.firstColumn - topLeft.x / range.cellSize;
  const offsetY = range.firstRow - topLeft.y / range.cellSize;
  return (
    <svg aria-hidden className="absolute h-full w-full will-change-transform">
      <g transform={`scale(${scale}) translate(${offsetX} ${offsetY})`}>
        <CellPaths {...range} />
      </g>
    </svg>
  );
}
