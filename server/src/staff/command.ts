import type { User } from '@waterops/domain';
import type { Command } from 'commander';
import { emptyZonesNote, zonesInWords } from '../accounts/coverage';
import { print, printColumns } from '../cli/output';
import { registerUserCommands } from '../cli/userCommands';
import { withStore } from '../cli/withStore';
import { encodingOption } from '../import/encodingOption';
import type { Field, StaffImport, StaffOptions } from './importStaff';

const inWords: Record<Field, [label: string, value: (user: User) => string]> = {
  fullName: ['name', user => user.fullName],
  role: ['role', user => user.role],
  zoneIds: ['zones', zonesInWords],
  active: ['state', user => (user.active ? 'active' : 'inactive')],
};

function printImport({
  added,
  changed,
  unchanged,
  unlisted,
  passwords,
}: StaffImport): void {
  if (added.length > 0) {
    printColumns([
      ['EMAIL', 'PASSWORD', 'ROLE', 'ZONES', 'NAME'],
      ...added.map(user => [
        user.email,
        passwords?.get(user.email)?.text ?? '-',
        user.role,
        zonesInWords(user),
        user.fullName,
      ]),
    ]);
  }
  for (const { before, after, fields } of changed) {
    const changes = fields.map(field => {
      const [label, value] = inWords[field];
      return `${label} from ${value(before)} to ${value(after)}`;
    });
    print(`${after.email}: ${changes.join('; ')}.`);
  }
  [...added, ...changed.map(({ after }) => after)]
    .flatMap(user => emptyZonesNote(user) ?? [])
    .forEach(print);
  if (unlisted.length > 0) {
    print(
      `Active but not in the file, and left as they are: ${unlisted.map(user => user.email).join(', ')}.`,
    );
  }
  print(
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged`,
  );
  if (!passwords) {
    print('This was a dry run: nothing was saved.');
  } else if (added.length > 0) {
    print('The passwords are not shown again.');
  }
}

/** `waterops user`, with the one command of it that reads files. */
export function registerStaffCommands(program: Command): void {
  registerUserCommands(program)
    .command('import')
    .description(
      'add and change accounts from a staff list; prints the new passwords',
    )
    .argument(
      '<file>',
      'a CSV or .xlsx table of email, name, role, zones and, if wanted, active',
    )
    .option('--dry-run', 'show what would change, and save nothing')
    .option('--layer <name>', 'the sheet, if there are several')
    .addOption(encodingOption())
    .action(async (file: string, options: StaffOptions) => {
      const { importStaff } = await import('./importStaff');
      await withStore(async store =>
        printImport(await importStaff(store, file, options)),
      );
    });
}
