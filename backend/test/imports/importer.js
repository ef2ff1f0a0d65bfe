import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runWithService } from '../../src/admin/runWithService';
import { ImportsModule } from '../../src/imports/imports.module';
import { ImportsService } from '../../src/imports/imports.service';

/** Returns `importTable(kind, content, options)`, which imports `content` as a file. */
export function createImporter(server) {
  return async function importTable(
    kind,
    content,
    { extension = 'csv', ...options } = {},
  ) {
    const path = join(
      server.temporaryDirectory,
      `${randomUUID()}.${extension}`,
    );
    await writeFile(path, content);
    const target = {
      module: ImportsModule,
      service: ImportsService,
      environment: server.environment,
    };
    return runWithService(target, imports =>
      imports.importFile(kind, path, options),
    );
  };
}
