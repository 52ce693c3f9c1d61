import type { PhotoPicker, PhotoPickResult } from '@/device/external-apps';

const PORTRAIT_SIZE = 480;
// A driver in a khaki shirt, as [fill, path] layers in a 120 x 120 box.
const PORTRAIT_VIEW_BOX_SIZE = 120;
const PORTRAIT_LAYERS = [
  ['#CFE0FA', 'M0 0h120v120H0z'],
  ['#B89B62', 'M12 120c1-20 12-27 34-32h28c22 5 33 12 34 32z'],
  ['#9C6238', 'M49 72h22v18l-11 14-11-14z'],
  ['#D2B880', 'M48 84l12 20-13 4-8-17zM72 84l-12 20 13 4 8-17z'],
  ['#AB6D42', 'M38 48a5 7 0 1 0 0 14zM82 48a5 7 0 1 1 0 14z'],
  ['#B9784E', 'M37 42c0-26 46-26 46 0v16c0 16-11 26-23 26S37 74 37 58z'],
  ['#1D1B20', 'M36 52c-6-26 6-38 24-38 20-2 30 14 24 38-3-4-4-10-5-16-10 2-24 1-34-3-5 4-5 13-9 19z'],
  ['#1D1B20', 'M44 46q6-5 12-1v2q-6-2-12 0zM76 46q-6-5-12-1v2q6-2 12 0z'],
  ['#1D1B20', 'M50 50a2.4 2.6 0 1 0 .1 0zM70 50a2.4 2.6 0 1 0 .1 0z'],
  ['#9C6238', 'M60 52l5 10q-5 3-10 0z'],
  ['#FFFFFF', 'M52 70h16q-2 6-8 6t-8-6z'],
  ['#1D1B20', 'M60 66c-6-3-12 0-14 5 5 1 10 0 14-1 4 1 9 2 14 1-2-5-8-8-14-5z'],
] as const;

function drawPortraitJpegBase64(): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PORTRAIT_SIZE,
    height: PORTRAIT_SIZE,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('cannot draw the portrait: the canvas has no 2d context');
  const scale = PORTRAIT_SIZE / PORTRAIT_VIEW_BOX_SIZE;
  context.scale(scale, scale);
  for (const [fill, path] of PORTRAIT_LAYERS) {
    context.fillStyle = fill;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

export function createPhotoPicker(status: PhotoPickResult['status']): PhotoPicker {
  return {
    pickPhoto: () =>
      Promise.resolve(status === 'picked' ? { status, jpegBase64: drawPortraitJpegBase64() } : { status }),
  };
}
