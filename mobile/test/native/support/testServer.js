/**
 * Registers hooks that run the in-memory API for the test file. Before each test, the returned
 * object gets a new `editor`: the API client of a user with one running ticker, "Cup final".
 */
export function setUpTestServer() {
  const context = {};

  beforeAll(async () => {
    const { startTestServer } = await nodeRuntime.importFile(
      "server/test/support/testServer.js",
    );
    context.server = await startTestServer({ backend: "memory" });
  });

  beforeEach(async () => {
    const { createEditor } = await nodeRuntime.importFile(
      "server/test/support/apiClient.js",
    );
    context.server.switches.stopFailing();
    context.editor = await createEditor(context.server);
  });

  afterAll(() => context.server.close());

  return context;
}
