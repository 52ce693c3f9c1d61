import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ApiError, type Coordinates } from '@tipahiya/shared';
import { OSMTransform } from 'osm-pbf-parser-node';
import { calculateCentre, getMiddleItem } from '../geometry.ts';
import type { SourceRecord } from '../source-place.ts';
import { describeTags, isInfrastructureLine, type PlaceDescription, type Tags } from './osm-tags.ts';

/** Memory grows with the number of ways in the file. All of Bengaluru is about 50 MB. */
const MAX_FILE_MEGABYTES = 250;
const MAX_OUTLINE_NODE_COUNT = 8;

type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
  // The file's header.
  | { type: undefined }
);

/** A way or a relation, which has no coordinates until its nodes are read. */
interface Shape {
  position: string;
  description: PlaceDescription;
  nodeIds: number[];
}

function readBlocks(filePath: string, withTags: boolean): AsyncIterable<OsmElement[]> {
  const parser = new OSMTransform({ withTags });
  // The parser throws from write() on damaged input. pipeline() catches that only when its source is an iterator.
  pipeline(createReadStream(filePath).iterator(), parser).catch((error: unknown) =>
    parser.destroy(error as Error),
  );
  return parser;
}

function isDestination(tags: Tags | undefined): tags is Tags {
  return tags !== undefined && (tags.name ?? tags['name:en']) !== undefined && !isInfrastructureLine(tags);
}

/** A route is no place, and a file holds only a part of the outline of a state or a district. */
function isLocalArea(tags: Tags): boolean {
  return (
    (tags.type === 'multipolygon' || tags.type === 'boundary') && Number(tags.admin_level ?? Infinity) > 8
  );
}

/** Returns the middle node of a line, which lies on it, or nodes from all around an outline. */
function sampleNodeIds(nodeIds: number[]): number[] {
  if (nodeIds.at(0) !== nodeIds.at(-1)) return [getMiddleItem(nodeIds) ?? NaN];
  const step = Math.ceil(nodeIds.length / MAX_OUTLINE_NODE_COUNT);
  return nodeIds.filter((_, index) => index % step === 0);
}

/** Reads the file again for the nodes of `shapes`, which takes far less memory than keeping every node. */
async function* locateShapes(filePath: string, shapes: Shape[]): AsyncGenerator<SourceRecord> {
  const pointsByNodeId = new Map<number, Coordinates | null>();
  for (const nodeId of shapes.flatMap((shape) => shape.nodeIds)) pointsByNodeId.set(nodeId, null);

  for await (const block of readBlocks(filePath, false)) {
    for (const element of block) {
      if (element.type !== 'node' || !pointsByNodeId.has(element.id)) continue;
      pointsByNodeId.set(element.id, { lat: element.lat, lng: element.lon });
    }
  }
  for (const { position, description, nodeIds } of shapes) {
    const points = nodeIds.flatMap((nodeId) => pointsByNodeId.get(nodeId) ?? []);
    yield { position, place: { ...description, ...calculateCentre(points) } };
  }
}

/** Yields the named nodes, and returns the named ways and relations. */
async function* readNamedElements(filePath: string): AsyncGenerator<SourceRecord, Shape[]> {
  const shapes: Shape[] = [];
  const nodeIdsByWayId = new Map<number, number | undefined>();
  for await (const block of readBlocks(filePath, true)) {
    for (const element of block) {
      if (element.type === 'way') nodeIdsByWayId.set(element.id, getMiddleItem(element.refs));
      if (element.type === undefined || !isDestination(element.tags)) continue;

      const position = `${element.type} ${element.id}`;
      const description = describeTags(element.tags);
      if (element.type === 'node') {
        yield { position, place: { ...description, lat: element.lat, lng: element.lon } };
      } else if (element.type === 'way') {
        shapes.push({ position, description, nodeIds: sampleNodeIds(element.refs) });
      } else if (isLocalArea(element.tags)) {
        const ways = element.members.filter((member) => member.type === 'way');
        shapes.push({
          position,
          description,
          nodeIds: ways.flatMap((way) => nodeIdsByWayId.get(way.ref) ?? []),
        });
      }
    }
  }
  return shapes;
}

export async function* readOsmPbf(filePath: string): AsyncGenerator<SourceRecord> {
  if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new ApiError(
      'INVALID_INPUT',
      `the file is over ${MAX_FILE_MEGABYTES} MB; cut out the city with osmium extract`,
    );
  }
  const shapes = yield* readNamedElements(filePath);
  yield* locateShapes(filePath, shapes);
}
