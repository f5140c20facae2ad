// Renders the icons, the splash image and the TV banners in assets/images from assets/logo-mark.svg.
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { colors } from '../src/theme';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const LOGO_SOURCE_SIZE = 64;

interface ImageSpec {
  name: string;
  width: number;
  height: number;
  /** The logo's height as a fraction of the image's. */
  logoRatio: number;
  hasWordmark?: boolean;
  isTransparent?: boolean;
}

const IMAGES: ImageSpec[] = [
  { name: 'icon', width: 1024, height: 1024, logoRatio: 0.62 },
  { name: 'adaptive-icon', width: 1024, height: 1024, logoRatio: 0.44, isTransparent: true },
  { name: 'logo-mark', width: 512, height: 512, logoRatio: 1, isTransparent: true },
  { name: 'favicon', width: 64, height: 64, logoRatio: 1, isTransparent: true },
  { name: 'android-tv-banner', width: 640, height: 360, logoRatio: 0.34, hasWordmark: true },
  { name: 'apple-tv-icon', width: 1280, height: 768, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-icon-small', width: 400, height: 240, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-icon-small-2x', width: 800, height: 480, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-top-shelf', width: 1920, height: 720, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-top-shelf-2x', width: 3840, height: 1440, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-top-shelf-wide', width: 2320, height: 720, logoRatio: 0.3, hasWordmark: true },
  { name: 'apple-tv-top-shelf-wide-2x', width: 4640, height: 1440, logoRatio: 0.3, hasWordmark: true },
];

function renderWordmark(fontSize: number) {
  const text = {
    text: `<span foreground="${colors.textPrimary}">Beckon</span>`,
    font: `Atkinson Hyperlegible Next Ultra-Bold ${fontSize}`,
    fontfile: path.join(ASSETS_DIRECTORY, 'fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf'),
    rgba: true,
  };
  return sharp({ text }).png().toBuffer({ resolveWithObject: true });
}

async function renderImage({ name, width, height, logoRatio, hasWordmark, isTransparent }: ImageSpec): Promise<void> {
  const logoSize = Math.round(height * logoRatio);
  const logo = await sharp(path.join(ASSETS_DIRECTORY, 'logo-mark.svg'), {
    density: (72 * logoSize) / LOGO_SOURCE_SIZE,
  })
    .resize(logoSize, logoSize)
    .toBuffer();
  const wordmark = hasWordmark ? await renderWordmark(Math.round(logoSize * 0.8)) : null;
  const gap = Math.round(logoSize * 0.3);
  const contentWidth = logoSize + (wordmark ? gap + wordmark.info.width : 0);
  const left = Math.round((width - contentWidth) / 2);

  const layers: OverlayOptions[] = [{ input: logo, left, top: Math.round((height - logoSize) / 2) }];
  if (wordmark) {
    const top = Math.round((height - wordmark.info.height) / 2);
    layers.push({ input: wordmark.data, left: left + logoSize + gap, top });
  }
  const background = isTransparent ? 'transparent' : colors.background;
  const image = sharp({ create: { width, height, channels: 4, background } }).composite(layers);
  // The App Store rejects an icon with an alpha channel.
  await (isTransparent ? image : image.removeAlpha()).toFile(path.join(ASSETS_DIRECTORY, `images/${name}.png`));
}

void Promise.all(IMAGES.map(renderImage));
