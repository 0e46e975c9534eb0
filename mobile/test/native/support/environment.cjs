const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);
const REPOSITORY_DIRECTORY = path.join(__dirname, "../../../..");

/**
 * Adds the global `nodeRuntime`. The sandbox imitates Hermes, so the server, sharp and real
 * network calls run outside it.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.#timers.push(timer);
      return timer;
    };
    this.global.nodeRuntime = {
      fetch,
      importPackage: (name) => import(name),
      importFile: (repositoryPath) =>
        import(pathToFileURL(path.join(REPOSITORY_DIRECTORY, repositoryPath))),
    };
  }

  // A killed app has no chance to clear its retry timers, which would delay Jest's exit.
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
