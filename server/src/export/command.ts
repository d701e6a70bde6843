import { timeInput, toLatinDigits } from '@waterops/domain';
import { Argument, InvalidArgumentError, Option } from 'commander';
import type { Command } from 'commander';
import { withStore } from '../cli/withStore';
import { exportFormats, exportSubjects } from './choices';
import type { ExportOptions, ExportSubject } from './choices';

function timeParser(timeOfDay: string): (text: string) => string {
  return text => {
    const whole = text.includes('T') ? text : `${text}T${timeOfDay}Z`;
    const { data: time } = timeInput.safeParse(toLatinDigits(whole));
    if (!time) {
      throw new InvalidArgumentError(
        'Write a day in UTC, like 2027-01-31, or a time, like 2027-01-31T18:00+03:00.',
      );
    }
    return time;
  };
}

async function runExport(
  subject: ExportSubject,
  options: ExportOptions,
): Promise<void> {
  if (options.from && options.to && options.from > options.to) {
    throw new Error('--from is later than --to.');
  }
  const { exportRecords } = await import('./exportRecords');
  try {
    await withStore(store =>
      exportRecords(store, subject, options, process.stdout),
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
    .option(
      '--from <date>',
      'the first day: of filing for reports, of issue for commands, of the last change for the rest',
      timeParser('00:00:00.000'),
    )
    .option(
      '--to <date>',
      'the last day, which is included',
      timeParser('23:59:59.999'),
    )
    .action(runExport);
}
