import { Command } from 'commander';
import { addAuditCommands } from './commands/audit';
import { addCheckCommand } from './commands/check';
import { addImportCommand } from './commands/import';
import { addKeyCommands } from './commands/key';
import { addMigrateCommand } from './commands/migrate';
import { addOpenApiCommand } from './commands/openapi';
import { addRiderCommands } from './commands/rider';
import { addStaffCommands } from './commands/staff';
import { describeError } from './output';

const program = new Command('admin').description(
  "Badlo's command line for operators.",
);

addMigrateCommand(program);
addImportCommand(program);
addStaffCommands(program);
addKeyCommands(program);
addRiderCommands(program);
addAuditCommands(program);
addCheckCommand(program);
addOpenApiCommand(program);

program.parseAsync().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
