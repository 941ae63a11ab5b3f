/**
 * Writes the launcher and notification icons to android/ and ios/.
 * Usage: npx tsx dev/assets/generateIcons.ts
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { COLORS } from '../../src/shared/theme/colors';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const IOS_ICON_PATH =
  'ios/Tallyho/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE_PX = 1024;
const PNG_COLOR_TYPE_RGB = 2;
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const { accent, caution, surface, text } = COLORS.day;

/** The drawing of src/shared/components/AppLogo.tsx, on its 100 by 100 grid. */
const LOGO = `
  <linearGradient id="sweep" x1="0" y1="0" x2="0.9" y2="0.7">
    <stop offset="0" stop-color="${accent}" stop-opacity="0"/>
    <stop offset="1" stop-color="${accent}" stop-opacity="0.55"/>
  </linearGradient>
  <path d="M50 50 L56.3 14.5 A36 36 0 0 1 83.8 37.7Z" fill="url(#sweep)"/>
  <g fill="none" stroke="${accent}">
    <circle cx="50" cy="50" r="36" stroke-width="3"/>
    <circle cx="50" cy="50" r="21" stroke-width="2" stroke-opacity="0.45"/>
  </g>
  <path d="M50 38 L59 60 L50 55 L41 60Z" fill="${text}"/>
  <circle cx="67" cy="30" r="5" fill="${caution}"/>`;

/** Android draws only the alpha channel of a notification icon, at 24 dp. */
const NOTIFICATION_LOGO = `
  <circle cx="50" cy="50" r="40" fill="none" stroke="${text}" stroke-width="8"/>
  <path d="M48 30 L63 68 L48 59 L33 68Z" fill="${text}"/>
  <circle cx="67" cy="36" r="7" fill="${text}"/>`;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${surface}"/>`;
}

const ANDROID_ICONS = [
  // For Android 7, which has no adaptive icons.
  {
    resourceType: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    margin: 4,
    drawing: drawBackground(22) + LOGO,
  },
  // A launcher shows the central 72 dp of this layer.
  {
    resourceType: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    margin: 25,
    drawing: LOGO,
  },
  {
    resourceType: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    margin: 0,
    drawing: NOTIFICATION_LOGO,
  },
];

/** `margin` is in units of the drawing's grid. */
function renderPng(drawing: string, margin: number, sizePx: number): Buffer {
  const extent = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${extent} ${extent}">${drawing}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

function writeIcon(relativePath: string, png: Buffer) {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { resourceType, name, sizeDp, margin, drawing } of ANDROID_ICONS) {
    writeIcon(
      `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`,
      renderPng(drawing, margin, sizeDp * scale),
    );
  }
}

// The App Store rejects an icon with an alpha channel. Xcode derives the smaller sizes.
const iosIcon = renderPng(drawBackground(0) + LOGO, 0, IOS_ICON_SIZE_PX);
writeIcon(
  IOS_ICON_PATH,
  PNG.sync.write(PNG.sync.read(iosIcon), { colorType: PNG_COLOR_TYPE_RGB }),
);
