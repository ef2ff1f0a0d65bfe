// These packages ship only ES modules, which Jest cannot load untransformed.
const ES_MODULE_PACKAGES = [
  'cookie',
  'p-limit',
  'path-to-regexp',
  'yocto-queue',
];

// These ship JSX, Flow or ES modules, and leave compiling them to Metro.
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
];

const ignorePackagesExcept = packages => [
  `/node_modules/(?!(.*/)?(${packages.join('|')})/)`,
];

function defineProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map(
      directory => `<rootDir>/${directory}/**/*.test.js`,
    ),
    transformIgnorePatterns: ignorePackagesExcept(ES_MODULE_PACKAGES),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
  };
}

/** Renders the app with React Native's own components, resolved for `platform`. */
function defineNativeProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testEnvironment: '<rootDir>/frontend/mobile/test/native/environment.js',
    testMatch: ['<rootDir>/frontend/mobile/test/**/*.test.jsx'],
    transform: {
      '/(frontend/mobile|node_modules)/.+\\.[jt]sx?$': [
        'babel-jest',
        { configFile: require.resolve('./frontend/mobile/babel.config.js') },
      ],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: ignorePackagesExcept([
      ...ES_MODULE_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  // Each worker's servers hold database connections, of which PostgreSQL allows 100 by default.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    defineProject('domain', ['domain/test']),
    defineProject('backend', ['backend/test']),
    defineProject('mobile', ['frontend/mobile/test']),
    defineNativeProject('android'),
    defineNativeProject('ios'),
    defineProject('browser', ['test/browser']),
    defineProject('system', ['test/system']),
  ],
};
