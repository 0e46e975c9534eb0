import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { ROLES } from "../../src/workspaces/access.js";
import { createEditor } from "../support/apiClient.js";
import { describeBackend } from "../support/describeApi.js";
import { openDashboard, signInMember } from "./support/dashboardClient.js";

const FIELDS = {
  title: "Derby",
  body: "Kick-off",
  state: "published",
  role: "desk",
  email: "noor@example.test",
};

// :entry is published by another editor, and :draft belongs to the member with the role.
const MINIMUM_ROLES = {
  "GET /workspaces/:workspace": "editor",
  "GET /workspaces/:workspace/members": "editor",
  "GET /tickers/:ticker": "editor",
  "GET /tickers/:ticker/embed": "editor",
  "GET /tickers/:ticker/settings": "desk",
  "GET /tickers/:ticker/entries/:draft/edit": "desk",
  "GET /workspaces/:workspace/tickers/new": "desk",
  "POST /workspaces/:workspace/tickers/new": "desk",
  "POST /tickers/:ticker/settings": "desk",
  "POST /tickers/:ticker/state/pause": "desk",
  "POST /tickers/:ticker/entries": "desk",
  "POST /tickers/:ticker/entries/:draft/edit": "desk",
  "POST /tickers/:ticker/entries/:draft/publish": "desk",
  "POST /tickers/:ticker/entries/:draft/delete": "desk",
  "POST /tickers/:ticker/entries/:entry/pin": "desk",
  "POST /tickers/:ticker/entries/:entry/unpin": "desk",
  "POST /tickers/:ticker/entries/:entry/take-down": "admin",
  "POST /workspaces/:workspace/invitations": "admin",
  "POST /workspaces/:workspace/invitations/:invitation/revoke": "admin",
  "POST /workspaces/:workspace/members/:user/role": "admin",
  "POST /workspaces/:workspace/members/:user/remove": "admin",
};

describeBackend("postgres", "dashboard roles", (fixture) => {
  const signInOutsider = async () =>
    signInMember(
      { ...fixture, editor: await createEditor(fixture.server) },
      "admin",
    );

  for (const [route, role] of Object.entries(MINIMUM_ROLES)) {
    it(`${route} needs the ${role} role in that workspace`, async () => {
      const { editor, server } = fixture;
      const member = await signInMember(fixture, role);
      const ids = {
        workspace: editor.workspaceId,
        ticker: editor.tickerId,
        user: editor.user.id,
        invitation: randomUUID(),
        entry: (await editor.createEntry()).id,
        draft: (await member.api.createEntry({ state: "draft" })).id,
      };
      const [method, path] = route
        .replace(/:(\w+)/g, (_match, name) => ids[name])
        .split(" ");
      const getStatus = async (client) =>
        (
          await (method === "GET"
            ? client.getPage(path)
            : client.submitForm(path, FIELDS))
        ).status;

      assert.equal(
        await getStatus(await openDashboard(server)),
        method === "GET" ? 303 : 401,
      );
      assert.equal(await getStatus(await signInOutsider()), 403);
      for (const lowerRole of ROLES.slice(0, ROLES.indexOf(role))) {
        assert.equal(
          await getStatus(await signInMember(fixture, lowerRole)),
          403,
        );
      }
      assert.equal(await getStatus(member), 200);
    });
  }

  it("lets not even an admin edit another author's entry", async () => {
    const admin = await signInMember(fixture, "admin");
    const { id, tickerId } = await fixture.editor.createEntry();

    assert.equal(
      (
        await admin.submitForm(
          `/tickers/${tickerId}/entries/${id}/edit`,
          FIELDS,
        )
      ).status,
      403,
    );
  });

  it("does not reach another workspace's entry through the admin's own ticker", async () => {
    const outsider = await signInOutsider();
    const { id } = await fixture.editor.createEntry();

    const { status } = await outsider.submitForm(
      `/tickers/${outsider.api.tickerId}/entries/${id}/take-down`,
    );
    assert.equal(status, 404);
  });

  it("shows a draft's photo only to members", async () => {
    const { imagePath } = await fixture.editor.createPhotoEntry(
      await createJpeg(),
      { state: "draft" },
    );

    assert.equal(
      (await (await signInMember(fixture, "editor")).getPage(imagePath)).status,
      200,
    );
    assert.equal(
      (await (await signInOutsider()).getPage(imagePath)).status,
      403,
    );
  });

  for (const action of ["role", "remove"]) {
    it(`keeps the last admin on POST members/:user/${action}`, async () => {
      const admin = await signInMember(fixture, "admin");
      const path = `/workspaces/${fixture.editor.workspaceId}/members/${admin.user.id}/${action}`;

      assert.match(
        (await admin.submitForm(path, FIELDS)).message,
        /needs an admin/,
      );
    });
  }
});
