// Redraws the icons, the splash mark and the sample plan, which are kept in assets/ and public/.
import { readFileSync, writeFileSync } from 'node:fs';
import { colors } from '../../src/components/colors.js';
import { MARK } from '../../src/components/mark.js';
import { launchChromium } from '../../test/support/chromium.js';
import { samplePlanSvg } from './samplePlan.js';

const FONT = readFileSync(
  'node_modules/@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf',
  'base64',
);
const STYLE = `<style>@font-face{font-family:Plex;src:url(data:font/ttf;base64,${FONT})}body{margin:0}svg{display:block}</style>`;

const createMarkSvg = (scale, background = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}">${background}` +
  `<g transform="translate(16 16) scale(${scale}) translate(-16 -16)">` +
  `<radialGradient id="glow"><stop offset="0.3" stop-color="${colors.lamp}" stop-opacity="0.5"/>` +
  `<stop offset="1" stop-color="${colors.lamp}" stop-opacity="0"/></radialGradient>` +
  `<circle cx="16" cy="8" r="11.5" fill="url(#glow)"/>` +
  `<path d="${MARK.pole}" stroke="#fff" stroke-width="${MARK.poleWidth}" stroke-linecap="round"/>` +
  `<path d="${MARK.lamp}" fill="${colors.lamp}"/></g></svg>`;
const tile = (corner) => `<rect width="32" height="32" rx="${corner}" fill="${colors.ink}"/>`;

const browser = await launchChromium();

async function draw(path, svg, width, height = width, options = {}) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(STYLE + svg);
  await page.screenshot({ path, ...options });
}

writeFileSync('public/favicon.svg', `${createMarkSvg(0.8, tile(7))}\n`);
await draw('assets/icon.png', createMarkSvg(0.68, tile(0)), 1024);
await draw('assets/mark.png', createMarkSvg(0.5), 1024, 1024, { omitBackground: true });
for (const size of [192, 512]) await draw(`public/icon-${size}.png`, createMarkSvg(0.64, tile(0)), size);
await draw('assets/sample-plan.jpg', samplePlanSvg(), 4080, 2640, { quality: 82 });
await browser.close();
