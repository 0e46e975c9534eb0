import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { afterEach, beforeEach, describe, it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { getMaintenanceUrl } from "../../../dev/database.js";
import { assertError, createEditor, readEntry } from "../support/apiClient.js";
import { queryDatabase } from "../support/queryDatabase.js";
import { openSocket, subscribeSocket } from "../support/socketClient.js";
import { startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const jpeg = await createJpeg();

describe("outages", () => {
  let server;
  let editor;

  beforeEach(async () => {
    server = await startTestServer();
    editor = await createEditor(server);
  });
  afterEach(() => server.close());

  async function runWithoutDatabase(callback) {
    const name = new URL(server.databaseUrl).pathname.slice(1);
    const runStatement = (text, values) =>
      queryDatabase(getMaintenanceUrl(), text, values);
    await runStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runStatement(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1",
      [name],
    );
    try {
      return await callback();
    } finally {
      await runStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    }
  }

  async function runWithoutMediaDirectory(callback) {
    const movedDirectory = `${server.mediaDirectory}-moved`;
    await fs.rename(server.mediaDirectory, movedDirectory);
    try {
      return await callback();
    } finally {
      await fs.rename(movedDirectory, server.mediaDirectory);
    }
  }

  it("answers 503, never 401, while the database is down", async () => {
    await runWithoutDatabase(async () => {
      assertError(await editor.putNewEntry(), "unavailable");
      assertError(await editor.signIn(editor.user), "unavailable");
      assertError(await editor.sendRequest("GET", "/health"), "unavailable");
    });
  });

  it("closes open sockets when it may have missed changes", async () => {
    const socket = await subscribeSocket(editor);
    assert.equal(await runWithoutDatabase(socket.waitForClose), 1013);
  });

  it("closes a new socket with 1013, never 4401, while the database is down", async () => {
    await runWithoutDatabase(async () => {
      const socket = await openSocket(editor);
      socket.authenticate(editor.token);
      assert.equal(await socket.waitForClose(), 1013);
    });
  });

  it("accepts writes and sends changes again once the database is back", async () => {
    await runWithoutDatabase((await subscribeSocket(editor)).waitForClose);

    const socket = await waitUntil(() =>
      subscribeSocket(editor).catch(() => undefined),
    );
    const entry = await editor.createEntry();
    assert.deepEqual((await socket.readMessage()).entry, entry);
  });

  it("answers 503 to a two-factor sign-in while the mail server is down", async () => {
    const user = await server.createUser({ mfaEnabled: true });
    await server.mailbox.close();
    assertError(await editor.signIn(user), "unavailable");
  });

  it("answers 503 to an upload while the media directory is missing", async () => {
    const response = await runWithoutMediaDirectory(() =>
      editor.putChunk(randomUUID(), jpeg),
    );
    assertError(response, "unavailable");
  });

  it("hides a photo removed during a media outage, and sweeps its file later", async () => {
    const { id, imagePath } = await editor.createPhotoEntry(jpeg);
    await runWithoutMediaDirectory(() => readEntry(editor.removeImage(id)));
    assertError(await editor.sendRequest("GET", imagePath), "not_found");
    assert.equal(await server.countMediaFiles(), 1);

    await server.services.photos.sweepPhotos();
    assert.equal(await server.countMediaFiles(), 0);
  });
});
