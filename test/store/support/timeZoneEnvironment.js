const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

const getTimeZone = (timeZone) =>
  new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
  if (getTimeZone() !== getTimeZone(timeZone)) {
    throw new Error(`The time zone is "${getTimeZone()}"; expected "${timeZone}".`);
  }
}

/**
 * Adds a global `setTimeZone(name)` and starts each test in UTC. A test's own `process.env` is a
 * copy, so only code outside its sandbox can change the zone of `Date`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = getTimeZone();

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === "test_start") setTimeZone("UTC");
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
