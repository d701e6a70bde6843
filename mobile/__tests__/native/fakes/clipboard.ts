import { emitterMethods, strict } from './nativeModule';

export const clipboard = { text: '' };

export const RNCClipboard = strict('RNCClipboard', {
  ...emitterMethods,
  setString(text) {
    expect(typeof text).toBe('string');
    clipboard.text = text;
  },
});
