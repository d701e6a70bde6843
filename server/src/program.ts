import { Command } from 'commander';
import { version } from '../../package.json';
import { registerBackupCommands } from './backup/command';
import { registerCheckCommand } from './check/command';
import { registerDemoCommand } from './demo/command';
import { registerExportCommand } from './export/command';
import { registerImportCommand } from './import/command';
import { registerStaffCommands } from './staff/command';
import { registerTraceCommand } from './trace/command';
import { registerServeCommand } from './serve/command';
import { registerZoneCommands } from './cli/zoneCommands';

const commandGroups: ((program: Command) => void)[] = [
  registerServeCommand,
  registerDemoCommand,
  registerZoneCommands,
  registerStaffCommands,
  registerImportCommand,
  registerExportCommand,
  registerBackupCommands,
  registerTraceCommand,
  registerCheckCommand,
];

export function buildProgram(): Command {
  const program = new Command('waterops')
    .description('Run and administer a WaterOps server.')
    .version(version)
    .showHelpAfterError('Add --help to see how to use this command.')
    .addHelpText(
      'after',
      `
Environment:
  WATEROPS_DATA  the data folder (default: ~/.waterops)
  DATABASE_URL   a postgres:// address, to use PostgreSQL in place of SQLite`,
    );
  commandGroups.forEach(register => register(program));
  return program;
}
