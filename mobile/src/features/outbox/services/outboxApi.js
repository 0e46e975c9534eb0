import { sendApiRequest } from "../../../shared/libs/apiRequest.js";
import { CHUNK_TIMEOUT_MS } from "../utils/chunkSize.js";

const HEALTH_TIMEOUT_MS = 10_000;
const WRITE_BASE_TIMEOUT_MS = 15_000;
// The body travels in both directions, at up to 3 bytes per UTF-16 code unit.
const WRITE_TIMEOUT_MS_PER_CODE_UNIT = 3;

/** The requests of the outbox. `context` is `{ token, signal }`. */
export function createOutboxApi({ http, clock }) {
  const sendRequest = (options) => sendApiRequest({ http, clock, ...options });

  function checkHealth({ signal }) {
    return sendRequest({
      url: "/health",
      signal,
      timeoutMs: HEALTH_TIMEOUT_MS,
      isExpectedBody: ({ status }) => status === "ok",
    });
  }

  /** Sends a planned write and resolves to the entry as the server has it. */
  async function writeEntry({ item, method, url, data }, context) {
    const bodyLength = data?.body?.length ?? 0;
    const { entry } = await sendRequest({
      ...context,
      method,
      url,
      data,
      workspaceId: item.workspaceId,
      headers: { "Idempotency-Key": item.localId },
      timeoutMs:
        WRITE_BASE_TIMEOUT_MS + bodyLength * WRITE_TIMEOUT_MS_PER_CODE_UNIT,
      isExpectedBody: (body) => body.entry?.id === item.entryId,
    });
    return entry;
  }

  /** Sends `chunk` of the planned photo and resolves to `{ offset, imagePath }`. */
  function uploadChunk({ item, photo, data }, { offset, chunk }, context) {
    const { sha256, width, height, byteLength } = photo;
    return sendRequest({
      ...context,
      method: "PUT",
      url: `/entries/${item.entryId}/image`,
      params: { tickerId: item.tickerId, sha256, width, height },
      data: chunk,
      workspaceId: item.workspaceId,
      headers: {
        "Content-Type": "image/jpeg",
        "Upload-Length": String(byteLength),
        "Upload-Offset": String(offset),
        "X-Image-Alt": encodeURIComponent(data.imageAlt ?? ""),
      },
      timeoutMs: CHUNK_TIMEOUT_MS,
      isExpectedBody: (body) =>
        body.entryId === item.entryId &&
        (Boolean(body.imagePath) || body.offset < byteLength),
    });
  }

  return { checkHealth, writeEntry, uploadChunk };
}
