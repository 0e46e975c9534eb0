import { createEntries } from "../../../server/test/embed/support/entries.js";
import { expect, test } from "./support/fixtures.js";

for (const isFramed of [true, false]) {
  test.describe(`a reader halfway down ${isFramed ? "a publisher's page" : "the embed's own page"}`, () => {
    let embed;
    let entries;
    let initialTop;

    const getTop = async () =>
      (await embed.getByText("Entry 15").boundingBox()).y;
    const expectNoMovement = () =>
      expect
        .poll(async () => Math.abs((await getTop()) - initialTop))
        .toBeLessThanOrEqual(1);

    test.beforeEach(async ({ page, server, editor, openPublisherPage }) => {
      entries = await createEntries(editor, 30);
      embed = isFramed ? await openPublisherPage() : page;
      if (!isFramed) await page.goto(`${server.url}/embed/${editor.tickerId}`);
      await page.evaluate(
        (offset) =>
          new Promise((resolve) => {
            addEventListener("scrollend", () => resolve());
            scrollBy(0, offset);
          }),
        (await getTop()) - 200,
      );
      initialTop = await getTop();
    });

    test("is not moved by a correction above", async ({ editor }) => {
      await editor.putEntry(entries[25].id, { body: "Longer\n".repeat(12) });
      await expect(embed.getByText("Longer")).toBeAttached();
      await expectNoMovement();
    });

    test("is not moved by deletions above", async ({ editor }) => {
      for (const { id } of entries.slice(22)) await editor.deleteEntry(id);
      await expect(embed.getByRole("article")).toHaveCount(22);
      await expectNoMovement();
    });

    test("is not moved by new entries until they ask to see them", async ({
      editor,
    }) => {
      await editor.createEntry({ headline: "Penalty" });
      await editor.createEntry({ headline: "Goal" });
      const button = embed.getByRole("button", { name: "2 new entries" });
      await expect(button).toBeInViewport();
      await expectNoMovement();

      await button.click();
      await expect(embed.getByText("Goal")).toBeInViewport();
      await expect(button).toBeHidden();
    });

    test("sees new entries on scrolling back to the top", async ({
      page,
      editor,
    }) => {
      await editor.createEntry({ headline: "Goal" });
      await expect(
        embed.getByRole("button", { name: "1 new entry" }),
      ).toBeVisible();

      await page.evaluate(() => scrollTo(0, 0));
      await expect(embed.getByText("Goal")).toBeInViewport();
    });
  });
}
