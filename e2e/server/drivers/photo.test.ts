import sharp from 'sharp';
import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createPendingDriver, createVerifiedDriver } from '../support/users.ts';

useSharedServer();

function createImage({ width = 800, height = 600, background = 'teal' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

async function uploadPhoto(driver, image = createImage().jpeg().toBuffer()) {
  return driver.saveDriverPhoto((await image).toString('base64'));
}

async function fetchPhotoMetadata(photoUrl) {
  const response = await fetch(server.url + photoUrl);
  return sharp(await response.arrayBuffer()).metadata();
}

it('serves an uploaded PNG as a square JPEG', async () => {
  const { photoUrl } = await uploadPhoto(await createPendingDriver(), createImage().png().toBuffer());

  expect(await fetchPhotoMetadata(photoUrl)).toMatchObject({ format: 'jpeg', width: 480, height: 480 });
});

it('strips the GPS position from a photo', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } });

  const { photoUrl } = await uploadPhoto(await createPendingDriver(), image.jpeg().toBuffer());

  expect(await fetchPhotoMetadata(photoUrl)).not.toHaveProperty('exif');
});

it('sets a verified driver back to pending on a new photo', async () => {
  expect(await uploadPhoto(await createVerifiedDriver())).toMatchObject({ verification: 'pending' });
});

it('keeps the verification when the same photo is uploaded again', async () => {
  const driver = await createPendingDriver();
  await uploadPhoto(driver);
  await server.setVerification(driver.id, 'verified');

  expect(await uploadPhoto(driver)).toMatchObject({ verification: 'verified' });
});

it.each([
  ['replaces it', (driver) => uploadPhoto(driver, createImage({ background: 'navy' }).jpeg().toBuffer())],
  ['deletes the account', (driver) => driver.deleteAccount()],
])('deletes the photo when the driver %s', async (_action, sendRequest) => {
  const driver = await createPendingDriver();
  const { photoUrl } = await uploadPhoto(driver);

  await sendRequest(driver);

  expect(await fetch(server.url + photoUrl)).toHaveProperty('status', 404);
});

it.each([
  ['text', () => Buffer.from('not an image')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 1000)],
  ['56 megapixels', () => createImage({ width: 8000, height: 7000 }).jpeg().toBuffer()],
])('refuses %s as INVALID_PHOTO', async (_description, createUpload) => {
  expect(await getOutcome(uploadPhoto(await createPendingDriver(), createUpload()))).toBe('INVALID_PHOTO');
});

it('refuses a photo over 8 MB as PAYLOAD_TOO_LARGE', async () => {
  const upload = uploadPhoto(await createPendingDriver(), Buffer.alloc(8 * 1024 * 1024 + 1));

  expect(await getOutcome(upload)).toBe('PAYLOAD_TOO_LARGE');
});
