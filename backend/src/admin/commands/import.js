import { Argument } from 'commander';
import { ImportsModule } from '../../imports/imports.module';
import { IMPORTERS, ImportsService } from '../../imports/imports.service';
import { createProgressPrinter } from '../output';
import { runWithService } from '../runWithService';

async function importFile(kind, path, { dryRun }) {
  const result = await runWithService(
    { module: ImportsModule, service: ImportsService },
    imports =>
      imports.importFile(kind, path, {
        isDryRun: dryRun,
        onProgress: createProgressPrinter('rows'),
      }),
  );
  if (result.ignoredColumns.length > 0)
    console.log(`Ignored columns: ${result.ignoredColumns.join(', ')}`);
  for (const warning of result.warnings) console.log(warning);
  console.log(
    `${kind}: ${result.createdCount} created, ${result.updatedCount} updated, ${result.unchangedCount} unchanged.`,
  );
  if (dryRun) console.log('Dry run: nothing was saved.');
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('load a table, whole or not at all')
    .addArgument(new Argument('<kind>').choices(Object.keys(IMPORTERS)))
    .argument('<file>', 'a CSV or .xlsx file')
    .option('--dry-run', 'check and count, but save nothing')
    .action(importFile);
}
