import { isDeepStrictEqual } from "node:util";
import { retryOnConflict } from "../database/retryOnConflict.js";
import { assertTickerAccess } from "../tickers/tickerService.js";
import { getTimestamp } from "../time.js";
import { parseInput } from "../validation.js";
import { assertAuthorAccess, isTombstone } from "./entryAccess.js";
import {
  applyDeletion,
  applyDueTime,
  applyImageRemoval,
  applyPin,
  applyPublish,
  applyPut,
  getRemovedPhotos,
} from "./entryRules.js";
import { entryInputSchema } from "./entrySchemas.js";

/**
 * A write takes two database round trips: one loads its context, and one saves the outcome
 * provided that the context still holds. No lock is held while JavaScript runs.
 */
export function createEntryWriteService({ stores, photos, clock }) {
  function runWrite({ entryId, input, idempotencyKey }, attempt) {
    return retryOnConflict(async () => {
      const context = await stores.entryWrites.loadContext({
        entryId,
        tickerId: input?.tickerId,
        idempotencyKey,
      });
      return attempt({ ...context, now: getTimestamp(clock) });
    });
  }

  async function commitRule(rule, context, request) {
    if (context.isReplay) return context.entry;

    const { entryId, idempotencyKey } = request;
    const nextEntry = rule(context, request);
    if (isTombstone(nextEntry)) return { id: entryId, state: "deleted" };
    if (isDeepStrictEqual(nextEntry, context.entry)) {
      // Without its key on record, a late duplicate of this request could undo a later change.
      if (idempotencyKey) {
        await stores.entryWrites.recordKey({ entryId, idempotencyKey });
      }
      return context.entry;
    }

    const removedPhotoIds = getRemovedPhotos(context, nextEntry).map(
      ({ id }) => id,
    );
    const savedEntry = await stores.entryWrites.saveEntry({
      entry: nextEntry,
      ticker: context.ticker,
      idempotencyKey,
      removedPhotoIds,
      now: context.now,
    });
    if (savedEntry) await photos.deleteFiles(removedPhotoIds);
    return savedEntry;
  }

  async function commitTombstone(context, { actor, entryId }) {
    const removedPhotoIds = context.photos
      .filter(({ authorId }) => authorId === actor.userId)
      .map(({ id }) => id);
    const tombstone = await stores.entryWrites.insertTombstone({
      entryId,
      authorId: actor.userId,
      removedPhotoIds,
      now: context.now,
    });
    if (tombstone) await photos.deleteFiles(removedPhotoIds);
    return tombstone;
  }

  /**
   * Most writes publish a new text entry on an open ticker, so that context is assumed instead of
   * loaded. If the assumption is wrong, the save conflicts and this resolves to undefined.
   */
  async function tryPublishNewText(request) {
    const { state, headline, body, imagePath } = request.input;
    if (state !== "published" || imagePath || !(headline || body))
      return undefined;

    const ticker = {
      workspaceId: request.actor.workspaceId,
      lockReason: "none",
    };
    return commitRule(
      applyPut,
      { ticker, photos: [], now: getTimestamp(clock) },
      request,
    );
  }

  function writeAsAuthor(rule, request) {
    return runWrite(request, (context) => {
      assertAuthorAccess(request.actor, context);
      return commitRule(rule, context, request);
    });
  }

  function writeWithRole(minimumRole, rule, request) {
    return runWrite(request, (context) => {
      assertTickerAccess(request.actor, context.ticker, minimumRole);
      return commitRule(rule, context, request);
    });
  }

  return {
    /** Creates or updates an entry. `request` is `{ actor, entryId, input, idempotencyKey }`. */
    async putEntry(request) {
      const input = parseInput(entryInputSchema, request.input);
      const write = { ...request, input };
      return (await tryPublishNewText(write)) ?? writeAsAuthor(applyPut, write);
    },

    publishEntry: (request) => writeAsAuthor(applyPublish, request),

    removeImage: (request) => writeAsAuthor(applyImageRemoval, request),

    deleteEntry(request) {
      return runWrite(request, (context) => {
        if (!context.entry) return commitTombstone(context, request);
        assertAuthorAccess(request.actor, context);
        return commitRule(applyDeletion, context, request);
      });
    },

    /** `request` is `{ actor, entryId, isPinned }`. */
    setPinned: (request) => writeWithRole("desk", applyPin, request),

    /** Deletes an entry of any author. */
    takeDownEntry: (request) => writeWithRole("admin", applyDeletion, request),

    /** Safe to run in several processes: each entry's revision lets only one of them publish it. */
    async publishDueEntries() {
      const entryIds = await stores.entryReads.listDueIds(getTimestamp(clock));
      for (const entryId of entryIds) {
        const request = { entryId };
        await runWrite(request, (context) =>
          commitRule(applyDueTime, context, request),
        );
      }
    },
  };
}
