// These packages ship only ES modules, which Jest cannot load untransformed.
const ES_MODULE_PACKAGES = ['cookie', 'path-to-regexp'];

function defineProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map(
      directory => `<rootDir>/${directory}/**/*.test.js`,
    ),
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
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
    defineProject('browser', ['test/browser']),
    defineProject('system', ['test/system']),
  ],
};
