import { GazetteerGeocoder, loadBundledGazetteer } from '@tipahiya/api';
import { startTestServer, type TestServer, type TestServerOptions } from '@tipahiya/dev-server';
import express from 'express';
import { PREVIEW_EXPORT_DIRECTORY } from './preview-export.ts';

/** Starts the real server with the bundled gazetteer. It serves the exported preview from the same origin. */
export async function startPreviewServer({
  settings,
  middleware,
}: Pick<TestServerOptions, 'settings' | 'middleware'>): Promise<TestServer> {
  const router = express.Router().use(express.static(PREVIEW_EXPORT_DIRECTORY));
  if (middleware) router.use(middleware);
  const server = await startTestServer({
    settings,
    middleware: router,
    adapters: { createGeocoder: (database) => new GazetteerGeocoder(database) },
  });
  await loadBundledGazetteer(server.database);
  return server;
}
