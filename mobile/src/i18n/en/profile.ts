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
    title_one: '{{count}} queued action would be lost',
    title_other: '{{count}} queued actions would be lost',
    message:
      'The server has not accepted this work. Signing out removes it from this device for good.',
    more: 'and {{total}} more',
  },
};
