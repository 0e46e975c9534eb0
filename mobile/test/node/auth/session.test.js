import assert from "node:assert/strict";
import { after, test } from "node:test";
import axios from "axios";
import { createEditor } from "../../../../server/test/support/apiClient.js";
import { startTestServer } from "../../../../server/test/support/testServer.js";
import { waitUntil } from "../../../../server/test/support/waitUntil.js";
import { createSession } from "../../../src/features/auth/store/createSession.js";
import { createApiClient } from "../../../src/shared/libs/createApiClient.js";
import { systemClock } from "../../../src/shared/libs/systemClock.js";
import { createAsyncStorageDouble } from "../support/asyncStorageDouble.js";

const server = await startTestServer({ backend: "memory" });
after(() => server.close());

async function signInEditor(context) {
  let credential = null;
  const tokenStore = {
    read: async () => credential,
    write: async (value) => (credential = value),
    clear: async () => (credential = null),
  };
  const options = {
    api: createApiClient({
      http: axios.create({ baseURL: server.url }),
      clock: systemClock,
    }),
    storage: createAsyncStorageDouble(),
    tokenStore,
    clearAccountCaches: context.mock.fn(),
    reportError: context.mock.fn(),
  };
  const editor = await createEditor(server);
  const session = createSession(options);
  await session.signIn(editor.token);
  options.clearAccountCaches.mock.resetCalls();

  async function restartSession() {
    const restarted = createSession(options);
    await restarted.load();
    const { user, token } = restarted.store.getState();
    return { userId: user?.id, token };
  }

  return { ...options, editor, session, restartSession };
}

test("the token is not written to ordinary storage", async (context) => {
  const { storage, editor } = await signInEditor(context);
  assert.equal([...storage.rows.values()].join().includes(editor.token), false);
});

test("a secure store that cannot be read expires the session but keeps the account", async (context) => {
  const { tokenStore, editor, restartSession } = await signInEditor(context);
  tokenStore.read = () => Promise.reject(new Error("The keychain is locked"));
  assert.deepEqual(await restartSession(), {
    userId: editor.user.id,
    token: null,
  });
});

test("one user's token is never restored beside another's account", async (context) => {
  const { storage, session, editor, restartSession } =
    await signInEditor(context);
  storage.isDiskFull = true;
  await session.signIn((await createEditor(server)).token);
  assert.deepEqual(await restartSession(), {
    userId: editor.user.id,
    token: null,
  });
});

test("a late 401 for a replaced token leaves the new session alone", async (context) => {
  const { session, editor } = await signInEditor(context);
  const newToken = await server.createSession(editor.user.id);
  await session.signIn(newToken);
  session.expireToken(editor.token);
  assert.equal(session.store.getState().token, newToken);
});

test("the caches are cleared for another user, but not for the same one", async (context) => {
  const { session, editor, clearAccountCaches } = await signInEditor(context);
  await session.signIn(editor.token);
  assert.equal(clearAccountCaches.mock.callCount(), 0);
  await session.signIn((await createEditor(server)).token);
  assert.equal(clearAccountCaches.mock.callCount(), 1);
});

test("signing out revokes the token on the server", async (context) => {
  const { session, editor } = await signInEditor(context);
  await session.signOut();
  assert.ok(
    await waitUntil(async () => (await editor.getProfile()).status === 401),
  );
});
