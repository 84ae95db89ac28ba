import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const BACKGROUND_COLOR = '#167266';
const ICON_SIZE = 1024;
const FAVICON_SIZE = 96;

// Android shows the central 72 of an adaptive icon's 108 dp, under a mask of the launcher's choice.
const ADAPTIVE_ICON_PADDING = 192;

function renderMark(size: number) {
  return sharp(path.join(ASSETS_DIRECTORY, 'mark.svg')).resize(size);
}

function renderAdaptiveForeground() {
  const padding = ADAPTIVE_ICON_PADDING;
  return renderMark(ICON_SIZE - 2 * padding).extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });
}

async function renderRoundedIcon(size: number) {
  const background = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="24%" fill="${BACKGROUND_COLOR}"/>
  </svg>`;
  return sharp(Buffer.from(background)).composite([{ input: await renderMark(size).toBuffer() }]);
}

async function convertToWhite(image: Sharp) {
  return sharp(await image.toBuffer()).linear(0, 255);
}

async function writePng(fileName: string, image: Sharp) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
}

async function renderIcons() {
  await writePng('icon.png', renderMark(ICON_SIZE).flatten({ background: BACKGROUND_COLOR }));
  await writePng('adaptive-icon.png', renderAdaptiveForeground());
  await writePng('adaptive-icon-monochrome.png', await convertToWhite(renderAdaptiveForeground()));
  await writePng('splash-icon.png', await renderRoundedIcon(ICON_SIZE));
  await writePng('favicon.png', await renderRoundedIcon(FAVICON_SIZE));
}

void renderIcons();
