import assert from "node:assert/strict";
import { it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { assertError, createEditor } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const jpeg = await createJpeg();

// Each function sends one route's request as `caller`, aimed at the owner's draft.
const ACCOUNT_ROUTES = {
  "GET /me": (caller) => caller.getProfile(),
  "PATCH /me": (caller) =>
    caller.sendRequest("PATCH", "/me", { json: { locale: "de" } }),
  "POST /auth/logout": (caller) => caller.sendRequest("POST", "/auth/logout"),
};
const MEMBER_ROUTES = {
  "GET /workspaces/:id/tickers": (caller, { owner }) =>
    caller.sendRequest("GET", `/workspaces/${owner.workspaceId}/tickers`),
  "GET /tickers/:id/entries": (caller) => caller.getPage(),
  "GET /tickers/:id/entries?since": (caller) =>
    caller.getPage({ since: "2020-01-01T00:00:00Z" }),
  "PUT /entries/:id (create)": (caller) => caller.putNewEntry(),
};
const AUTHOR_ROUTES = {
  "PUT /entries/:id (update)": (caller, { draft }) =>
    caller.putEntry(draft.id, { body: "Changed" }),
  "PUT /entries/:id (publish)": (caller, { draft }) =>
    caller.putNewEntry({ id: draft.id }),
  "PUT /entries/:id (replay)": (caller, { draft }) =>
    caller.putEntry(draft.id, {}, { key: "applied" }),
  "PUT /entries/:id/image": (caller, { draft }) =>
    caller.putChunk(draft.id, jpeg),
  "POST /entries/:id/publish": (caller, { draft }) =>
    caller.publishEntry(draft.id),
  "DELETE /entries/:id/image": (caller, { draft }) =>
    caller.removeImage(draft.id),
  "DELETE /entries/:id": (caller, { draft }) => caller.deleteEntry(draft.id),
};
const PHOTO_ROUTES = {
  "GET /media/:id.jpg": (caller, { draft }) =>
    caller.sendRequest("GET", draft.imagePath),
};
const WORKSPACE_ROUTES = { ...MEMBER_ROUTES, ...AUTHOR_ROUTES };
const ALL_ROUTES = { ...ACCOUNT_ROUTES, ...WORKSPACE_ROUTES, ...PHOTO_ROUTES };

describeApi("access", (fixture) => {
  /** Asserts that every route answers `caller` with `expectedCode` and changes nothing. */
  async function assertRefused(caller, routes, expectedCode) {
    const owner = fixture.editor;
    const draft = await owner.createPhotoEntry(jpeg, { state: "draft" });
    await owner.putEntry(draft.id, {}, { key: "applied" });

    for (const [route, sendRequest] of Object.entries(routes)) {
      const { body } = await sendRequest(caller, { owner, draft });
      assert.equal(body.error?.code, expectedCode, route);
    }
    assert.deepEqual(await owner.listEntries(), [draft]);
  }

  it("refuses a caller without a token on every route", async () => {
    await assertRefused(
      fixture.editor.cloneWith({ token: undefined }),
      ALL_ROUTES,
      "session_expired",
    );
  });

  it("refuses an unknown token on every route", async () => {
    await assertRefused(
      fixture.editor.cloneWith({ token: "unknown" }),
      ALL_ROUTES,
      "session_expired",
    );
  });

  it("refuses another workspace's member who names the owner's workspace", async () => {
    const { token } = await createEditor(fixture.server);
    await assertRefused(
      fixture.editor.cloneWith({ token }),
      { ...WORKSPACE_ROUTES, ...PHOTO_ROUTES },
      "forbidden",
    );
  });

  it("refuses another workspace's admin who names their own workspace", async () => {
    const { token, workspaceId } = await createEditor(fixture.server, {
      role: "admin",
    });
    await assertRefused(
      fixture.editor.cloneWith({ token, workspaceId }),
      { ...WORKSPACE_ROUTES, ...PHOTO_ROUTES },
      "forbidden",
    );
  });

  it("refuses another workspace's member who names their own ticker", async () => {
    await assertRefused(
      await createEditor(fixture.server),
      AUTHOR_ROUTES,
      "forbidden",
    );
  });

  it("refuses the author when X-Workspace names another of their workspaces", async () => {
    const { server, editor } = fixture;
    const { id: workspaceId } = await server.createWorkspace();
    await server.addMember({ workspaceId, userId: editor.user.id });
    await assertRefused(
      editor.cloneWith({ workspaceId }),
      WORKSPACE_ROUTES,
      "forbidden",
    );
  });

  it("refuses the author without X-Workspace", async () => {
    await assertRefused(
      fixture.editor.cloneWith({ workspaceId: undefined }),
      WORKSPACE_ROUTES,
      "forbidden",
    );
  });

  for (const role of ["editor", "desk", "admin"]) {
    it(`refuses changes to an entry by another author with the ${role} role`, async () => {
      const colleague = await createEditor(fixture.server, {
        ...fixture.editor,
        role,
      });
      await assertRefused(colleague, AUTHOR_ROUTES, "forbidden");
    });
  }

  it("shows a draft to another author in the workspace", async () => {
    const { server, editor } = fixture;
    const draft = await editor.createEntry({ state: "draft" });
    const colleague = await createEditor(server, editor);
    assert.deepEqual(await colleague.listEntries(), [draft]);
  });

  it("refuses a removed member's change to their own entry", async () => {
    const { server, editor } = fixture;
    const entry = await editor.createEntry();
    await server.removeMember({
      workspaceId: editor.workspaceId,
      userId: editor.user.id,
    });
    assertError(await editor.deleteEntry(entry.id), "forbidden");
  });
});
