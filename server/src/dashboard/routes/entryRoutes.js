import { hash, randomUUID } from "node:crypto";
import { createPublicEntryStore } from "../../embed/publicEntryStore.js";
import { assertAuthorAccess } from "../../entries/entryAccess.js";
import { assertNotDeleted } from "../../entries/entryRules.js";
import { timestampSchema } from "../../validation.js";
import { assertFound, getIdParameter } from "../../web/requests.js";
import { requireDesk } from "../access.js";

const beforeSchema = timestampSchema.optional().catch(undefined);

/** A resubmitted form gives the same id and so one entry; other text never overwrites that entry. */
function deriveEntryId({ userId }, { submissionId, headline, body }) {
  const digest = hash(
    "sha256",
    JSON.stringify([userId, submissionId, headline, body]),
  );
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

export default async function entryRoutes(
  app,
  { services: { entries, photos }, stores, database },
) {
  const { listPinned } = createPublicEntryStore({ database });

  async function getEntry(request) {
    const [entry] = await stores.entryReads.listByIds([
      getIdParameter(request, "entryId"),
    ]);
    assertFound(entry?.tickerId === request.ticker.id);
    return entry;
  }

  function addWriteRoute(path, write) {
    app.post(
      `/tickers/:tickerId/${path}`,
      { onRequest: requireDesk },
      async (request, reply) => {
        const { actor, ticker, params, body } = request;
        const entryId =
          "entryId" in params
            ? (await getEntry(request)).id
            : deriveEntryId(actor, body);
        const input = {
          tickerId: ticker.id,
          headline: body.headline,
          body: body.body,
          state: body.state,
        };
        await write({ actor, entryId, input });
        return reply.finishForm(`/dashboard/tickers/${ticker.id}`);
      },
    );
  }

  addWriteRoute("entries", entries.putEntry);
  addWriteRoute("entries/:entryId/edit", entries.putEntry);
  addWriteRoute("entries/:entryId/publish", entries.publishEntry);
  addWriteRoute("entries/:entryId/delete", entries.deleteEntry);
  addWriteRoute("entries/:entryId/take-down", entries.takeDownEntry);
  addWriteRoute("entries/:entryId/pin", (request) =>
    entries.setPinned({ ...request, isPinned: true }),
  );
  addWriteRoute("entries/:entryId/unpin", (request) =>
    entries.setPinned({ ...request, isPinned: false }),
  );

  app.get("/tickers/:tickerId", async ({ actor, ticker, query }, reply) => {
    const before = beforeSchema.parse(query.before);
    const page = await entries.listEntries({
      actor,
      tickerId: ticker.id,
      before,
    });
    const pinnedEntries = before ? [] : await listPinned(ticker.id);
    const timeline = page.entries
      .filter(({ state }) => state === "published")
      .reverse();
    return reply.sendPage("tickerEntries", {
      isLatest: !before,
      publishedEntries: [
        ...pinnedEntries,
        ...timeline.filter(
          (entry) => !pinnedEntries.some(({ id }) => id === entry.id),
        ),
      ],
      unpublishedEntries: page.entries.filter(
        ({ state }) => state !== "published",
      ),
      olderBefore: page.hasMore ? timeline.at(-1).publishedAt : null,
      submissionId: randomUUID(),
    });
  });

  app.get(
    "/tickers/:tickerId/entries/:entryId/edit",
    { onRequest: requireDesk },
    async (request, reply) => {
      const entry = await getEntry(request);
      assertAuthorAccess(request.actor, { entry });
      assertNotDeleted(entry);
      return reply.sendPage("editEntry", { entry });
    },
  );

  // The API serves an unpublished photo only for a bearer token, which an <img> cannot send.
  app.get("/media/:photoId.jpg", async (request, reply) => {
    const { bytes } = await photos.readPhoto({
      photoId: getIdParameter(request, "photoId"),
      token: request.readCookie("session"),
    });
    return reply.type("image/jpeg").send(bytes);
  });
}
