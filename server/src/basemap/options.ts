import { Option } from 'commander';
import type { Command } from 'commander';

export interface MapboxOptions {
  mapboxToken?: string;
  phoneBasemap?: 'mapbox' | 'own';
}

export interface BasemapOptions extends MapboxOptions {
  basemap?: string;
  basemapStyle?: string;
  basemapGlyphs?: string;
}

export function addMapboxOptions(command: Command): Command {
  return command
    .addOption(
      new Option(
        '--mapbox-token <token>',
        'a public Mapbox token (pk.…), which phones need to draw any map',
      ).env('MAPBOX_TOKEN'),
    )
    .addOption(
      new Option(
        '--phone-basemap <source>',
        "with a token, what phones draw: Mapbox's streets or this server's tiles",
      )
        .choices(['mapbox', 'own'])
        .default('mapbox'),
    );
}

export function addBasemapOptions(command: Command): Command {
  return addMapboxOptions(
    command
      .option('--basemap <file>', 'a PMTiles file of vector or raster tiles')
      .option('--basemap-style <file>', 'your own style JSON for that file')
      .option('--basemap-glyphs <folder>', 'its glyphs, as FONT/0-255.pbf'),
  );
}
