import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, describe, it } from "node:test";
import { getTickerState } from "../../server/src/web/renderer.js";
import { OPERATOR } from "../../server/src/workspaces/access.js";
import { startTestServer } from "../../server/test/support/testServer.js";
import { loadSampleNewsroom } from "../sampleData/loadSampleNewsroom.js";
import { SAMPLE_PASSWORD } from "../sampleData/newsroom.js";

describe("the sample newsroom", () => {
  let server;
  let newsroom;
  let entries;

  before(async () => {
    server = await startTestServer();
    newsroom = await loadSampleNewsroom(server);
    ({ entries } = await server.services.entries.listEntries({
      actor: OPERATOR,
      tickerId: newsroom.tickers[0].id,
    }));
  });
  after(() => server.close());

  it("has a ticker in every state", () => {
    assert.deepEqual(
      new Set(newsroom.tickers.map(getTickerState)),
      new Set(["running", "paused", "scheduled", "ended", "archived"]),
    );
  });

  it("has a thread with an entry in every state", () => {
    assert.deepEqual(
      new Set(entries.map(({ state, missed }) => (missed ? "missed" : state))),
      new Set(["published", "draft", "scheduled", "missed"]),
    );
  });

  it("serves its pictures", async () => {
    const { imagePath } = entries.find((entry) => entry.imagePath);
    const response = await fetch(server.url + imagePath, { method: "HEAD" });
    assert.equal(response.headers.get("content-type"), "image/jpeg");
  });

  it("is loaded only once", async () => {
    assert.deepEqual(await loadSampleNewsroom(server), newsroom);
  });

  it("has every login listed in dev/README.md", async () => {
    const readme = await readFile(
      new URL("../README.md", import.meta.url),
      "utf8",
    );
    const values = [
      SAMPLE_PASSWORD,
      ...newsroom.users.map(({ email }) => email),
    ];
    assert.deepEqual(
      values.filter((value) => !readme.includes(value)),
      [],
    );
  });
});
