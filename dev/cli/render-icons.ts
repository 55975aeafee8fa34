// Renders the icon, adaptive icon, splash image and favicon in assets/ from the logo's path data.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LOGO_PATHS } from '@/constants/logo';
import { THEMES } from '@/constants/theme';

const { heroStart, heroEnd, grain } = THEMES.light.colors;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.8, cornerRadius: 0 },
  { fileName: 'favicon.png', sizePx: 96, markScale: 0.9, cornerRadius: 24 },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.56, cornerRadius: null },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.7, cornerRadius: null },
];

for (const { fileName, sizePx, markScale, cornerRadius } of IMAGES) {
  const paths = Object.values(LOGO_PATHS).map((pathData) => `<path d="${pathData}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="green" x2="1" y2="1"><stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/></linearGradient>
    ${cornerRadius === null ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#green)"/>`}
    <g fill="${grain}" transform="translate(50 50) scale(${markScale}) translate(-47 -51)">${paths.join('')}</g>
  </svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
