/** Renders the launcher, notification and splash images of both platforms from `assets/logo.svg`. */

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LOGO_PATH = path.join(ROOT_DIRECTORY, 'assets/logo.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Frimas/Images.xcassets';
const TILE_COLOR = '#E65C00';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

function renderLogo(sizePx: number): Sharp {
  return sharp(LOGO_PATH).resize(sizePx);
}

/** Renders the white drawing on a transparent background. */
function renderGlyph(sizePx: number): Sharp {
  return sharp(LOGO_PATH, {
    svg: { stylesheet: '#tile { display: none }' },
  }).resize(sizePx);
}

/** Android masks adaptive and splash icons, and guarantees only a central circle of 61 % of their width. */
function renderPaddedGlyph(sizePx: number): Sharp {
  const paddingPx = Math.round(sizePx * 0.2);
  return renderGlyph(sizePx - 2 * paddingPx).extend({
    top: paddingPx,
    right: paddingPx,
    bottom: paddingPx,
    left: paddingPx,
    background: 'transparent',
  });
}

async function writeImage(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

async function renderAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writeImage(
      renderLogo(48 * scale),
      `${mipmapDirectory}/ic_launcher.png`,
    );
    await writeImage(
      renderPaddedGlyph(108 * scale),
      `${mipmapDirectory}/ic_launcher_foreground.png`,
    );
    await writeImage(
      renderGlyph(24 * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    );
  }
  await writeImage(
    renderPaddedGlyph(240 * ANDROID_DENSITIES.xxxhdpi),
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/splash_icon.png`,
  );
}

async function renderIosIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel, and iOS rounds the corners itself.
  await writeImage(
    renderLogo(1024).flatten({ background: TILE_COLOR }),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writeImage(
      renderLogo(120 * scale),
      `${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    );
  }
}

renderAndroidIcons().then(renderIosIcons);
