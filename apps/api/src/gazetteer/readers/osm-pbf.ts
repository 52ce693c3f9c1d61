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
  /** The members of a relation. */
  wayIds?: number[];
}

function readBlocks(filePath: string, withTags: boolean): AsyncIterable<OsmElement[]> {
  // A parsed block can take tens of megabytes, and the default would buffer 16.
  const parser = new OSMTransform({ withTags }, { readableHighWaterMark: 1 });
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

/** Reads the file again for `nodeIds`, which takes far less memory than keeping every node. */
async function readNodePoints(filePath: string, nodeIds: Set<number>): Promise<Map<number, Coordinates>> {
  const pointsByNodeId = new Map<number, Coordinates>();
  for await (const block of readBlocks(filePath, false)) {
    for (const element of block) {
      if (element.type !== 'node' || !nodeIds.has(element.id)) continue;
      pointsByNodeId.set(element.id, { lat: element.lat, lng: element.lon });
    }
    if (pointsByNodeId.size === nodeIds.size) break;
  }
  return pointsByNodeId;
}

/** Gives each relation one node of each of its ways. `wayNodeIds` is parallel to `wayIds`. */
function addMemberNodes(shapes: Shape[], wayIds: number[], wayNodeIds: number[]): Shape[] {
  const memberWayIds = new Set(shapes.flatMap((shape) => shape.wayIds ?? []));
  const nodeIdsByWayId = new Map<number, number | undefined>();
  for (const [index, wayId] of wayIds.entries()) {
    if (memberWayIds.has(wayId)) nodeIdsByWayId.set(wayId, wayNodeIds[index]);
  }
  return shapes.map((shape) =>
    shape.wayIds
      ? { ...shape, nodeIds: shape.wayIds.flatMap((wayId) => nodeIdsByWayId.get(wayId) ?? []) }
      : shape,
  );
}

/** Yields the named nodes, and returns the named ways and relations. */
async function* readNamedElements(filePath: string): AsyncGenerator<SourceRecord, Shape[]> {
  const shapes: Shape[] = [];
  // A city has a million ways, and two arrays of numbers are several times smaller than a Map.
  const wayIds: number[] = [];
  const wayNodeIds: number[] = [];
  for await (const block of readBlocks(filePath, true)) {
    for (const element of block) {
      if (element.type === 'way') {
        wayIds.push(element.id);
        wayNodeIds.push(getMiddleItem(element.refs) ?? NaN);
      }
      if (element.type === undefined || !isDestination(element.tags)) continue;

      const position = `${element.type} ${element.id}`;
      const description = describeTags(element.tags);
      if (element.type === 'node') {
        yield { position, place: { ...description, lat: element.lat, lng: element.lon } };
      } else if (element.type === 'way') {
        shapes.push({ position, description, nodeIds: sampleNodeIds(element.refs) });
      } else if (isLocalArea(element.tags)) {
        const ways = element.members.filter((member) => member.type === 'way');
        shapes.push({ position, description, nodeIds: [], wayIds: ways.map((way) => way.ref) });
      }
    }
  }
  return addMemberNodes(shapes, wayIds, wayNodeIds);
}

export async function* readOsmPbf(filePath: string): AsyncGenerator<SourceRecord> {
  if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new ApiError(
      'INVALID_INPUT',
      `the file is over ${MAX_FILE_MEGABYTES} MB; cut out the city with osmium extract`,
    );
  }
  const shapes = yield* readNamedElements(filePath);
  const pointsByNodeId = await readNodePoints(filePath, new Set(shapes.flatMap((shape) => shape.nodeIds)));
  for (const { position, description, nodeIds } of shapes) {
    const points = nodeIds.flatMap((nodeId) => pointsByNodeId.get(nodeId) ?? []);
    yield { position, place: { ...description, ...calculateCentre(points) } };
  }
}
