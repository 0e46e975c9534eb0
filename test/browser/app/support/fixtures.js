import { createEditor } from "../../../../server/test/support/apiClient.js";
import { test as base, expect } from "../../support/fixtures.js";
import { launchPhone } from "./phone.js";

export { expect };

export const TICKER_TITLE = "Cup final";

/** Resolves to the bodies of the published entries that `client` sees, oldest first. */
export async function listPublishedBodies(client) {
  const entries = await client.listEntries();
  return entries
    .filter(({ state }) => state === "published")
    .map(({ body }) => body);
}

export const test = base.extend({
  /** Starts a fresh install. The test fails if the app throws an uncaught error. */
  async openPhone({ browser, server }, provide) {
    const phones = [];
    const pageErrors = [];
    await provide(async (options) => {
      const phone = await launchPhone({
        browser,
        serverUrl: server.url,
        ...options,
      });
      phones.push(phone);
      phone.page.on("pageerror", (error) => pageErrors.push(error.stack));
      await phone.start();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(pageErrors).toEqual([]);
  },

  /** The API client of a new editor with one running ticker. */
  async editor({ server }, provide) {
    const { id: workspaceId } = await server.createWorkspace({
      name: "Harbour Post",
    });
    const { id: tickerId } = await server.createTicker({
      workspaceId,
      title: TICKER_TITLE,
    });
    await provide(await createEditor(server, { workspaceId, tickerId }));
  },

  /** A second editor of the same ticker. */
  async colleague({ server, editor: { workspaceId, tickerId } }, provide) {
    await provide(await createEditor(server, { workspaceId, tickerId }));
  },

  /** Signs `client` in on a new phone and opens their ticker. */
  async openThread({ openPhone }, provide) {
    await provide(async (client, options) => {
      const phone = await openPhone(options);
      await phone.signIn(client.user);
      await phone.openTicker(TICKER_TITLE);
      await expect(phone.page.getByRole("progressbar")).toHaveCount(0);
      return phone;
    });
  },

  /** The editor's phone, on the thread. */
  async phone({ openThread, editor }, provide) {
    await provide(await openThread(editor));
  },

  /** Adds the editor to a new workspace with one ticker, and resolves to their client for it. */
  async addWorkspace({ server, editor }, provide) {
    await provide(async ({ name, title, role }) => {
      const { id: workspaceId } = await server.createWorkspace({ name });
      await server.addMember({ workspaceId, userId: editor.user.id, role });
      const { id: tickerId } = await server.createTicker({
        workspaceId,
        title,
      });
      return editor.cloneWith({ workspaceId, tickerId });
    });
  },
});
