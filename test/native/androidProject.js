import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { describe, test } from 'node:test';
import { name as appName } from '../../frontend/mobile/app.json';
import {
  listPermissions,
  MAIN_DIRECTORY,
  readManifest,
  readXml,
} from './androidXml';
import {
  APP_DIRECTORY,
  APPLICATION_ID,
  listCaptures,
  listMissingPaths,
  readAppFile,
  REPOSITORY_DIRECTORY,
} from './appFiles';

const RESOURCE_DIRECTORY = join(MAIN_DIRECTORY, 'res');
const manifest = readManifest(MAIN_DIRECTORY);
const { application } = manifest;
const readResource = path => readXml(RESOURCE_DIRECTORY, path);

describe('Android manifest', () => {
  test('requests only the permissions in use', () => {
    const requested = listPermissions(manifest).filter(
      ({ isRemoved }) => !isRemoved,
    );
    assert.deepEqual(requested.map(({ name }) => name).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('disables backup', () => {
    assert.equal(application.allowBackup, 'false');
  });

  test('excludes all app data from device transfer', () => {
    const rules = readResource(
      `${application.dataExtractionRules.slice(1)}.xml`,
    )['data-extraction-rules'];
    assert.deepEqual(
      rules['device-transfer'].exclude,
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  });

  test('locks the activity to portrait', () => {
    assert.equal(application.activity.screenOrientation, 'portrait');
  });

  test('disables predictive back, which React Navigation does not support', () => {
    assert.equal(application.enableOnBackInvokedCallback, 'false');
  });
});

describe('Android resources', () => {
  test('every reference resolves', () => {
    const paths = readdirSync(RESOURCE_DIRECTORY, { recursive: true }).filter(
      path => path.endsWith('.xml'),
    );
    const definedNames = paths.flatMap(path => {
      const { dir, name } = parse(path);
      if (dir !== 'values') return `${dir.split('-')[0]}/${name}`;
      return Object.entries(readResource(path).resources).flatMap(
        ([type, values]) =>
          [values].flat().map(value => `${type}/${value.name}`),
      );
    });
    const references = listCaptures(
      JSON.stringify([manifest, paths.map(readResource)]),
      /"@(\w+\/\w+)"/g,
    );
    // AppCompat supplies the abc_ drawables.
    const unresolved = references.filter(
      name => !definedNames.includes(name) && !name.includes('/abc_'),
    );
    assert.deepEqual(unresolved, []);
  });

  test('the theme is light only', () => {
    assert.equal(
      readResource('values/styles.xml').resources.style.parent,
      'Theme.AppCompat.Light.NoActionBar',
    );
  });

  test('the adaptive icon has all three layers', () => {
    const icon = readResource('mipmap-anydpi-v26/ic_launcher.xml')[
      'adaptive-icon'
    ];
    assert.deepEqual(Object.keys(icon), [
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  for (const name of ['ic_launcher_foreground', 'launch_mark']) {
    test(`${name} has the paths of BrandMark`, () => {
      const { group } = readResource(`drawable/${name}.xml`).vector;
      assert.deepEqual(
        group.path.map(path => path.pathData),
        listCaptures(
          readAppFile('src/components/layout/BrandMark.jsx'),
          /\sd="(.+?)"/g,
        ),
      );
    });
  }
});

describe('Gradle files', () => {
  const buildScript = readAppFile('android/app/build.gradle');

  test('set the application id', () => {
    assert.deepEqual(listCaptures(buildScript, /applicationId "(.+)"/g), [
      APPLICATION_ID,
    ]);
  });

  test('settings.gradle refers to existing paths', () => {
    const paths = listCaptures(
      readAppFile('android/settings.gradle'),
      /includeBuild\(["'](.+?)["']\)/g,
    );
    assert.deepEqual(
      listMissingPaths(join(APP_DIRECTORY, 'android'), paths),
      [],
    );
  });

  test('app/build.gradle refers to existing paths', () => {
    const paths = listCaptures(
      buildScript,
      /"\$repositoryDirectory\/([^"%]+)/g,
    );
    assert.deepEqual(listMissingPaths(REPOSITORY_DIRECTORY, paths), []);
  });

  test('leave cleartext to the React Native plugin, which allows it only in debug', () => {
    assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
    assert.equal(application.networkSecurityConfig, undefined);
    assert.doesNotMatch(buildScript, /usesCleartextTraffic/);
  });

  test('never assign the debug signing key', () => {
    assert.deepEqual(listCaptures(buildScript, /signingConfigs\.(\w+)/g), [
      'release',
    ]);
  });

  test('read all signing credentials from properties outside the repository', () => {
    assert.deepEqual(
      listCaptures(
        buildScript,
        /(\w+) = providers\.gradleProperty\("BADLO_UPLOAD_/g,
      ),
      ['storeFile', 'storePassword', 'keyAlias', 'keyPassword'],
    );
    assert.doesNotMatch(readAppFile('android/gradle.properties'), /BADLO_/);
  });

  test('pass BADLO_MAP_KEY to the manifest', () => {
    assert.match(buildScript, /mapKey = readSetting\("BADLO_MAP_KEY"\)/);
    assert.match(buildScript, /manifestPlaceholders\["mapKey"\] = mapKey/);
    assert.deepEqual(application['meta-data'], {
      name: 'com.google.android.geo.API_KEY',
      value: '${mapKey}',
    });
  });
});

describe('MainActivity', () => {
  const source = readAppFile(
    'android/app/src/main/java/com/badlo/field/MainActivity.kt',
  );

  test('starts the component that index.js registers', () => {
    assert.deepEqual(listCaptures(source, /getMainComponentName.+"(.+)"/g), [
      appName,
    ]);
  });

  test('sets the fragment factory before super.onCreate', () => {
    assert.match(source, /RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });
});
