import { hash } from "node:crypto";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import FakeTimers from "@sinonjs/fake-timers";
import { createMemoryApi } from "../../../../dev/memoryApi/createMemoryApi.js";
import { createSerialExecutor } from "../../../src/shared/libs/serialExecutor.js";
import { createTestPhone } from "./testPhone.js";

const START_TIME = Date.parse("2027-03-06T15:00:00.000Z");

/**
 * The server's real routes over in-memory stores, on a fake clock that the server
 * and all phones share. `revisions` logs every stored revision of every entry.
 */
export async function createTestBackend() {
  const timers = FakeTimers.createClock(START_TIME);
  const clock = {
    now: () => timers.now,
    setTimeout: timers.setTimeout,
    clearTimeout: timers.clearTimeout,
  };
  const revisions = [];
  // Requests run one at a time, so that each revision is attributed to its request.
  const runSerially = createSerialExecutor();
  let currentRequest = null;
  let pendingRequestCount = 0;

  const api = await createMemoryApi({
    clock,
    onEntrySaved: (entry) =>
      revisions.push({
        entry,
        request: currentRequest,
        photoSha256: getPhotoSha256(entry),
        savedAt: clock.now(),
      }),
  });

  function getPhotoSha256({ imagePath }) {
    if (!imagePath) return null;
    const bytes = api.tables.photoFiles.get(path.parse(imagePath).name);
    return hash("sha256", bytes);
  }

  async function injectRequest(request) {
    const { url, params, headers, data } = request.config;
    currentRequest = request;
    const response = await api.app.inject({
      method: request.method,
      url,
      query: params,
      headers: headers.toJSON(),
      payload: data && Buffer.from(data),
    });
    currentRequest = null;
    pendingRequestCount -= 1;
    return { status: response.statusCode, data: response.body };
  }

  function deliverRequest(request) {
    pendingRequestCount += 1;
    return runSerially(() => injectRequest(request));
  }

  /** Resolves once nothing more can happen without time passing. */
  async function waitUntilIdle() {
    do await setImmediate();
    while (pendingRequestCount > 0);
  }

  async function advanceTime(durationMs) {
    await waitUntilIdle();
    const endTime = clock.now() + durationMs;
    clock.setTimeout(() => {}, durationMs);
    while (clock.now() < endTime) {
      timers.next();
      // Also runs the other timers that are due at the same instant.
      timers.tick(0);
      await waitUntilIdle();
    }
  }

  /** Creates a member of `workspaceId`, and resolves to `{ user, token }`. */
  async function createEditor(workspaceId) {
    const user = await api.createPasswordlessUser();
    await api.addMember({ workspaceId, userId: user.id });
    return { user, token: await api.createSession(user.id) };
  }

  const listPublicRevisions = () =>
    revisions.filter(({ entry }) => entry.state === "published");

  return {
    ...api,
    clock,
    revisions,
    waitUntilIdle,
    advanceTime,
    createEditor,
    getPhotoSha256,
    listPublicRevisions,
    getEntry: ({ id }) => api.tables.entries.get(id),
    getTimestamp: (offsetMs) => new Date(clock.now() + offsetMs).toISOString(),

    /** Resolves to a new editor's phone, which has not been launched yet. */
    async createPhone({ workspaceId, ...options }) {
      const editor = await createEditor(workspaceId);
      return createTestPhone({ clock, deliverRequest, ...editor, ...options });
    },

    async signInPhone(phone) {
      const userId = phone.user.id;
      phone.setSession({ userId, token: await api.createSession(userId) });
    },

    /** Resolves to the body of each revision that readers could see, in commit order. */
    async listPublicBodies() {
      await waitUntilIdle();
      return listPublicRevisions().map(({ entry }) => entry.body);
    },

    reset() {
      api.reset();
      timers.reset();
      revisions.length = 0;
    },
  };
}
