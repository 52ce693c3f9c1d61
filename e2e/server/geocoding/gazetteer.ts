import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { GazetteerGeocoder, importGazetteerFile } from '@tipahiya/api';
import { afterAll, beforeAll } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';
import { createRider } from '../support/users.ts';

export const ORIGIN = { lat: 12.97, lng: 77.59 };

export let rider;
/** The server's own connection pool. */
export let serverDatabase;
let fixtureDirectory;

/** Starts a server with the real geocoder and an empty gazetteer, and signs a rider in. */
export function useGazetteerServer() {
  const createGeocoder = (database) => {
    serverDatabase = database;
    return new GazetteerGeocoder(database);
  };
  useSharedServer({ adapters: { createGeocoder } });
  beforeAll(async () => {
    fixtureDirectory = mkdtempSync(join(tmpdir(), 'gazetteer-'));
    rider = await createRider();
  });
  afterAll(() => rmSync(fixtureDirectory, { recursive: true }));
}

export function writeFixture(fileName, content) {
  const filePath = join(fixtureDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

export function importFixture(fileName, content, onProgress?) {
  return importGazetteerFile(server.database, writeFixture(fileName, content), onProgress);
}

export async function findFirstResult(query, origin = ORIGIN) {
  return (await rider.searchAddresses(query, origin))[0];
}

export async function searchNames(query, origin = ORIGIN) {
  return (await rider.searchAddresses(query, origin)).map((result) => result.name);
}
