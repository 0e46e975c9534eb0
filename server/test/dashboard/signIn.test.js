import assert from "node:assert/strict";
import { once } from "node:events";
import { it } from "node:test";
import WebSocket from "ws";
import { readSettings } from "../../src/settings.js";
import { startServer } from "../../src/startServer.js";
import { describeBackend } from "../support/describeApi.js";
import {
  openDashboard,
  readMailedCode,
  signInMember,
} from "./support/dashboardClient.js";

describeBackend("postgres", "dashboard sessions", (fixture) => {
  it("sends a stranger to sign-in and back to the page they asked for", async () => {
    const dashboard = await openDashboard(fixture.server);
    const { headers } = await dashboard.getPage("/account");
    const { search } = new URL(headers.get("location"), fixture.server.url);

    assert.equal(
      (await dashboard.signIn(fixture.editor.user, search)).location,
      "/dashboard/account",
    );
  });

  for (const next of [
    "https://example.org",
    "//example.org",
    "/dashboard/..//example.org",
  ]) {
    it(`does not redirect to ${next}`, async () => {
      const dashboard = await openDashboard(fixture.server);
      const { location } = await dashboard.signIn(
        fixture.editor.user,
        `?next=${next}`,
      );
      assert.equal(location, "/dashboard");
    });
  }

  it("sets an HttpOnly, Secure, host-only cookie when PUBLIC_URL is https", async (context) => {
    const settings = readSettings({
      ...fixture.server.environment,
      PORT: "0",
      PUBLIC_URL: "https://live.example.org",
    });
    const server = await startServer({ settings, clock: fixture.clock });
    context.after(server.close);

    const { headers } = await (
      await openDashboard(server)
    ).signIn(fixture.editor.user);
    assert.match(
      headers.get("set-cookie"),
      /^__Host-scenewire_session=.+; HttpOnly; Secure; SameSite=Lax$/,
    );
  });

  it("opens no session until the mailed code is entered", async () => {
    const user = await fixture.server.createUser({ mfaEnabled: true });
    const dashboard = await openDashboard(fixture.server);
    await dashboard.signIn(user);
    await dashboard.submitForm("/sign-in/code", { code: "wrong" });
    assert.equal(await dashboard.isSignedIn(), false);

    await dashboard.submitForm("/sign-in/code", {
      code: await readMailedCode(fixture.server, user.email),
    });
    assert.equal(await dashboard.isSignedIn(), true);
  });

  it("ends the session on the server at sign-out", async () => {
    const member = await signInMember(fixture, "editor");
    const cookie = member.getCookieHeader();
    await member.submitForm("/sign-out");

    assert.equal(
      (await member.getPage("/account", { headers: { cookie } })).status,
      303,
    );
  });

  it("refuses a form without the browser's own CSRF token", async () => {
    const member = await signInMember(fixture, "editor");
    const { csrfToken } = await openDashboard(fixture.server);

    for (const _csrf of ["", csrfToken]) {
      assert.equal(
        (await member.submitForm("/sign-out", { _csrf })).status,
        403,
      );
    }
    assert.equal(
      (await member.getPage("/sign-out", { method: "POST" })).status,
      403,
    );
    assert.equal(await member.isSignedIn(), true);
  });

  it("refuses a socket opened by another origin", async () => {
    const member = await signInMember(fixture, "editor");
    const socket = new WebSocket(
      `${fixture.server.url}/dashboard/tickers/${fixture.editor.tickerId}/live`,
      {
        origin: "https://example.org",
        headers: { cookie: member.getCookieHeader() },
      },
    );
    await assert.rejects(once(socket, "open"), /403/);
  });

  it("forbids framing, caching and inline code, on error pages too", async () => {
    const dashboard = await openDashboard(fixture.server);
    for (const path of ["/sign-in", "/missing"]) {
      const { headers } = await dashboard.getPage(path);
      assert.match(
        headers.get("content-security-policy"),
        /default-src 'none'.*frame-ancestors 'none'/,
      );
      assert.doesNotMatch(headers.get("content-security-policy"), /unsafe/);
      assert.equal(headers.get("cache-control"), "no-store");
    }
  });

  it("switches two-factor only with the right password", async () => {
    const member = await signInMember(fixture, "editor");
    const isEnabled = async () =>
      (await member.api.sendRequest("GET", "/me")).body.user.mfaEnabled;

    await member.submitForm("/account/two-factor", {
      mfaEnabled: true,
      password: member.user.password,
    });
    await member.submitForm("/account/two-factor", {
      mfaEnabled: false,
      password: "wrong",
    });
    assert.equal(await isEnabled(), true);
    await member.submitForm("/account/two-factor", {
      mfaEnabled: false,
      password: member.user.password,
    });
    assert.equal(await isEnabled(), false);
  });
});
