import { test as base } from "@playwright/test";
import { startTestServer } from "../../../server/test/support/testServer.js";

export { expect } from "@playwright/test";

export const test = base.extend({
  /** The real server on a temporary PostgreSQL database, shared by a worker's tests. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ backend: "postgres" });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
});
