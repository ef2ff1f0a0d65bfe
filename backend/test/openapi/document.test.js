import committedDocument from '../../../docs/openapi.json';
import { runAdmin } from '../../../test/support/builtServer';
import { runScript } from '../../../test/support/shell';

test('docs/openapi.json is valid OpenAPI 3.1', async () => {
  const output = await runScript(
    'node_modules/.bin/validate-api docs/openapi.json',
  );
  expect(JSON.parse(output)).toEqual({ valid: true });
  expect(committedDocument.openapi).toMatch(/^3\.1\./);
});

// To update it: npm run --silent admin -- openapi > docs/openapi.json && npm run format
test('docs/openapi.json equals what admin openapi prints', async () => {
  const { exitCode, stdout } = await runAdmin(['openapi'], {});
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toEqual(committedDocument);
});
