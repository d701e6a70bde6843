import {
  latitudeInput,
  longitudeInput,
  parseCoordinate,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { InvalidArgumentError } from 'commander';
import type { Command } from 'commander';

function parsePoint(text: string): Point {
  const parts = text.split(',');
  const lat = latitudeInput.safeParse(parseCoordinate(parts[0], 'lat'));
  const lng = longitudeInput.safeParse(parseCoordinate(parts[1] ?? '', 'lng'));
  if (parts.length !== 2 || !lat.success || !lng.success) {
    throw new InvalidArgumentError(
      'Give a latitude and a longitude with a comma between them, such as -1.0875,35.8711.',
    );
  }
  return { lat: lat.data, lng: lng.data };
}

export function registerTraceCommand(program: Command): void {
  program
    .command('trace')
    .description('list the valves that isolate a burst, going by the map')
    .requiredOption('--at <lat,lng>', 'where the burst is', parsePoint)
    .option(
      '--json',
      'print the codes of the valves, running wells, lines and dry lines',
    )
    .action(async ({ at, json }: { at: Point; json?: boolean }) => {
      const { runTrace } = await import('./runTrace');
      await runTrace(at, json ? 'json' : 'text');
    });
}
