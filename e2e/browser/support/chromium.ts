import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// Every other host fails to resolve, for the page and for Chromium's own services.
const LOOPBACK_ONLY_ARGUMENTS = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

function findExecutablePath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist`);
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findExecutablePath(), args: LOOPBACK_ONLY_ARGUMENTS });
}
