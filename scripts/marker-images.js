// Redraws the map's markers from the theme's colours: node scripts/marker-images.js
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { buildSync } = require('esbuild');
const { launchOptions } = require('./browser');

const source = path.join(__dirname, '../mobile/src');
const PIXELS = 96;

function loadTheme() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(source, 'theme/palette.ts')],
    format: 'esm',
    write: false,
  });
  return import(
    `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
  );
}

const outlines = {
  disc: 'M16 2.5a13.5 13.5 0 1 0 0 27a13.5 13.5 0 1 0 0-27z',
  octagon: 'M10.4 2.5h11.2l7.9 7.9v11.2l-7.9 7.9H10.4l-7.9-7.9V10.4z',
  square: 'M6 3h20q3 0 3 3v20q0 3-3 3H6q-3 0-3-3V6q0-3 3-3z',
  triangle: 'M16 2.5L30 28H2z',
};

const signs = {
  tick: '<path d="M10.2 16.4l4 4l7.6-8.4"/>',
  cross: '<path d="M11.3 11.3l9.4 9.4m0-9.4l-9.4 9.4"/>',
  question:
    '<path d="M12.3 12.8c0-5 7.4-5 7.4-.2c0 2.6-3.7 2.6-3.7 5.2m0 4.7v.1"/>',
  drop: '<path stroke-width="1" fill="currentColor" d="M16 7.5c3 4 5.7 7 5.7 10.5a5.7 5.7 0 0 1-11.4 0c0-3.5 2.7-6.5 5.7-10.5z"/>',
  pause: '<path stroke-width="3.6" d="M12.5 11v10m7-10v10"/>',
  clock: '<path d="M15.5 9v7.5h6"/>',
  alert: '<path d="M16 12.5v6m0 5v.1"/>',
};

function drawing(outline, sign, { base, onBase }) {
  return `<svg viewBox="0 0 32 32" width="${PIXELS}" height="${PIXELS}" color="${onBase}"
    fill="none" stroke-linecap="round" stroke-linejoin="round" style="display: block">
    <path d="${outline}" stroke="#000" stroke-opacity="0.35" stroke-width="3.6"/>
    <path d="${outline}" fill="${base}" stroke="currentColor" stroke-width="2.2"/>
    <g stroke="currentColor" stroke-width="3">${sign}</g></svg>`;
}

async function main() {
  const { lightTheme, statusTones } = await loadTheme();
  const { tones, colors } = lightTheme;
  const shadesOf = status => tones[statusTones[status]];
  const images = {
    'valve-open': drawing(outlines.disc, signs.tick, shadesOf('open')),
    'valve-closed': drawing(outlines.octagon, signs.cross, shadesOf('closed')),
    'valve-unknown': drawing(
      outlines.disc,
      signs.question,
      shadesOf('unknown'),
    ),
    'well-running': drawing(outlines.square, signs.drop, shadesOf('running')),
    'well-stopped': drawing(outlines.square, signs.pause, shadesOf('stopped')),
    'well-unknown': drawing(
      outlines.square,
      signs.question,
      shadesOf('unknown'),
    ),
    'unsent-pending': drawing(outlines.disc, signs.clock, {
      base: colors.text,
      onBase: colors.surface,
    }),
    'unsent-failed': drawing(outlines.triangle, signs.alert, tones.danger),
  };

  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const [name, svg] of Object.entries(images)) {
    await page.setContent(svg);
    await page.locator('svg').screenshot({
      path: path.join(source, 'services/map/images', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
