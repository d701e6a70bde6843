export const photos = {
  label: 'Photos (optional)',
  hint: 'Up to {{photosPerItem}}. They are sent after the text.',
  camera: 'Take photo',
  library: 'Choose photo',
  numbered: 'Photo {{number}} of {{total}}',
  remove: 'Remove photo {{number}}',
  previous: 'Previous photo',
  next: 'Next photo',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  unsent_one: '{{count}} photo is waiting to be sent.',
  unsent_other: '{{count}} photos are waiting to be sent.',
  missing: {
    unsent: 'Not received yet',
    offline: 'Needs a connection',
  },
  problem: {
    permission:
      'WaterOps may not use the camera. Allow it in the device’s settings, or choose a photo.',
    noCamera: 'This device has no camera. Choose a photo instead.',
    unreadable: 'This picture could not be read. Try another.',
    tooLarge: 'This picture is too large to send. Try another.',
    tooMany: 'Some photos were left out: the limit is {{photosPerItem}}.',
    storage:
      'The photo was not added: this device could not store it. Free some space and try again.',
  },
};
