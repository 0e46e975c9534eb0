import {
  renderSnippet,
  startPublisherSite,
} from "../../../../dev/publisher/publisherSite.js";
import { createEditor } from "../../../../server/test/support/apiClient.js";
import { test as base, expect } from "../../support/fixtures.js";
import { signInToDashboard } from "./dashboard.js";

export { expect };

export const test = base.extend({
  /** Fails the test on an uncaught error or a violation of the content policy. */
  async context({ context }, provide) {
    const errors = [];
    context.on("weberror", (webError) => errors.push(webError.error().message));
    context.on("console", (message) => {
      if (message.text().includes("Content Security Policy"))
        errors.push(message.text());
    });
    await provide(context);
    expect(errors).toEqual([]);
  },

  /** The API client of an editor with a new workspace and ticker. */
  editor: async ({ server }, provide) => provide(await createEditor(server)),

  /** Opens a page of another origin that holds the editor's ticker, and resolves to its frame. */
  async openPublisherPage({ server, editor, page }, provide) {
    const ticker = await server.services.tickers.findTicker(editor.tickerId);
    const site = await startPublisherSite({
      host: "localhost",
      snippet: renderSnippet({ ticker, publicUrl: server.url }),
    });
    await provide(async () => {
      await page.goto(site.url);
      return page.frameLocator("iframe");
    });
    await site.close();
  },

  /** Signs in a new member of the editor's workspace at `path`, and resolves to their API client. */
  signInAs: ({ server, editor: { workspaceId, tickerId }, page }, provide) =>
    provide(async (role, path = `/tickers/${tickerId}`) => {
      const member = await createEditor(server, {
        workspaceId,
        tickerId,
        role,
      });
      await page.goto(`${server.url}/dashboard${path}`);
      await signInToDashboard(page, member.user);
      await expect(page.getByRole("link", { name: "Account" })).toBeVisible();
      await page.waitForLoadState();
      return member;
    }),
});
