import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { before, describe, test } from 'node:test';
import { REPOSITORY_DIRECTORY } from './appFiles';
import {
  runHermesCompiler,
  runReactNative,
  setUpOutputDirectory,
} from './programs';

const SETTINGS = {
  BADLO_SERVER_URL: 'https://badlo.example',
  BADLO_MAP_KEY: 'example-map-key',
};
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const TOOLING_PATH = /^dev\/|(^|\/)(test|__tests__|__mocks__)\//;

function buildBundle({ platform, bundlePath, settings }) {
  return runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    // Metro's cache is in TMPDIR and is not keyed by the settings, so each build gets its own.
    { ...settings, TMPDIR: dirname(bundlePath) },
  );
}

describe('Release bundles', { concurrency: true }, () => {
  describe('with a server address that is not HTTPS', () => {
    const bundlePath = join(setUpOutputDirectory(), 'bundle.js');
    const settings = { BADLO_SERVER_URL: 'http://badlo.example' };

    test('the build fails', async () => {
      await assert.rejects(
        buildBundle({ platform: 'android', bundlePath, settings }),
        /BADLO_SERVER_URL must start with https:/,
      );
    });
  });

  for (const platform of ['android', 'ios']) {
    describe(platform, () => {
      const bundlePath = join(setUpOutputDirectory(), 'bundle.js');
      let sourcePaths;

      before(async () => {
        await buildBundle({ platform, bundlePath, settings: SETTINGS });
        const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
        sourcePaths = sources.map(path =>
          relative(REPOSITORY_DIRECTORY, path).replaceAll(sep, '/'),
        );
      });

      test('contains the real device', () => {
        assert.ok(
          sourcePaths.includes('frontend/mobile/src/device/createDevice.js'),
        );
      });

      test('contains nothing from dev/ or a test directory', () => {
        assert.deepEqual(
          sourcePaths.filter(path => TOOLING_PATH.test(path)),
          [],
        );
      });

      test('contains no web renderer', () => {
        assert.deepEqual(
          sourcePaths.filter(path =>
            /node_modules\/react-(native-web|dom)\//.test(path),
          ),
          [],
        );
      });

      test('contains the settings', () => {
        const bundle = readFileSync(bundlePath, 'utf8');
        assert.deepEqual(
          Object.values(SETTINGS).filter(value => !bundle.includes(value)),
          [],
        );
      });

      test('compiles to Hermes bytecode', async () => {
        const bytecodePath = `${bundlePath}.hbc`;
        await runHermesCompiler([
          '-emit-binary',
          '-O',
          '-w',
          `-out=${bytecodePath}`,
          bundlePath,
        ]);
        assert.equal(
          readFileSync(bytecodePath).readBigUInt64LE(),
          HERMES_MAGIC_NUMBER,
        );
      });
    });
  }
});
