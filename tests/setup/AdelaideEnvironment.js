const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so the time zone has to be set from outside its sandbox. */
module.exports = class AdelaideEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = 'Australia/Adelaide';
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
