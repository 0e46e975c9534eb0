import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { it } from "node:test";
import { JSON_MAX_BYTES, PHOTO_MAX_BYTES } from "@scenewire/contract/limits";
import { assertError } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const UPLOAD_HEADERS = {
  "content-type": "image/jpeg",
  "upload-length": 1000,
  "upload-offset": 0,
};

const getUploadPath = ({ tickerId }) =>
  `/entries/${randomUUID()}/image?tickerId=${tickerId}&sha256=${"0".repeat(64)}`;

/**
 * Sends `byteCount` bytes of a PUT whose body never ends. Resolves to the response only after the
 * server has closed the connection.
 */
async function sendUnfinishedRequest(client, path, { headers, byteCount }) {
  const request = http.request(client.url + path, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${client.token}`,
      "x-workspace": client.workspaceId,
      ...headers,
    },
  });
  request.write(Buffer.alloc(byteCount, " "));

  const [response] = await once(request, "response");
  const [body] = await Promise.all([
    json(response),
    once(response.socket, "close"),
  ]);
  return { status: response.statusCode, body };
}

describeApi("body limits", (fixture) => {
  it("refuses JSON over 64 KiB", async () => {
    assertError(
      await fixture.editor.putNewEntry({ body: "x".repeat(JSON_MAX_BYTES) }),
      "too_large",
    );
  });

  it("cuts off endless JSON at the limit", async () => {
    const response = await sendUnfinishedRequest(
      fixture.editor,
      `/entries/${randomUUID()}`,
      {
        headers: { "content-type": "application/json" },
        byteCount: JSON_MAX_BYTES + 1,
      },
    );
    assertError(response, "too_large");
  });

  it("refuses the first chunk of a photo over 5 MiB", async () => {
    const file = Buffer.alloc(PHOTO_MAX_BYTES + 1);
    assertError(
      await fixture.editor.putChunk(randomUUID(), file, { end: 10 }),
      "too_large",
    );
  });

  it("refuses an oversized Content-Length without waiting for the body", async () => {
    const { editor } = fixture;
    const response = await sendUnfinishedRequest(
      editor,
      getUploadPath(editor),
      {
        headers: { ...UPLOAD_HEADERS, "content-length": PHOTO_MAX_BYTES + 1 },
        byteCount: 10,
      },
    );
    assertError(response, "too_large");
  });

  it("cuts off an endless upload at the limit and stores none of it", async () => {
    const { server, editor } = fixture;
    const response = await sendUnfinishedRequest(
      editor,
      getUploadPath(editor),
      {
        headers: UPLOAD_HEADERS,
        byteCount: PHOTO_MAX_BYTES + 1,
      },
    );

    assertError(response, "too_large");
    assert.equal(await server.countMediaFiles(), 0);
  });

  it("cuts off an endless upload without a session at once", async () => {
    const stranger = fixture.editor.cloneWith({ token: "unknown" });
    const response = await sendUnfinishedRequest(
      stranger,
      getUploadPath(stranger),
      {
        headers: UPLOAD_HEADERS,
        byteCount: 10,
      },
    );
    assertError(response, "session_expired");
  });
});
