import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createLogoTransform, LOGO_PATH } from '../../apps/mobile/src/components/artwork/logo-path.ts';
import { THEME_COLORS } from '../../apps/mobile/src/theme/colors.ts';

interface IconOptions {
  sizePx: number;
  /** The logo's share of the icon's width. */
  logoScale: number;
  color: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const { accent, primary, onPrimary } = THEME_COLORS.light;

// Android masks adaptive and splash icons to a circle of about 61% of their width, and uses only the
// alpha channel of monochrome and notification icons.
const ICONS: Record<string, IconOptions> = {
  'icon.png': { sizePx: 1024, logoScale: 0.7, color: accent, backgroundColor: primary },
  'adaptive-icon.png': { sizePx: 1024, logoScale: 0.47, color: accent },
  'monochrome-icon.png': { sizePx: 1024, logoScale: 0.47, color: onPrimary },
  'splash-icon.png': { sizePx: 1024, logoScale: 0.52, color: accent },
  'notification-icon.png': { sizePx: 96, logoScale: 0.92, color: onPrimary },
};

async function renderIcon(
  fileName: string,
  { sizePx, logoScale, color, backgroundColor }: IconOptions,
): Promise<void> {
  const transform = createLogoTransform(sizePx, logoScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <path d="${LOGO_PATH}" fill="${color}" fill-rule="evenodd" transform="${transform}"/>
  </svg>`;
  // Flattening also removes the alpha channel, which the App Store refuses in an icon.
  await sharp(Buffer.from(svg))
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(Object.entries(ICONS).map(([fileName, options]) => renderIcon(fileName, options)));
