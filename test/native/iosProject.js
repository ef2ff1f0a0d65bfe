import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import { name as appName } from '../../frontend/mobile/app.json';
import {
  APP_DIRECTORY,
  APPLICATION_ID,
  listCaptures,
  listMissingPaths,
  readAppFile,
  REPOSITORY_DIRECTORY,
} from './appFiles';
import { listResourcePaths, listSettingValues } from './xcodeProject';

const PACKAGE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules');
const LANGUAGES = ['en', 'hi'];
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const fontFileNames = listCaptures(
  readAppFile('src/config/theme.js'),
  /'(NotoSans.+)'/g,
).map(family => `${family}.ttf`);
const getStringsPath = language => `Badlo/${language}.lproj/InfoPlist.strings`;
const readPackageFile = path => readAppFile(`../../node_modules/${path}`);

describe('Info.plist', () => {
  const info = plist.parse(readAppFile('ios/Badlo/Info.plist'));

  test('declares only the permissions in use', () => {
    assert.deepEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      USAGE_KEYS,
    );
  });

  for (const language of LANGUAGES) {
    test(`has a reason for each permission in "${language}"`, () => {
      const strings = readAppFile(`ios/${getStringsPath(language)}`);
      assert.deepEqual(
        listCaptures(strings, /^"(\w+UsageDescription)" = ".+";$/gm),
        USAGE_KEYS,
      );
    });
  }

  test('has no App Transport Security exception', () => {
    assert.equal(info.NSAppTransportSecurity, undefined);
  });

  test('allows only portrait', () => {
    assert.deepEqual(info.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('forces the light appearance', () => {
    assert.equal(info.UIUserInterfaceStyle, 'Light');
  });

  test("registers the theme's fonts and the icon font", () => {
    const iconFonts = readdirSync(
      join(
        PACKAGE_DIRECTORY,
        '@react-native-vector-icons/material-design-icons/fonts',
      ),
    );
    assert.deepEqual(
      new Set(info.UIAppFonts),
      new Set([...iconFonts, ...fontFileNames]),
    );
  });
});

describe('Xcode project', () => {
  test('sets the bundle identifier', () => {
    assert.deepEqual(listSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [
      APPLICATION_ID,
    ]);
  });

  test('starts the component that index.js registers', () => {
    assert.deepEqual(
      listCaptures(
        readAppFile('ios/Badlo/AppDelegate.swift'),
        /withModuleName: "(.+)"/g,
      ),
      [appName],
    );
  });

  test('bundles the fonts, translations, images and privacy manifest', () => {
    assert.deepEqual(
      new Set(listResourcePaths()),
      new Set([
        ...fontFileNames.map(name => `../assets/fonts/${name}`),
        ...LANGUAGES.map(getStringsPath),
        '../assets/OFL.txt',
        'Badlo/Images.xcassets',
        'Badlo/LaunchScreen.storyboard',
        'Badlo/PrivacyInfo.xcprivacy',
      ]),
    );
  });

  test('refers to existing resources', () => {
    assert.deepEqual(
      listMissingPaths(join(APP_DIRECTORY, 'ios'), listResourcePaths()),
      [],
    );
  });

  test('has an opaque icon of each declared size', async () => {
    const iconSetPath = 'ios/Badlo/Images.xcassets/AppIcon.appiconset';
    const { images } = JSON.parse(readAppFile(`${iconSetPath}/Contents.json`));
    assert.ok(images.some(({ size }) => size === '1024x1024'));
    for (const { filename, size, scale } of images) {
      const { width, height, hasAlpha } = await sharp(
        join(APP_DIRECTORY, iconSetPath, filename),
      ).metadata();
      const edgePx = parseFloat(size) * parseFloat(scale);
      assert.deepEqual(
        { filename, width, height, hasAlpha },
        { filename, width: edgePx, height: edgePx, hasAlpha: false },
      );
    }
  });
});

describe('CocoaPods', () => {
  const podfile = readAppFile('ios/Podfile');

  test('the Podfile requires existing scripts', () => {
    assert.deepEqual(
      listMissingPaths(
        PACKAGE_DIRECTORY,
        listCaptures(podfile, /^require_node_script\('(.+)'\)/gm),
      ),
      [],
    );
  });

  test('the Podfile installs the camera and location permission handlers', () => {
    assert.match(
      podfile,
      /^setup_permissions\(\['Camera', 'LocationWhenInUse'\]\)/m,
    );
  });

  test("the Podfile and the Xcode project target the barcode scanner's iOS version", () => {
    const podspec = readPackageFile(
      'react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
    );
    const expected = listCaptures(podspec, /:ios => ([\d.]+)/g);
    assert.deepEqual(
      listCaptures(podfile, /^platform :ios, '(.+)'/gm),
      expected,
    );
    assert.deepEqual(listSettingValues('IPHONEOS_DEPLOYMENT_TARGET'), expected);
  });

  test('the patched image resizer needs neither RCT-Folly nor AssetsLibrary', () => {
    for (const path of [
      'react-native-image-resizer.podspec',
      'ios/ImageResizer.mm',
    ])
      assert.doesNotMatch(
        readPackageFile(`@bam.tech/react-native-image-resizer/${path}`),
        /RCT-Folly|AssetsLibrary/,
      );
  });
});
