import { expect } from '@playwright/test';
import { CENTRE } from './server';

const HOLD_MS = 700;
const DOUBLE_TAP_MS = 400;

/** So many metres from the centre. */
export function at(north, east = 0) {
  const degree = 111_000;
  return {
    lat: CENTRE.lat + north / degree,
    lng: CENTRE.lng + east / degree / 0.85,
  };
}

/** The map that the user sees: others may stay mounted beneath it. */
export function visibleMap(page) {
  return page.locator('.maplibregl-map:visible').last();
}

/** Runs a function in the page with the MapLibre instance. */
export async function onMap(page, work, argument = undefined) {
  const map = await visibleMap(page).evaluateHandle(element => element.map);
  return map.evaluate(work, argument);
}

/** Waits until the camera rests and everything given to the renderer is drawn. */
export async function mapIdle(page) {
  await expect(
    page.locator('[data-testid="network-map"]:visible').last(),
  ).toHaveAttribute('aria-busy', 'false');
  await onMap(page, map => {
    const idle = map.once('idle');
    map.triggerRepaint();
    return idle.then(() => undefined);
  });
}

export function cameraOf(page) {
  return onMap(page, map => ({ ...map.getCenter(), zoom: map.getZoom() }));
}

export function expectCameraAt(page, { lat, lng }) {
  return expect
    .poll(() => cameraOf(page))
    .toMatchObject({
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
    });
}

export async function moveMap(page, { lat, lng }, zoom = 17) {
  await mapIdle(page);
  await onMap(
    page,
    (map, view) => {
      map.jumpTo(view);
    },
    {
      center: [lng, lat],
      zoom,
    },
  );
  await mapIdle(page);
}

/** The properties of what a layer has really drawn in view. */
export function drawnIn(page, layer) {
  return onMap(
    page,
    (map, id) =>
      map.getLayer(id)
        ? map
            .queryRenderedFeatures({ layers: [id] })
            .map(({ properties }) => ({ ...properties }))
        : [],
    layer,
  );
}

/** `{type, status, ring, unsent}` as drawn for an asset, or undefined. Use it with `expect.poll`. */
export async function drawnAsset(page, code) {
  const [marker, ring, badge] = await onMap(
    page,
    (map, wanted) =>
      ['assets-marker', 'assets-ring', 'assets-unsent'].map(
        id =>
          map.getLayer(id) &&
          map
            .queryRenderedFeatures({ layers: [id] })
            .map(({ properties }) => ({ ...properties }))
            .find(properties => properties.code === wanted),
      ),
    code,
  );
  if (!marker) {
    return undefined;
  }
  const [type, status] = marker.image.split('-');
  return { type, status, ring: Boolean(ring), unsent: badge?.unsent ?? null };
}

/** `{diameter, unsent}` as drawn for a line, or undefined. */
export async function drawnLine(page, code) {
  const lines = [
    ...(await drawnIn(page, 'line')),
    ...(await drawnIn(page, 'line-unsent')),
  ];
  const line = lines.find(properties => properties.code === code);
  return line && { diameter: line.diameter, unsent: line.unsent || null };
}

/** Where a place is within the map, in pixels. */
export function pixelOf(page, { lat, lng }) {
  return onMap(page, (map, place) => ({ ...map.project(place) }), [lng, lat]);
}

async function clickAt(page, point, options = {}) {
  await mapIdle(page);
  await visibleMap(page).click({
    position: await pixelOf(page, point),
    ...options,
  });
}

/** Taps a place, which must be in view and clear of the controls, and waits until that counts as a single tap. */
export async function tapMap(page, point) {
  await clickAt(page, point);
  await page.evaluate(
    ms => new Promise(resolve => setTimeout(resolve, ms)),
    DOUBLE_TAP_MS,
  );
}

export function doubleTapMap(page, point) {
  return clickAt(page, point, { clickCount: 2 });
}

export function longPressMap(page, point) {
  return clickAt(page, point, { delay: HOLD_MS });
}

/** Moves to an asset, waits for its marker and taps it. */
export async function tapAsset(page, asset) {
  await expect
    .poll(async () => {
      await moveMap(page, asset);
      return drawnAsset(page, asset.code);
    })
    .toBeDefined();
  await clickAt(page, asset);
}

export function nowButton(page) {
  return page.getByRole('button', { name: /^([\d,]+ )?(Now|الآن)$/ });
}
