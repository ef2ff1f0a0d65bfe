import { randomUUID } from 'node:crypto';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../../app.module';
import { buildOpenApiDocument } from '../../openapi/buildOpenApiDocument';
import { listRoutes } from '../../openapi/listRoutes';

async function printDocument() {
  // The app is only inspected: it opens no connection and signs no token.
  const module = AppModule.register({
    settings: { tokenSecret: randomUUID() },
    logger: console,
  });
  const app = await NestFactory.createApplicationContext(module, {
    logger: false,
    abortOnError: false,
  });
  console.log(JSON.stringify(buildOpenApiDocument(listRoutes(app)), null, 2));
  await app.close();
}

export function addOpenApiCommand(program) {
  program
    .command('openapi')
    .description("print the API's OpenAPI 3.1 document")
    .action(printDocument);
}
