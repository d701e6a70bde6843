import type { Command } from 'commander';
import { addZone, listZones } from '../accounts/zones';
import { print, printColumns } from './output';
import { withStore } from './withStore';

export function registerZoneCommands(program: Command): void {
  const zone = program
    .command('zone')
    .description('manage the zones that assets and staff belong to');

  zone
    .command('add')
    .description('add a zone')
    .argument('<id>', 'a short, lasting id, such as north')
    .argument('<name>', 'the name that the app shows')
    .action(async (id: string, name: string) => {
      const added = await withStore(store =>
        store.write(writer => addZone(writer, { id, name })),
      );
      print(`Added zone ${added.id}.`);
    });

  zone
    .command('list')
    .description('list the zones')
    .action(async () => {
      const zones = await withStore(listZones);
      printColumns([
        ['ID', 'NAME'],
        ...zones.map(({ id, name }) => [id, name]),
      ]);
    });
}
