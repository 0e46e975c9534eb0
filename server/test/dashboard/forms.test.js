import assert from "node:assert/strict";
import { beforeEach, it } from "node:test";
import { updateTicker } from "../embed/support/entries.js";
import { describeBackend } from "../support/describeApi.js";
import { signInMember } from "./support/dashboardClient.js";

describeBackend("postgres", "the desk's forms", (fixture) => {
  let desk;
  beforeEach(async () => {
    desk = await signInMember(fixture, "desk");
  });

  const submitEntry = (fields) =>
    desk.submitForm(`/tickers/${fixture.editor.tickerId}/entries`, {
      submissionId: "1",
      state: "published",
      ...fields,
    });
  const listBodies = async () =>
    (await fixture.editor.listEntries()).map(({ body }) => body);

  it("files one entry when a form is submitted twice", async () => {
    await Promise.all([
      submitEntry({ body: "Goal" }),
      submitEntry({ body: "Goal" }),
    ]);
    assert.deepEqual(await listBodies(), ["Goal"]);
  });

  it("files a second entry when the same form is submitted with other text", async () => {
    await submitEntry({ body: "Goal" });
    await submitEntry({ body: "Half-time" });
    assert.deepEqual(await listBodies(), ["Goal", "Half-time"]);
  });

  it("accepts the longest entry made of emoji", async () => {
    const { status } = await submitEntry({
      headline: "🚴".repeat(120),
      body: "🚴".repeat(5000),
    });
    assert.equal(status, 200);
  });

  it("names each field that is too long, with its limit", async () => {
    const { fieldMessages } = await submitEntry({
      headline: "a".repeat(121),
      body: "a".repeat(5001),
    });
    assert.match(fieldMessages.headline, /120/);
    assert.match(fieldMessages.body, /5,000/);
  });

  it("keeps names hidden when a form opened before they were hidden is saved", async () => {
    const {
      server,
      editor: { tickerId },
    } = fixture;
    await updateTicker(server, tickerId, { authorsHidden: true });
    await desk.submitForm(`/tickers/${tickerId}/settings`, {
      title: "March",
      initialAuthorsHidden: false,
    });

    const { title, authorsHidden } =
      await server.services.tickers.findTicker(tickerId);
    assert.deepEqual(
      { title, authorsHidden },
      { title: "March", authorsHidden: true },
    );
  });
});
