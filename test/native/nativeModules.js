import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { dependencies } from '../../frontend/mobile/package.json';
import { listPermissions, MAIN_DIRECTORY, readManifest } from './androidXml';
import { APPLICATION_ID, REPOSITORY_DIRECTORY } from './appFiles';
import { runReactNative, setUpOutputDirectory } from './programs';

const getPackagePath = (name, path) =>
  join(REPOSITORY_DIRECTORY, 'node_modules', name, path);
const listPackagesWith = path =>
  Object.keys(dependencies).filter(name =>
    existsSync(getPackagePath(name, path)),
  );
const nativePackages = listPackagesWith('android');

describe('Autolinking', () => {
  let config;

  before(async () => {
    config = JSON.parse((await runReactNative(['config'])).stdout);
  });

  test('finds both projects', () => {
    assert.equal(config.project.android.applicationId, APPLICATION_ID);
    assert.match(config.project.ios.xcodeProject.name, /^Badlo\./);
  });

  for (const platform of ['android', 'ios']) {
    test(`links every native dependency on ${platform}`, () => {
      const linkedPackages = Object.values(config.dependencies)
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);
      assert.deepEqual(new Set(linkedPackages), new Set(nativePackages));
    });
  }

  test("the app's manifest keeps or removes each permission of a linked package", () => {
    const listPermissionNames = directory =>
      listPermissions(readManifest(directory)).map(({ name }) => name);
    const appPermissions = listPermissionNames(MAIN_DIRECTORY);
    const unlistedPermissions = listPackagesWith(
      'android/src/main/AndroidManifest.xml',
    )
      .flatMap(name =>
        listPermissionNames(getPackagePath(name, 'android/src/main')),
      )
      .filter(name => !appPermissions.includes(name));
    assert.deepEqual(unlistedPermissions, []);
  });
});

describe('Codegen', () => {
  const outputDirectory = setUpOutputDirectory();
  const specNames = nativePackages
    .flatMap(
      name =>
        JSON.parse(readFileSync(getPackagePath(name, 'package.json')))
          .codegenConfig ?? [],
    )
    .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
    .map(({ name }) => name);

  for (const platform of ['android', 'ios']) {
    test(`generates ${platform} sources for every spec`, async () => {
      const outputPath = join(outputDirectory, platform);
      await runReactNative(
        ['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`],
        // Codegen leaves a directory for each spec in TMPDIR.
        { TMPDIR: outputDirectory },
      );
      const paths = readdirSync(outputPath, { recursive: true });
      assert.notEqual(specNames.length, 0);
      assert.deepEqual(
        specNames.filter(name => !paths.some(path => path.includes(name))),
        [],
      );
    });
  }
});
