export const now = {
  title: 'Now',
  close: 'Close the list',
  scope: { label: 'Zones', mine: 'My zones', all: 'All zones' },
  part: {
    job: 'Jobs under way',
    offNormal: 'Off normal',
    stopped: 'Stopped wells',
    locked: 'Under maintenance',
    toVerify: 'Verify on site',
    planned: 'Planned shutdowns',
    report: 'Open reports on lines',
  },
  sinceUnknown: 'No record of when or by whom',
  more: 'Show more ({{number}} left)',
  empty: {
    title: 'Everything stands as it should',
    hint: 'Nothing is off normal, stopped, under maintenance or waiting to be verified.',
  },
};
