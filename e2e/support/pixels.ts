import { onMap } from './map';

/** How much of the map is drawn in exactly this `#rrggbb` colour, from 0 to 1. */
export function shareOfPixels(page, colour) {
  return onMap(
    page,
    async (map, wanted) => {
      // WebGL's pixels can be read only in the frame that drew them.
      const drawn = new Promise(resolve =>
        map.once('render', () => {
          const sample = new OffscreenCanvas(100, 100).getContext('2d');
          sample.imageSmoothingEnabled = false;
          sample.drawImage(map.getCanvas(), 0, 0, 100, 100);
          resolve(sample.getImageData(0, 0, 100, 100).data);
        }),
      );
      map.triggerRepaint();
      const rgba = new DataView((await drawn).buffer);
      const pixels = Array.from(
        { length: rgba.byteLength / 4 },
        (_, index) => rgba.getUint32(index * 4) >>> 8,
      );
      return pixels.filter(pixel => pixel === wanted).length / pixels.length;
    },
    parseInt(colour.slice(1), 16),
  );
}
