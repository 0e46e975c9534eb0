import { expect, listPublishedBodies, test } from "./support/fixtures.js";

async function startEdit(phone, text) {
  await phone.longPressEntry(text);
  await phone.tap("Edit");
  await expect(phone.body).toHaveValue(text);
}

async function correctEntry(phone, text, correctedText) {
  await startEdit(phone, text);
  await phone.body.fill(correctedText);
  await phone.tap("Save");
}

async function deleteEntry(phone, text) {
  await phone.longPressEntry(text);
  await phone.tap("Delete");
  await phone.tap(
    "Delete",
    phone.page.getByRole("dialog", { name: "Delete this entry?" }),
  );
}

test("another editor's entry offers neither Edit nor Delete", async ({
  colleague,
  phone,
}) => {
  await colleague.createEntry({ body: "Kick-off" });
  await phone.longPressEntry("Kick-off");
  await expect(
    phone.dialog.getByRole("button").filter({ hasText: /./ }),
  ).toHaveText(["Copy text"]);
});

test("Copy text copies the headline and the body", async ({
  editor,
  colleague,
  openThread,
}) => {
  await colleague.createEntry({ headline: "Goal", body: "A header." });
  const phone = await openThread(editor, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await phone.longPressEntry("A header.");
  await phone.tap("Copy text");
  await phone.getText("Text copied.").waitFor();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Goal\nA header.",
  );
});

test("an offline correction shows at once, and is marked as edited when it arrives", async ({
  editor,
  phone,
}) => {
  await editor.createEntry({ body: "Score 1-0" });
  await phone.entries.waitFor();
  await phone.setOnline(false);
  await correctEntry(phone, "Score 1-0", "Score 2-0");
  await expect(phone.entries).toContainText(
    /Score 2-0.*Only you can see this change/,
  );

  await phone.setOnline(true);
  await expect(phone.entries).toContainText("edited");
  expect(await listPublishedBodies(editor)).toEqual(["Score 2-0"]);
});

test("a closed ticker still takes a correction", async ({
  server,
  editor,
  phone,
}) => {
  await editor.createEntry({ body: "Score 1-0" });
  await server.changeTickerState(editor.tickerId, "end");
  await phone.getText("This ticker has ended").waitFor();
  await correctEntry(phone, "Score 1-0", "Score 2-0");
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Score 2-0"]);
});

test("cancelling an edit gives back what was being typed", async ({
  editor,
  phone,
}) => {
  await editor.createEntry({ body: "Score 1-0" });
  await phone.body.fill("Unfinished thought");
  await startEdit(phone, "Score 1-0");
  await phone.tap("Cancel");
  await expect(phone.body).toHaveValue("Unfinished thought");
});

test("a double tap on Save does not send the text that the edit gives back", async ({
  editor,
  phone,
}) => {
  await editor.createEntry({ body: "Score 1-0" });
  await phone.body.fill("Unfinished thought");
  await startEdit(phone, "Score 1-0");
  await phone.body.fill("Score 2-0");
  await phone.getButton("Save").dblclick();
  await expect(phone.entries).toContainText("edited");
  await expect(phone.body).toHaveValue("Unfinished thought");
});

test("an entry corrected before it left is published once, corrected, in its position", async ({
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.sendEntry("Score 1-0");
  await phone.sendEntry("Half-time");
  await correctEntry(phone, "Score 1-0", "Score 2-0");
  await phone.setOnline(true);
  await expect(phone.page.getByRole("img", { name: "Published" })).toHaveCount(
    2,
  );
  expect(await editor.listEntries()).toMatchObject([
    { body: "Score 2-0", revision: 1 },
    { body: "Half-time" },
  ]);
});

test("an unsent entry is held while its edit is open, until the editor leaves the thread", async ({
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.sendEntry("Score 1-0");
  await startEdit(phone, "Score 1-0");
  await phone.setOnline(true);
  await expect(phone.getText("1 waiting until you finish")).toBeVisible();
  await expect(phone.entries).toContainText("Held");
  expect(phone.gateway.listEntryWrites()).toHaveLength(0);

  await phone.goBack();
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Score 1-0"]);
});

test("an entry deleted before it left is never sent", async ({
  editor,
  phone,
}) => {
  await phone.setOnline(false);
  await phone.sendEntry("Rumour");
  await deleteEntry(phone, "Rumour");
  await phone.sendEntry("Half-time");
  await phone.setOnline(true);
  await expect.poll(() => listPublishedBodies(editor)).toEqual(["Half-time"]);
  expect(phone.gateway.listEntryWrites().map(({ method }) => method)).toEqual([
    "DELETE",
    "PUT",
  ]);
});

test("a waiting deletion says that the entry is still public", async ({
  editor,
  phone,
}) => {
  await editor.createEntry({ body: "Rumour" });
  await phone.entries.waitFor();
  await phone.setOnline(false);
  await deleteEntry(phone, "Rumour");
  await expect(phone.entries).toContainText("Still public");

  await phone.setOnline(true);
  await expect(phone.entries).toHaveCount(0);
});
