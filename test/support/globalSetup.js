import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { runAdmin } from './builtServer';
import { createDatabase } from './databases';

const runProgram = promisify(execFile);

/** Builds the server and the preview, and migrates the template of every test database. */
export default async function prepareTestRun() {
  await Promise.all([
    runProgram('npm run build', { shell: true }),
    runProgram(
      process.execPath,
      ['-r', '@babel/register', require.resolve('./buildPreview')],
      {
        env: { ...process.env, NODE_ENV: 'production' },
      },
    ),
  ]);
  const template = await createDatabase({ template: 'template0' });
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  const { exitCode, stderr } = await runAdmin(['migrate'], {
    DATABASE_URL: template.url,
  });
  if (exitCode !== 0) throw new Error(stderr);
}
