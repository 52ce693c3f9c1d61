import { setTimeout } from 'node:timers/promises';
import { READINESS_PATH, type DevelopmentSettings } from '@tipahiya/dev-server/development-settings';

const POLL_INTERVAL_MS = 300;
const SCRIPT_PATH_PATTERN = /<script src="(\/[^"]+)"/;

/** Resolves to undefined unless the response is successful. */
async function fetchText(port: number, path: string): Promise<string | undefined> {
  try {
    const response = await fetch(`http://127.0.0.1:${port}${path}`);
    const text = await response.text();
    return response.ok ? text : undefined;
  } catch {
    return undefined;
  }
}

/** Has no timeout: a server that fails to start prints its error, and restarts after the edit that fixes it. */
async function waitForResponse(port: number, path: string): Promise<string> {
  for (;;) {
    const text = await fetchText(port, path);
    if (text !== undefined) return text;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Metro builds a bundle at its first request, during which a browser would show a blank page. */
async function buildPreviewBundle(port: number): Promise<void> {
  const bundlePath = SCRIPT_PATH_PATTERN.exec(await waitForResponse(port, '/'))?.[1];
  if (bundlePath && (await fetchText(port, bundlePath))) return;
  console.error('The browser preview did not build. The cause is in the [preview] lines.');
}

export async function waitUntilReady({ PORT, EXPO_PORT, PREVIEW_PORT }: DevelopmentSettings): Promise<void> {
  await Promise.all([
    waitForResponse(PORT, READINESS_PATH),
    waitForResponse(EXPO_PORT, '/status'),
    buildPreviewBundle(PREVIEW_PORT),
  ]);
}
