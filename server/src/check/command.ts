import { Option } from 'commander';
import type { Command } from 'commander';
import { exportFormats } from '../export/choices';
import type { ExportFormat } from '../export/choices';

export function registerCheckCommand(program: Command): void {
  program
    .command('check')
    .description("list the faults in the network's drawing, with their places")
    .addOption(
      new Option('--format <format>', 'a table, or a layer of points')
        .choices(exportFormats)
        .default('csv'),
    )
    .action(async ({ format }: { format: ExportFormat }) => {
      const { runCheck } = await import('./runCheck');
      await runCheck(format);
    });
}
