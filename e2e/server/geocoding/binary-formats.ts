import { crc32, deflateSync } from 'node:zlib';

function encodeVarint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeSigned(value) {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function encodeDeltas(values) {
  return values.map((value, index) => encodeSigned(value - (values[index - 1] ?? 0)));
}

/** Encodes protobuf fields, given as [field number, value]. An array is a packed field of integers. */
function encodeMessage(...fields) {
  const bytes = fields.flatMap(([fieldNumber, value]) => {
    if (typeof value === 'number') return [fieldNumber * 8, ...encodeVarint(value)];
    const content = Buffer.from(Array.isArray(value) ? value.flatMap(encodeVarint) : value);
    return [fieldNumber * 8 + 2, ...encodeVarint(content.length), ...content];
  });
  return Buffer.from(bytes);
}

function encodeOsmBlob(type, block) {
  const blob = encodeMessage([2, block.length], [3, deflateSync(block)]);
  const header = encodeMessage([1, type], [3, blob.length]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function encodeOsmElement({ id, tags = {}, lat, lng, nodeIds, wayIds }, strings) {
  const getIndexes = (values) => values.map((value) => strings.indexOf(value));
  const encodeFields = (...fields) =>
    encodeMessage([2, getIndexes(Object.keys(tags))], [3, getIndexes(Object.values(tags))], ...fields);

  if (nodeIds) return encodeMessage([3, encodeFields([1, id], [8, encodeDeltas(nodeIds)])]);
  if (wayIds) {
    const [roles, memberTypes] = [wayIds.map(() => 0), wayIds.map(() => 1)];
    return encodeMessage([
      4,
      encodeFields([1, id], [8, roles], [9, encodeDeltas(wayIds)], [10, memberTypes]),
    ]);
  }
  const [latUnits, lngUnits] = [lat, lng].map((degrees) => encodeSigned(Math.round(degrees * 1e7)));
  return encodeMessage([1, encodeFields([1, encodeSigned(id)], [8, latUnits], [9, lngUnits])]);
}

/** An element with `nodeIds` is a way, one with `wayIds` a relation, and any other a node. */
export function encodeOsmPbf(elements) {
  const strings = ['', ...elements.flatMap(({ tags = {} }) => Object.entries(tags).flat())];
  const block = encodeMessage(
    [1, encodeMessage(...strings.map((text) => [1, text]))],
    ...elements.map((element) => [2, encodeOsmElement(element, strings)]),
  );
  return Buffer.concat([
    encodeOsmBlob('OSMHeader', encodeMessage([4, 'OsmSchema-V0.6'])),
    encodeOsmBlob('OSMData', block),
  ]);
}

/** Encodes little-endian integers, given as [byte count, value]. */
function encodeIntegers(...integers) {
  return Buffer.concat(
    integers.map(([byteCount, value]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, Math.min(byteCount, 4));
      return bytes;
    }),
  );
}

/** Returns an uncompressed zip archive. */
export function encodeZip(contentsByName) {
  let body = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  const entries = Object.entries(contentsByName).map((entry) => entry.map((text) => Buffer.from(text)));
  for (const [name, content] of entries) {
    const size = content.length;
    const header = encodeIntegers([10, 20], [4, crc32(content)], [4, size], [4, size], [4, name.length]);
    const offset = encodeIntegers([10, 0], [4, body.length]);
    directory = Buffer.concat([directory, encodeIntegers([6, 0x02014b50]), header, offset, name]);
    body = Buffer.concat([body, encodeIntegers([4, 0x04034b50]), header, name, content]);
  }
  const entryCount = [2, entries.length];
  const trailer = encodeIntegers(
    [8, 0x06054b50],
    entryCount,
    entryCount,
    [4, directory.length],
    [6, body.length],
  );
  return Buffer.concat([body, directory, trailer]);
}
