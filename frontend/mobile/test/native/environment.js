const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Clears pending timeouts at teardown. RTK Query's cache expiry would otherwise delay Jest's exit by five minutes. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.timers = [];
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
