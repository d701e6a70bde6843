export const isolation = {
  title: 'Isolation',
  start: 'Isolate here',
  burstOn: 'Burst on {{code}}',
  saved: {
    single: 'Isolation on {{code}}',
    several: 'Isolations ({{number}})',
    title: 'Your unfinished isolations',
  },
  missing: {
    title: 'This isolation is not here',
    hint: 'It was finished, or belongs to another user or device. Tap a water line to start one.',
  },
  progress: {
    closing: '{{done}} of {{total}} closed',
    reopening: '{{done}} of {{total}} open again',
  },
  stage: { label: 'Stage', closing: 'Closing', reopening: 'Reopening' },
  advice: 'Advice from the map’s geometry. Check it on site.',
  dataAge: 'Last sync: {{age}}',
  incomplete:
    'This device does not hold the whole network yet, so valves may be missing from the list.',
  unbounded: {
    title: 'No valve bounds this section',
    hint: 'The map shows no valve between the burst and the rest of its pipes. Shut off their supply, or ask a supervisor.',
  },
  tooLarge: {
    title: 'The section is too large to trace',
    hint: 'No set of valves was found around it. They may be missing from the map. Ask a supervisor.',
  },
  noLine: {
    title: 'There is no water line here now',
    hint: 'It was retired or moved. What was operated for it stays listed.',
  },
  onValve: 'The burst is on {{code}}, so the section covers both sides of it.',
  wellsToStop: 'Wells in the section still to stop: {{number}}',
  groups: {
    valves: 'Valves, nearest first',
    wells: 'Wells in the section',
    stuck: 'Could not be closed',
    earlier: 'No longer needed',
    doubts: 'Check on site',
  },
  before: {
    valve: 'Closed beforehand',
    well: 'Stopped beforehand',
    unknown: 'Unknown beforehand',
  },
  alsoFor: 'Also listed for {{code}}',
  whoCan: 'Who can:',
  morePeople: 'and {{number}} more',
  noOneCan: 'No active account can operate it. Ask system administration.',
  cannotClose: 'Can’t close this one',
  letsWaterBy: 'It still lets water by',
  canClose: 'It can be closed after all',
  showAsset: 'Show {{code}} on the map',
  showSection: 'Show the whole section',
  doubts: {
    summary:
      'The list may be wrong. Spots to check, ringed on the map: {{number}}',
    gap: {
      title: '{{code}} ends close to {{otherCode}}',
      hint: 'They do not join on the map. If they do in the ground, water may still come in.',
    },
    nearValve: {
      title: '{{code}} is near the section',
      hint: 'The map does not put this valve on it, but it may be one to close.',
    },
    nearWell: {
      title: '{{code}} is near the section',
      hint: 'The map does not put this well on it, but it may feed the burst.',
    },
    sharedValve: {
      title: '{{code}} lies on separate lines',
      hint: 'The lines do not join there, so the valve may stop only one of them.',
    },
  },
  finish: {
    action: 'Finish',
    title: 'Finish this isolation?',
    message:
      'Its list will be removed. What you recorded stays in the history.',
    leftOff:
      'Valves or wells still shut off for it: {{number}}. They will stay that way, and the list will be removed.',
  },
};
