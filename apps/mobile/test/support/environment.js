const PresetEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** A test sees only a copy of `process.env`, so the time zone has to be changed from out here. */
module.exports = class PhoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }
};
