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
  pin: 'M16 30C13 25 6 20 6 12.5a10 10 0 0 1 20 0C26 20 19 25 16 30z',
  diamond: 'M16 2l14 14l-14 14L2 16z',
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
  notice: '<path d="M16 8v6m0 4.5v.1"/>',
  wheel:
    '<g stroke-width="1.8"><circle cx="16" cy="12.7" r="5.2"/><path d="M16 7.5v5.2l4.5 2.6M16 12.7l-4.5 2.6"/></g>',
};

/** Other valves keep the colour and outline of their status, and show their kind in place of its sign. */
const kindSigns = {
  air: '<path d="M16 23V9.5M10.8 14.5L16 9.3l5.2 5.2"/>',
  washout:
    '<path stroke-width="2.6" d="M16 8v9m-4-3.7l4 4l4-4M10 22q1.5-2 3 0t3 0t3 0t3 0"/>',
  check:
    '<path stroke-width="2.4" fill="currentColor" d="M10.5 11.5L17.5 16l-7 4.5zM21.5 10.5v11"/>',
  control:
    '<path stroke-width="1.8" fill="currentColor" d="M9.5 15.5l13 7v-7l-13 7zM16 19v-7.5M12.3 11.5a3.7 3.5 0 0 1 7.4 0z"/>',
  other: '<path stroke-width="3.8" d="M10 16h.1M16 16h.1M22 16h.1"/>',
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
    'to-verify': drawing(outlines.diamond, signs.question, tones.warning),
    'pin-job': drawing(outlines.pin, signs.wheel, tones.warning),
    'pin-report': drawing(outlines.pin, signs.notice, tones.info),
  };
  const hollow = { base: colors.surface, onBase: tones.neutral.ink };
  for (const [kind, sign] of Object.entries(kindSigns)) {
    Object.assign(images, {
      [`valve-open-${kind}`]: drawing(outlines.disc, sign, shadesOf('open')),
      [`valve-closed-${kind}`]: drawing(
        outlines.octagon,
        sign,
        shadesOf('closed'),
      ),
      [`valve-unknown-${kind}`]: drawing(outlines.disc, sign, hollow),
    });
  }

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
