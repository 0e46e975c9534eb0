import assert from "node:assert/strict";
import { it } from "node:test";
import { LastAdminError } from "../../src/workspaces/workspaceService.js";
import { createEditor } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const FORBIDDEN = { code: "forbidden" };

describeApi("role rules", (fixture) => {
  const createActor = (role) => ({
    workspaceId: fixture.editor.workspaceId,
    role,
  });

  it("requires the desk role to change a ticker", async () => {
    const { tickers } = fixture.server.services;
    const pauseAs = (role) =>
      tickers.changeTickerState({
        actor: createActor(role),
        tickerId: fixture.editor.tickerId,
        action: "pause",
      });

    await assert.rejects(pauseAs("editor"), FORBIDDEN);
    assert.equal((await pauseAs("desk")).lockReason, "paused");
  });

  it("requires the desk role to pin an entry", async () => {
    const { entries } = fixture.server.services;
    const { id: entryId } = await fixture.editor.createEntry();
    const pinAs = (role) =>
      entries.setPinned({ actor: createActor(role), entryId, isPinned: true });

    await assert.rejects(pinAs("editor"), FORBIDDEN);
    assert.notEqual((await pinAs("desk")).pinnedAt, null);
  });

  it("requires the admin role to take another author's entry down", async () => {
    const { entries } = fixture.server.services;
    const { id: entryId } = await fixture.editor.createEntry();
    const takeDownAs = (role) =>
      entries.takeDownEntry({ actor: createActor(role), entryId });

    await assert.rejects(takeDownAs("desk"), FORBIDDEN);
    assert.equal((await takeDownAs("admin")).state, "deleted");
  });

  it("keeps one admin when the last two are removed concurrently", async () => {
    const { server, editor } = fixture;
    const admins = [
      await createEditor(server, { ...editor, role: "admin" }),
      await createEditor(server, { ...editor, role: "admin" }),
    ];
    const results = await Promise.allSettled(
      admins.map(({ workspaceId, user }) =>
        server.services.workspaces.removeMember({
          actor: createActor("admin"),
          workspaceId,
          userId: user.id,
        }),
      ),
    );

    const errors = results.flatMap(({ reason }) => reason ?? []);
    assert.deepEqual(errors, [new LastAdminError()]);
  });
});
