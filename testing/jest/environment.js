const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const HOME_ZONE = 'America/Chicago';

/** Gives tests setTimeZone(): their own process.env is a copy, which the clock does not read. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = HOME_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};
