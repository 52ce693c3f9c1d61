import sharp from 'sharp';

// Drawn pixel by pixel, because the server disables sharp's SVG decoder for its whole process.
const CANVAS_SIZE_PX = 960;
const PORTRAIT_SIZE_PX = 480;
const CHANNEL_COUNT = 3;

const BACKGROUND_COLORS = ['cfe3f5', 'f6e2c0', 'd5ebd8', 'e6dcf2'];
const SKIN_COLORS = ['b97a50', '9a6240', 'c98f63', '84512f', 'ab6f48'];
const HAIR_COLOR = '211b19';
const UNIFORM_COLOR = 'a98f5d';

/** The centre and the radii are percentages of the canvas. */
type Ellipse = [color: string, x: number, y: number, radiusX: number, radiusY: number];

function selectColor(colors: string[], portraitIndex: number): string {
  return colors[portraitIndex % colors.length] ?? HAIR_COLOR;
}

/** Returns the parts of the face, back to front. */
function listEllipses(portraitIndex: number): Ellipse[] {
  const skinColor = selectColor(SKIN_COLORS, portraitIndex);
  const parts: Record<string, Ellipse> = {
    background: [selectColor(BACKGROUND_COLORS, portraitIndex), 50, 50, 100, 100],
    shoulders: [UNIFORM_COLOR, 50, 104, 42, 30],
    neck: [skinColor, 50, 70, 9, 14],
    hair: [HAIR_COLOR, 50, 35, 21, 21],
    ears: [skinColor, 50, 46, 22.5, 7],
    face: [skinColor, 50, 46, 18.5, 24],
    fringe: [HAIR_COLOR, 47 + 3 * (portraitIndex % 3), 23, 15, 7.5],
    leftEyebrow: [HAIR_COLOR, 42, 38.5, 4, 1],
    rightEyebrow: [HAIR_COLOR, 58, 38.5, 4, 1],
    leftEye: [HAIR_COLOR, 42.5, 44, 1.8, 2],
    rightEye: [HAIR_COLOR, 57.5, 44, 1.8, 2],
    teeth: ['ffffff', 50, 58, 6, 3.6],
    upperLip: [skinColor, 50, 55.5, 8, 3.3],
    moustache: [HAIR_COLOR, 50, 55, 6 + (portraitIndex % 4), 1.8],
  };
  return Object.values(parts);
}

function fillEllipse(pixels: Buffer, [color, x, y, radiusX, radiusY]: Ellipse): void {
  const scale = CANVAS_SIZE_PX / 100;
  for (let rowIndex = 0; rowIndex < CANVAS_SIZE_PX; rowIndex += 1) {
    const offsetY = (rowIndex / scale - y) / radiusY;
    if (Math.abs(offsetY) >= 1) continue;
    const halfWidth = radiusX * Math.sqrt(1 - offsetY ** 2);
    const startIndex = rowIndex * CANVAS_SIZE_PX + Math.round(Math.max(0, x - halfWidth) * scale);
    const endIndex = rowIndex * CANVAS_SIZE_PX + Math.round(Math.min(100, x + halfWidth) * scale);
    pixels.fill(color, startIndex * CHANNEL_COUNT, endIndex * CHANNEL_COUNT, 'hex');
  }
}

/** Returns a JPEG in Base64. The same `portraitIndex` gives the same bytes. */
export async function drawPortrait(portraitIndex: number): Promise<string> {
  const pixels = Buffer.alloc(CANVAS_SIZE_PX ** 2 * CHANNEL_COUNT);
  for (const ellipse of listEllipses(portraitIndex)) fillEllipse(pixels, ellipse);

  const image = sharp(pixels, {
    raw: { width: CANVAS_SIZE_PX, height: CANVAS_SIZE_PX, channels: CHANNEL_COUNT },
  });
  const jpeg = await image.resize(PORTRAIT_SIZE_PX).jpeg().toBuffer();
  return jpeg.toString('base64');
}
