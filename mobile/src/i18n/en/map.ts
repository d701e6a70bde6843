export const map = {
  canvas: 'Map of the water network',
  search: 'Search by code or name',
  results: 'Search results',
  noMatchHint: 'Check the code, or try part of the name.',
  moreResults: 'Keep typing to narrow the list.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  myLocation: 'My location',
  locationDenied: 'Location is off for this app. The map works without it.',
  locationUnavailable: 'Could not find your location. Try again in the open.',
  offlineMaps: 'Offline maps',
  addAsset: 'Add asset',
  clearSelection: 'Clear selection',
  missingToken:
    'The map needs a Mapbox token. Ask system administration to give the server one.',
  filters: {
    label: 'Show on the map',
    showAll: 'Show all',
    valve: 'Valves',
    well: 'Wells',
    waterLine: 'Lines',
  },
  firstSync: {
    title: 'Loading the network',
    hint: 'This happens once. After it, the map works offline.',
    waiting: 'The rest will arrive when the server can be reached.',
  },
  empty: {
    title: 'No assets yet',
    hint: 'Valves and wells appear here once a manager adds them.',
    managerHint:
      'Add the first one, or ask system administration to import the network.',
  },
  undrawable: {
    title: 'This device cannot draw the map',
    hint: 'Search still finds every asset. In a browser, the map needs WebGL.',
  },
  nearby: { title: 'Which one?', subtitle: 'These are close together.' },
  line: {
    diameter: 'Diameter',
    length: 'Length',
    zone: 'Zone',
    unknownDiameter: 'Diameter unknown',
    millimetres: '{{value}} mm',
    metres: '{{value}} m',
    kilometres: '{{value}} km',
  },
  legend: {
    title: 'Legend',
    marks: 'Marks',
    cluster: 'Several assets. Tap to zoom in.',
    clusterMarks:
      'A group that holds a closed valve, and an asset under maintenance',
    narrow: 'Under {{below}} mm, or unknown',
    between: '{{from}} mm to under {{below}} mm',
    wide: '{{from}} mm and over',
  },
};
