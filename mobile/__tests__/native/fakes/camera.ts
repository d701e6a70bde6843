import { strict } from './nativeModule';

export const camera = {
  /** What the user does with each picker that opens, in turn. */
  answers: [],
};

function launch(options, answer) {
  // At full quality the picker hands over a small picture as it is, with its metadata.
  expect(options.quality).toBeLessThan(1);
  expect(options.includeBase64).toBe(true);
  answer(camera.answers.shift());
}

export const ImagePicker = strict('ImagePicker', {
  launchCamera: launch,
  launchImageLibrary: launch,
});
