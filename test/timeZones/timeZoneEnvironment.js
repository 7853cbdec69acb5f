const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only its environment can change the time zone that `Date` uses. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone = this.originalTimeZone) => {
      if (timeZone === undefined) {
        delete process.env.TZ;
      } else {
        process.env.TZ = timeZone;
      }
    };
  }
};
