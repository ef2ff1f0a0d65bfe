import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startBuiltServer } from '../support/builtServer';
import { createDatabase } from '../support/databases';
import { readDockerfileStages, replayStage } from '../support/dockerfile';
import { uploadPhoto } from '../support/photos';
import { runScript } from '../support/shell';
import { setUpTemporaryDirectory } from '../support/temporaryDirectory';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const stagesDirectory = setUpTemporaryDirectory();
let stages;
let imageDirectory;

const getLastInstruction = keyword =>
  stages.server.findLast(instruction => instruction.keyword === keyword).text;
const listImageDirectory = async path =>
  (await readdir(join(imageDirectory, path))).sort();

beforeAll(async () => {
  stages = await readDockerfileStages();
  await replayStage(stagesDirectory, 'build', stages.build);
  // This stage's RUN creates the photo directory at an absolute path, which would be the host's.
  imageDirectory = await replayStage(
    stagesDirectory,
    'server',
    stages.server.filter(({ keyword }) => keyword !== 'RUN'),
  );
}, 600_000);

test.each([
  [
    '.',
    [
      '.npmrc',
      'backend',
      'database',
      'domain',
      'node_modules',
      'package-lock.json',
      'package.json',
    ],
  ],
  ['backend', ['dist', 'node_modules', 'package.json']],
  ['domain', ['package.json', 'src']],
  ['node_modules/@badlo', ['backend', 'domain']],
])(
  "the image's directory %s holds only product files",
  async (path, expectedNames) => {
    expect(await listImageDirectory(path)).toEqual(expectedNames);
  },
);

test('the image holds no phone, build or test package', async () => {
  const names = [
    ...(await listImageDirectory('node_modules')),
    ...(await listImageDirectory('backend/node_modules')),
  ];
  expect(
    names.filter(name =>
      /react|metro|babel|vite|jest|eslint|playwright/.test(name),
    ),
  ).toEqual([]);
});

test('the image runs the server as an unprivileged user', () => {
  expect(getLastInstruction('USER')).toBe('node');
  expect(JSON.parse(getLastInstruction('CMD'))).toEqual([
    'node',
    'backend/dist/main.js',
  ]);
});

test("the image's command line migrates an empty database", async () => {
  const database = await createDatabase({ template: 'template0' });
  const output = await runScript('npm run admin -- migrate', {
    directory: imageDirectory,
    environment: { DATABASE_URL: database.url },
  }).finally(database.drop);
  expect(output).toContain('Applied 0001_audit');
});

test("the image's server stores a photo", async () => {
  const { agent } = await server.createStaffedZone();
  const imageServer = await startBuiltServer(server.environment, {
    directory: imageDirectory,
  });
  const photo = await uploadPhoto(
    server.createClient(agent.token, imageServer.url),
  ).finally(imageServer.stop);
  expect(photo.path).toBe(`/photos/${photo.id}`);
});
