import { after, before, beforeEach, describe } from "node:test";
import { createEditor } from "./apiClient.js";
import { createTestClock } from "./testClock.js";
import { startTestServer } from "./testServer.js";

/**
 * Defines a suite on one backend. `defineTests` gets a fixture that holds the suite's `server` and
 * `clock`, and a new `editor` for each test, with a workspace and a ticker of their own.
 */
export function describeBackend(backend, name, defineTests) {
  describe(`${name} (${backend})`, () => {
    const fixture = { clock: createTestClock() };

    before(async () => {
      fixture.server = await startTestServer({ backend, clock: fixture.clock });
    });
    beforeEach(async () => {
      fixture.editor = await createEditor(fixture.server);
    });
    after(() => fixture.server.close());

    defineTests(fixture);
  });
}

/** Defines the same suite on PostgreSQL and on the in-memory API. */
export function describeApi(name, defineTests) {
  describeBackend("postgres", name, defineTests);
  describeBackend("memory", name, defineTests);
}
