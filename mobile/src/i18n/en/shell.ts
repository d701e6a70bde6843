export const shell = {
  navigation: 'Main navigation',
  tabs: {
    Map: 'Map',
    Reports: 'Reports',
    History: 'History',
    Profile: 'Profile',
  },
  repair: {
    title: 'This device’s data was damaged, and has been repaired',
    keptWork:
      'All queued actions were saved. If you were in the middle of one, check that it shows.',
    lostWork:
      'Some unsent actions or photos may be lost. Check your latest work, record again what is missing, and tell your supervisor.',
    lostRecords: 'The map has gaps until the next sync.',
    goOn: 'Continue',
  },
  fault: {
    tryAgain: 'Try again',
    otherTab: {
      title: 'WaterOps is open in another tab',
      hint: 'Only one tab can hold this device’s data. Use that tab, or close it and try again.',
    },
    insecurePage: {
      title: 'This address is not secure',
      hint: 'Browsers keep offline data only over HTTPS. Ask system administration for the secure address.',
    },
    newerDatabase: {
      title: 'Update the app',
      hint: 'A newer version wrote the data on this device. Nothing has been changed, and your queued actions are kept.',
    },
    storage: {
      title: 'This device’s storage cannot be opened',
      hint: 'Free some space and try again. In a browser, leave private browsing and allow this site to store data.',
    },
    crash: {
      title: 'Something went wrong',
      hint: 'Your queued actions are safe, and are still being sent.',
    },
  },
};
