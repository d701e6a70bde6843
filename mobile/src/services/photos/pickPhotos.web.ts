import { LONGEST_SIDE } from './types';
import type { PhotoSource, Picked, PickPhotos } from './types';

const QUALITY = 0.75;

function chooseFiles(source: PhotoSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  } else {
    input.multiple = true;
  }
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** The browser turns the picture upright as it decodes it, and a canvas keeps no metadata. */
async function shrink(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const { width, height } = picture;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG would make what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL('image/jpeg', QUALITY).split(',')[1];
}

export const pickPhotos: PickPhotos = async (source, most) => {
  const files = await chooseFiles(source);
  const picked: Picked = {
    jpegs: [],
    problem: files.length > most ? 'tooMany' : undefined,
  };
  for (const file of files.slice(0, most)) {
    try {
      picked.jpegs.push(await shrink(file));
    } catch {
      picked.problem = 'unreadable';
    }
  }
  return picked;
};
