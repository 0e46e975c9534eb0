import { gzipSync } from "node:zlib";
import { createEntries } from "../../../server/test/embed/support/entries.js";
import { expect, test } from "./support/fixtures.js";

const getHeadlines = (embed) => embed.getByRole("heading", { level: 2 });

test("opens an entry's permalink in a new tab", async ({
  context,
  editor,
  openPublisherPage,
}) => {
  await createEntries(editor, 3);
  const embed = await openPublisherPage();

  const [tab] = await Promise.all([
    context.waitForEvent("page"),
    embed.getByRole("article").nth(1).getByRole("link").click(),
  ]);
  await expect(getHeadlines(tab)).toHaveText(["Entry 2", "Entry 1"]);
  await tab.getByRole("link", { name: "Show latest entries" }).click();
  await expect(getHeadlines(tab)).toHaveCount(3);
});

test("sizes the frame to its entries", async ({
  page,
  editor,
  openPublisherPage,
}) => {
  const embed = await openPublisherPage();
  await createEntries(editor, 20);
  await expect(getHeadlines(embed)).toHaveCount(20);

  const { height } = await embed.locator("body").boundingBox();
  await expect(page.locator("iframe")).toHaveCSS(
    "height",
    `${Math.ceil(height)}px`,
  );
});

for (const [theme, colorScheme, expectedColor] of [
  ["light", "dark", "rgb(255, 255, 255)"],
  ["dark", "light", "rgb(18, 18, 18)"],
  ["auto", "dark", "rgb(18, 18, 18)"],
]) {
  test(`applies the ${theme} theme on a ${colorScheme} device`, async ({
    page,
    server,
    editor,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${server.url}/embed/${editor.tickerId}?theme=${theme}`);
    await expect(page.locator("body")).toHaveCSS(
      "background-color",
      expectedColor,
    );
  });
}

test("loads under 15 kB of gzipped script and style", async ({
  page,
  openPublisherPage,
}) => {
  const assetUrls = [];
  page.on("request", (request) => {
    if (["script", "stylesheet"].includes(request.resourceType()))
      assetUrls.push(request.url());
  });
  await openPublisherPage();

  let byteCount = 0;
  for (const url of assetUrls) {
    byteCount += gzipSync(await (await fetch(url)).arrayBuffer()).length;
  }
  expect(assetUrls.join()).toContain("liveSocket.js");
  expect(byteCount).toBeLessThan(15_000);
});

test.describe("in another time zone", () => {
  test.use({ timezoneId: "Asia/Kathmandu" });

  test("shows the reader's local time", async ({
    editor,
    openPublisherPage,
  }) => {
    const { publishedAt } = await editor.createEntry();
    const expectedTime = new Date(publishedAt).toLocaleTimeString("en-GB", {
      timeStyle: "short",
      timeZone: "Asia/Kathmandu",
    });
    await expect((await openPublisherPage()).locator("time")).toHaveText(
      expectedTime,
    );
  });
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("is readable, with older pages", async ({
    editor,
    openPublisherPage,
  }) => {
    await createEntries(editor, 51);
    const embed = await openPublisherPage();
    await expect(embed.getByRole("article").first()).toContainText(
      /UTC.*Entry 51/s,
    );

    await embed.getByRole("link", { name: "Show older entries" }).click();
    await expect(getHeadlines(embed)).toHaveText(["Entry 1"]);
  });
});
