import { createGpsExifJpeg } from "../../../contract/test/support/jpegFixtures.js";
import {
  expect,
  listPublishedBodies,
  test,
  TICKER_TITLE,
} from "./support/fixtures.js";
import { readTextsInVisualOrder } from "./support/phone.js";

async function listLabels(locator) {
  const texts = await readTextsInVisualOrder(locator);
  return texts.map((text) => text.match(/Entry [A-Z]/)[0]);
}

async function queueOffline(phone, texts) {
  await phone.setOnline(false);
  for (const text of texts) await phone.sendEntry(text);
}

test("entries sent offline are published once each, in order", async ({
  editor,
  phone,
}) => {
  await queueOffline(phone, ["Entry A", "Entry B", "Entry C"]);
  await phone.setOnline(true);
  await expect(phone.page.getByRole("img", { name: "Published" })).toHaveCount(
    3,
  );
  expect(await listPublishedBodies(editor)).toEqual([
    "Entry A",
    "Entry B",
    "Entry C",
  ]);
});

test("text, a photo and more text survive an offline restart and reach a colleague in order", async ({
  colleague,
  openThread,
  phone,
}) => {
  const colleaguePhone = await openThread(colleague);
  await queueOffline(phone, ["Entry A"]);
  await phone.attachPhoto(await createGpsExifJpeg(), "The pitch");
  await phone.sendEntry("Entry B");
  await phone.sendEntry("Entry C");
  await phone.start();
  await expect(phone.entries).toHaveCount(3);

  await phone.setOnline(true);
  await expect
    .poll(() => listLabels(colleaguePhone.entries))
    .toEqual(["Entry A", "Entry B", "Entry C"]);
  await expect(
    colleaguePhone.getEntry("Entry B").getByAltText("The pitch"),
  ).toBeVisible();
});

test("unsent entries show their position, and one line sums them up", async ({
  phone,
}) => {
  await queueOffline(phone, ["Entry A", "Entry B"]);
  await expect(phone.getEntry("Entry A")).toContainText(
    /Next.*Waits for a connection/,
  );
  await expect(phone.getEntry("Entry B")).toContainText("Queued · 2nd");
  await expect(
    phone.getButton("Offline · 2 waiting Keep the app open to send."),
  ).toBeVisible();
});

test.describe("with A and B queued for a ticker that has closed, and C for another", () => {
  let derbyEditor;

  test.beforeEach(async ({ server, editor, phone }) => {
    const derby = await server.createTicker({
      workspaceId: editor.workspaceId,
      title: "Derby",
    });
    derbyEditor = editor.cloneWith({ tickerId: derby.id });
    await phone.goBack();
    await phone.getText("Derby").waitFor();
    await phone.openTicker(TICKER_TITLE);
    await queueOffline(phone, ["Entry A", "Entry B"]);
    await phone.goBack();
    await phone.openTicker("Derby");
    await phone.sendEntry("Entry C");
    await server.changeTickerState(editor.tickerId, "end");
  });

  async function reconnectInClosedTicker(phone) {
    await phone.goBack();
    await phone.openTicker(TICKER_TITLE);
    await phone.setOnline(true);
    await phone.getButton("Send again").waitFor();
  }

  test("C names the other ticker that it waits for", async ({ phone }) => {
    await expect(phone.getEntry("Entry C")).toContainText(
      `Waits for an earlier entry in “${TICKER_TITLE}”.`,
    );
  });

  test("the queue screen lists all three in sending order", async ({
    phone,
  }) => {
    await phone.getText("Offline · 3 waiting").click();
    await expect
      .poll(() => listLabels(phone.page.getByTestId("queue-item")))
      .toEqual(["Entry A", "Entry B", "Entry C"]);
  });

  test("A fails with its reason, B stays queued and the composer shows the closed banner", async ({
    phone,
  }) => {
    await reconnectInClosedTicker(phone);
    await expect(phone.getEntry("Entry A")).toContainText(
      /Failed.*Ticker closed.*Send again/,
    );
    await expect(phone.getEntry("Entry B")).toContainText(
      /Queued.*Waits for the failed entry/,
    );
    await expect(phone.getText("This ticker has ended")).toBeVisible();
    await expect(phone.body).not.toBeEditable();
  });

  test("C is published and B is never requested, across a restart", async ({
    phone,
  }) => {
    await reconnectInClosedTicker(phone);
    await phone.getText("1 waiting").waitFor();
    await phone.start();
    await expect(phone.getEntry("Entry A")).toContainText("Failed");
    expect(await listPublishedBodies(derbyEditor)).toEqual(["Entry C"]);
    expect(
      new Set(phone.gateway.listEntryWrites().map(({ url }) => url)).size,
    ).toBe(2);
  });

  test("Send again in the reopened ticker publishes A, then B", async ({
    server,
    editor,
    phone,
  }) => {
    await reconnectInClosedTicker(phone);
    await server.changeTickerState(editor.tickerId, "resume");
    await phone.tap("Send again");
    await expect
      .poll(() => listPublishedBodies(editor))
      .toEqual(["Entry A", "Entry B"]);
  });

  test("deleting A from the queue screen releases B", async ({
    server,
    editor,
    phone,
  }) => {
    await phone.setOnline(true);
    await phone.getText("Blocked by a failed entry").click();
    await server.changeTickerState(editor.tickerId, "resume");
    await phone.tap(
      "Delete",
      phone.page
        .getByTestId("queue-item")
        .filter({ hasText: "Entry A" })
        .filter({ hasText: "Send again" }),
    );
    await phone.tap("Delete", phone.dialog);
    await expect.poll(() => listPublishedBodies(editor)).toEqual(["Entry B"]);
  });
});

test("an entry whose response was lost shows once and does not fail when the ticker closes", async ({
  server,
  editor,
  phone,
}) => {
  const heldResponses = [];
  phone.gateway.intercept = (_request, response, forward) => {
    heldResponses.push(response);
    forward({ selfHandleResponse: true });
  };
  await phone.sendEntry("Entry A");
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Entry A"]);
  await server.changeTickerState(editor.tickerId, "end");
  await phone.getText("This ticker has ended").waitFor();
  await expect(phone.entries).toHaveCount(1);

  phone.gateway.intercept = null;
  heldResponses.forEach((response) => response.destroy());
  await expect(
    phone.entries.getByRole("img", { name: "Published" }),
  ).toBeVisible();
  expect(await listPublishedBodies(editor)).toEqual(["Entry A"]);
});

for (const status of [200, 302, 401, 403, 429, 520]) {
  test(`a Wi-Fi login page with status ${status} leaves the entry queued and the editor signed in`, async ({
    editor,
    phone,
  }) => {
    phone.gateway.intercept = (request, response) => {
      response.writeHead(request.url === "/portal" ? 200 : status, {
        "content-type": "text/html",
        location: "/portal",
      });
      response.end("<html>Accept the terms to go online</html>");
    };
    await phone.sendEntry("Entry A");
    await expect(phone.getText(/1 waiting · next try in \d s/)).toBeVisible();

    phone.gateway.intercept = null;
    await expect.poll(() => listPublishedBodies(editor)).toEqual(["Entry A"]);
  });
}

test("Try now sends without waiting for the retry timer", async ({
  editor,
  phone,
}) => {
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 1000);
  phone.gateway.intercept = (_request, response) =>
    response.writeHead(503).end();
  await phone.sendEntry("Entry A");
  await phone.getButton("Try now").waitFor();

  phone.gateway.intercept = null;
  await phone.tap("Try now");
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Entry A"]);
});

test("a queued entry is sent to its own workspace after a switch", async ({
  addWorkspace,
  editor,
  openThread,
}) => {
  await addWorkspace({ name: "Riverside FC", title: "Derby" });
  const phone = await openThread(editor);
  await queueOffline(phone, ["Entry A"]);
  await phone.goBack();
  await phone.tap("Riverside FC 1 running");
  await phone.setOnline(true);
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Entry A"]);
  expect(phone.gateway.listEntryWrites()[0].headers["x-workspace"]).toBe(
    editor.workspaceId,
  );
});
