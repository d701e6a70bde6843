export const profile = {
  title: 'Profile',
  zones: 'Zones',
  allZones: 'All zones',
  noZones: 'None: you can view the network, but not act on it',
  lastSync: 'Last sync',
  neverSynced: 'Not yet',
  inQueue_one: '{{count}} action on this device',
  inQueue_other: '{{count}} actions on this device',
  offlineMaps: 'Offline Maps',
  offlineMapsHint: 'Save streets for work without a signal',
  signOut: 'Sign out',
  signOutFailed: 'Still signed in: this device could not store the change.',
  confirm: {
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
  },
  loss: {
    unsent: {
      title_one: '{{count}} queued action would be lost',
      title_other: '{{count}} queued actions would be lost',
      message:
        'This work has not been sent. Signing out removes it from this device for good.',
    },
    photos: {
      title_one: '{{count}} unsent photo would be lost',
      title_other: '{{count}} unsent photos would be lost',
      message: 'A photo stays on this device until the server has it.',
    },
    rejected: {
      title_one: '{{count}} rejected action would be removed',
      title_other: '{{count}} rejected actions would be removed',
      message:
        'The server refused this work. Signing out removes your copy, with its text.',
    },
    unknown:
      'This device’s queue could not be read. Signing out removes any work that has not been sent.',
    more: 'and {{total}} more',
  },
};
