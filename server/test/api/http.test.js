import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import fc from "fast-check";
import { assertError, readBody } from "../support/apiClient.js";
import { describeApi } from "../support/describeApi.js";

const JSON_HEADERS = { "content-type": "application/json" };

const INVALID_FIELDS = {
  "a missing state": { state: undefined },
  "the deleted state": { state: "deleted" },
  "a schedule without a time": { state: "scheduled" },
  "a time without a zone": {
    state: "scheduled",
    scheduledFor: "2027-05-22T18:00:00",
  },
  "a date that does not exist": { clientCreatedAt: "2027-02-30T00:00:00.000Z" },
  "the year 0": { clientCreatedAt: "0000-01-01T00:00:00.000Z" },
  "a time past the year 9999": { clientCreatedAt: "9999-12-31T23:59:59-05:00" },
  "a number as text": { body: 42 },
  "a string as clientSeq": { clientSeq: "1" },
  "a clientSeq beyond 53 bits": { clientSeq: 1e20 },
  "a malformed tickerId": { tickerId: "final" },
  "a malformed entry id": { id: "%00" },
  "an overlong entry id": { id: "a".repeat(500) },
  "an invalid percent-encoding in the path": { id: "%E0%A4%A" },
};

const FIELDS_BY_ROUTE = [
  ["POST", "/auth/login", ["email", "password"]],
  ["POST", "/auth/mfa", ["challengeId", "code"]],
  ["PATCH", "/me", ["locale"]],
];
const ENTRY_FIELDS = [
  "tickerId",
  "headline",
  "body",
  "state",
  "scheduledFor",
  "clientCreatedAt",
  "clientSeq",
  "imagePath",
  "imageAlt",
];

const anyValue = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: "binary" }),
  fc.constantFrom("", "\0", "\ud800"),
  fc.date({ noInvalidDate: true }),
);

describeApi("HTTP conventions", (fixture) => {
  it("reports health without a token", async () => {
    const stranger = fixture.editor.cloneWith({ token: undefined });
    assert.deepEqual(await readBody(stranger.sendRequest("GET", "/health")), {
      status: "ok",
    });
  });

  it("answers an unknown route with not_found", async () => {
    assertError(
      await fixture.editor.sendRequest("GET", "/unknown"),
      "not_found",
    );
  });

  it("forbids caching of replies and errors", async () => {
    for (const path of ["/me", "/unknown"]) {
      const { headers } = await fixture.editor.sendRequest("GET", path);
      assert.equal(headers.get("cache-control"), "no-store");
    }
  });

  it("allows the app's methods and headers from another origin", async () => {
    const requestedHeaders =
      "authorization,idempotency-key,upload-offset,x-workspace";
    const { headers } = await fixture.editor.sendRequest(
      "OPTIONS",
      `/entries/${randomUUID()}`,
      {
        headers: {
          origin: "http://localhost:8081",
          "access-control-request-method": "PUT",
          "access-control-request-headers": requestedHeaders,
        },
      },
    );

    assert.equal(headers.get("access-control-allow-origin"), "*");
    assert.equal(
      headers.get("access-control-allow-methods"),
      "GET, POST, PUT, PATCH, DELETE",
    );
    assert.equal(headers.get("access-control-allow-headers"), requestedHeaders);
  });

  it("lets another origin read a 401", async () => {
    const { headers } = await fixture.editor
      .cloneWith({ token: undefined })
      .getProfile();
    assert.equal(headers.get("access-control-allow-origin"), "*");
  });

  it("accepts a JSON Content-Type on a request without a body", async () => {
    const { editor } = fixture;
    const { id } = await editor.createEntry({ state: "draft" });
    assert.equal(
      (await editor.publishEntry(id, { headers: JSON_HEADERS })).status,
      200,
    );
  });

  it("treats ids in upper case as the same ids", async () => {
    const { editor } = fixture;
    const entry = await editor.createEntry();
    const client = editor.cloneWith({
      workspaceId: editor.workspaceId.toUpperCase(),
      tickerId: editor.tickerId.toUpperCase(),
    });
    assert.deepEqual(
      await client.createEntry({ id: entry.id.toUpperCase() }),
      entry,
    );
  });

  it("converts a time with an offset to UTC", async () => {
    const entry = await fixture.editor.createEntry({
      state: "scheduled",
      scheduledFor: "2030-03-31T09:00:00+02:00",
    });
    assert.equal(entry.scheduledFor, "2030-03-31T07:00:00.000Z");
  });

  for (const [name, fields] of Object.entries(INVALID_FIELDS)) {
    it(`refuses a new entry with ${name}`, async () => {
      assertError(
        await fixture.editor.putNewEntry(fields),
        "validation_failed",
      );
    });
  }

  it("refuses a body that is not a JSON object", async () => {
    for (const body of ["", "{", "null", "[]", '"text"']) {
      const response = await fixture.editor.sendRequest(
        "PUT",
        `/entries/${randomUUID()}`,
        { body, headers: JSON_HEADERS },
      );
      assertError(response, "validation_failed");
    }
  });

  it("refuses an unsupported Content-Type", async () => {
    const headers = { "content-type": "application/xml" };
    assertError(
      await fixture.editor.putNewEntry({}, { headers }),
      "validation_failed",
    );
  });

  it("never answers an arbitrary entry field with a 5xx", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...ENTRY_FIELDS),
        anyValue,
        async (field, value) => {
          const { status } = await fixture.editor.putNewEntry({
            [field]: value,
          });
          assert.ok(status < 500);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  for (const [method, path, fields] of FIELDS_BY_ROUTE) {
    it(`never answers arbitrary fields of ${method} ${path} with a 5xx`, async () => {
      const body = fc.record(
        Object.fromEntries(fields.map((field) => [field, anyValue])),
      );
      await fc.assert(
        fc.asyncProperty(body, async (json) => {
          const { status } = await fixture.editor.sendRequest(method, path, {
            json,
          });
          assert.ok(status < 500);
        }),
        { seed: 1, numRuns: 40 },
      );
    });
  }
});
