export interface Selection {
  sourceLayer: string;
  filter: unknown[];
}

type Subject =
  | 'town'
  | 'fields'
  | 'green'
  | 'water'
  | 'waterways'
  | 'buildings'
  | 'paths'
  | 'minorRoads'
  | 'majorRoads'
  | 'roadNames'
  | 'places';

/** Where one tile schema keeps each thing that the built-in style draws. */
export type Vocabulary = Record<Subject, Selection>;

const isOneOf = (value: unknown[], choices: string[]): unknown[] => [
  'match',
  value,
  choices,
  true,
  false,
];

function shapes(sourceLayer: string, type: string): Selection {
  return {
    sourceLayer,
    filter: isOneOf(['geometry-type'], [type, `Multi${type}`]),
  };
}

function linesOnly({ sourceLayer, filter }: Selection): Selection {
  return {
    sourceLayer,
    filter: ['all', filter, shapes(sourceLayer, 'LineString').filter],
  };
}

function selectorOn(
  field: unknown[],
): (sourceLayer: string, choices: string) => Selection {
  return (sourceLayer, choices) => ({
    sourceLayer,
    filter: isOneOf(field, choices.split(' ')),
  });
}

// Before version 4, Protomaps prefixed its field names.
const kinds = selectorOn(['coalesce', ['get', 'kind'], ['get', 'pmap:kind']]);
const classes = selectorOn(['get', 'class']);

export const vocabularies = {
  protomaps: {
    town: kinds('landuse', 'residential commercial industrial'),
    fields: kinds('landuse', 'farmland allotments orchard'),
    green: kinds('landuse', 'park garden grass scrub forest wood cemetery'),
    water: shapes('water', 'Polygon'),
    waterways: linesOnly(kinds('water', 'river canal')),
    buildings: shapes('buildings', 'Polygon'),
    paths: kinds('roads', 'path other'),
    minorRoads: kinds('roads', 'minor_road'),
    majorRoads: kinds('roads', 'highway major_road medium_road'),
    roadNames: kinds('roads', 'highway major_road medium_road minor_road'),
    places: kinds('places', 'locality macrohood neighbourhood'),
  },
  openmaptiles: {
    town: classes('landuse', 'residential commercial industrial'),
    fields: classes('landcover', 'farmland'),
    green: classes('landcover', 'grass wood wetland'),
    water: shapes('water', 'Polygon'),
    waterways: classes('waterway', 'river canal'),
    buildings: shapes('building', 'Polygon'),
    paths: classes('transportation', 'path track'),
    minorRoads: classes('transportation', 'minor service'),
    majorRoads: classes(
      'transportation',
      'motorway trunk primary secondary tertiary',
    ),
    roadNames: shapes('transportation_name', 'LineString'),
    places: classes('place', 'city town village suburb quarter neighbourhood'),
  },
} satisfies Record<string, Vocabulary>;
