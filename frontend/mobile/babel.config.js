const { join } = require('node:path');
const dotenv = require('dotenv');
const { parseSettings } = require('./src/config/settings');

const DOTENV_OPTIONS = { path: join(__dirname, '.env'), quiet: true };

/** Fails the release bundle, and with it the Gradle or Xcode build, on settings that the app would reject. */
function assertReleaseSettings() {
  dotenv.config(DOTENV_OPTIONS);
  parseSettings({ serverUrl: process.env.BADLO_SERVER_URL, isRelease: true });
}

module.exports = api => {
  if (api.env('production')) assertReleaseSettings();
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['module:react-native-dotenv', DOTENV_OPTIONS]],
  };
};
