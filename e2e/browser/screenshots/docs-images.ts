import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../../docs/images');

/** The screenshots of each image from left to right, as `scenario/name`. */
const IMAGES = {
  overview: ['rider-booking/mode-picker', 'rider-trip/accepted', 'driver-hails/hail', 'driver-earnings/week'],
  'rider-booking': ['rider-favourites/home', 'rider-booking/results', 'rider-booking/mode-picker'],
  'rider-trip': ['rider-search/searching', 'rider-trip/accepted', 'rider-trip/payment-summary'],
  'rider-lists': ['rider-favourites/list', 'rider-history/list', 'rider-history/detail'],
  'driver-start': ['driver-profile/filled', 'driver-hails/online', 'driver-hails/hail'],
  'driver-trip': ['driver-trip/accepted', 'driver-trip/in-progress', 'driver-trip/collect'],
  'driver-earnings': ['driver-earnings/week', 'driver-earnings/trips'],
};

const STYLE = `
  main { display: flex; gap: 16px; width: max-content; }
  img { width: 260px; border: 5px solid #1e293b; border-radius: 28px; }`;

async function createImageTag(variantDirectory: string, screenshotId: string): Promise<string> {
  const { dir: directory, name } = path.parse(path.join(variantDirectory, screenshotId));
  const fileNames = await readdir(directory);
  const fileName = fileNames.find((candidate) => candidate.replace(/^\d+-/, '') === `${name}.png`);
  if (!fileName) throw new Error(`${directory} has no screenshot named ${name}`);
  return `<img src="data:image/png;base64,${await readFile(path.join(directory, fileName), 'base64')}">`;
}

/** Frames screenshots of `variantDirectory` side by side, and writes them as PNG files with a palette. */
export async function writeDocsImages(browser: Browser, variantDirectory: string): Promise<void> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  for (const [imageName, screenshotIds] of Object.entries(IMAGES)) {
    const imageTags = await Promise.all(screenshotIds.map((id) => createImageTag(variantDirectory, id)));
    await page.setContent(`<style>${STYLE}</style><main>${imageTags.join('')}</main>`);
    const image = await page.locator('main').screenshot({ omitBackground: true });
    await sharp(image)
      .png({ palette: true, dither: 0, effort: 10 })
      .toFile(path.join(IMAGE_DIRECTORY, `${imageName}.png`));
  }
  console.log(`Wrote ${Object.keys(IMAGES).length} images to ${IMAGE_DIRECTORY}`);
}
