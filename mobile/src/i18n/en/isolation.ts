export const isolation = {
  title: 'Isolation',
  start: 'Isolate here',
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
  showAsset: 'Show {{code}} on the map',
  showSection: 'Show the whole section',
  doubts: {
    title: 'Check on site',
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
  hideMap: 'Hide the map',
  showMap: 'Show the map',
  toClose: 'To close: {{number}}',
  begin: 'Start isolation',
  existing: 'This section is being isolated already.',
  goToExisting: 'Go to the one under way',
  inlet:
    'Water enters the section by {{code}}, and no valve on the map stops it. Have it shut off upstream.',
  passed:
    'The section goes past {{code}}. Last check: {{condition}}, {{date}}.',
  dry: {
    title: 'Who loses water',
    section: 'The section',
    beyond: 'Beyond it, dashed on the map',
    lines_one: '{{count}} line',
    lines_other: '{{count}} lines',
    none: 'No other line loses water.',
    pending: 'Working it out…',
    noSource:
      'Cannot tell: no inlet or running well is known to supply this section.',
    noLine: 'Cannot tell: there is no line here.',
    tooLarge: 'Cannot tell: too much of the network is involved.',
    unreadable: 'Cannot tell: this device’s data could not be read.',
  },
};
