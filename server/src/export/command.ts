import { Argument, Option } from 'commander';
import type { Command } from 'commander';
import { withStore } from '../cli/withStore';
import { exportFormats, exportSubjects } from './choices';
import type { ExportFormat, ExportSubject } from './choices';

async function runExport(
  subject: ExportSubject,
  { format }: { format: ExportFormat },
): Promise<void> {
  const { exportRecords } = await import('./exportRecords');
  try {
    await withStore(store =>
      exportRecords(store, subject, format, process.stdout),
    );
  } catch (error) {
    // A reader such as `head` has had all that it wants.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') {
      throw error;
    }
  }
}

export function registerExportCommand(program: Command): void {
  program
    .command('export')
    .description('write records to standard output, retired ones included')
    .addArgument(
      new Argument('<records>', 'what to export').choices(exportSubjects),
    )
    .addOption(
      new Option('--format <format>', 'csv for Excel, geojson for a GIS')
        .choices(exportFormats)
        .default('csv'),
    )
    .action(runExport);
}
