import { getNextTimestamp } from "./tickerStores.js";

function sortByFields(entries, ...fields) {
  return entries.sort((first, second) => {
    const field = fields.find((name) => first[name] !== second[name]);
    if (!field) return 0;
    return first[field] < second[field] ? -1 : 1;
  });
}

export function createEntryReadStore({ tables }) {
  function filterEntries(tickerId, predicate) {
    return [...tables.entries.values()].filter(
      (entry) => entry.tickerId === tickerId && predicate(entry),
    );
  }

  function listPublished(tickerId) {
    return sortByFields(
      filterEntries(tickerId, ({ state }) => state === "published"),
      "publishedAt",
    );
  }

  return {
    findTickerWithCursor: async (tickerId) => ({
      ticker: tables.tickers.get(tickerId),
      cursor: tables.cursors.get(tickerId),
    }),

    async listLatest({ tickerId, limit }) {
      const unpublished = filterEntries(
        tickerId,
        ({ state }) => state === "draft" || state === "scheduled",
      );
      return [
        ...listPublished(tickerId).slice(-limit),
        ...sortByFields(unpublished, "updatedAt"),
      ];
    },

    listPublishedBefore: async ({ tickerId, before, limit }) =>
      listPublished(tickerId)
        .filter(({ publishedAt }) => publishedAt < before)
        .slice(-limit),

    async listChangedSince({ tickerId, since, limit }) {
      const entries = filterEntries(
        tickerId,
        ({ updatedAt }) => updatedAt > since,
      );
      return sortByFields(entries, "updatedAt").slice(0, limit);
    },

    listByIds: async (entryIds) => entryIds.map((id) => tables.entries.get(id)),

    async listDueIds(now) {
      const entries = [...tables.entries.values()].filter(
        ({ state, missed, scheduledFor }) =>
          state === "scheduled" && !missed && scheduledFor <= now,
      );
      return sortByFields(
        entries,
        "scheduledFor",
        "clientSeq",
        "updatedAt",
      ).map(({ id }) => id);
    },
  };
}

export function createEntryWriteStore({ tables, notify, onEntrySaved }) {
  const formatKey = ({ entryId, idempotencyKey }) =>
    `${entryId}:${idempotencyKey}`;

  function listPhotos(entryId) {
    return [...tables.photos.values()].filter(
      (photo) => photo.entryId === entryId && photo.state !== "removed",
    );
  }

  function hasConflict({ entry, ticker }) {
    const storedTicker = tables.tickers.get(entry.tickerId);
    const storedRevision = tables.entries.get(entry.id)?.revision ?? 0;
    const isPhotoMissing =
      entry.imagePath !== null &&
      !listPhotos(entry.id).some(
        ({ imagePath }) => imagePath === entry.imagePath,
      );
    return (
      storedRevision !== entry.revision ||
      storedTicker?.workspaceId !== ticker.workspaceId ||
      storedTicker.lockReason !== ticker.lockReason ||
      isPhotoMissing
    );
  }

  function updatePhotos({ entry, removedPhotoIds, now }) {
    for (const photo of listPhotos(entry.id)) {
      if (photo.imagePath === entry.imagePath) {
        tables.photos.set(photo.id, { ...photo, state: "attached" });
      } else if (removedPhotoIds.includes(photo.id)) {
        tables.photos.set(photo.id, {
          ...photo,
          state: "removed",
          updatedAt: now,
        });
      }
    }
  }

  return {
    async loadContext({ entryId, tickerId, idempotencyKey }) {
      const entry = tables.entries.get(entryId);
      const ticker = tables.tickers.get(entry?.tickerId ?? tickerId);
      const workspace = tables.workspaces.get(ticker?.workspaceId);
      return {
        entry,
        ticker,
        isReplay:
          idempotencyKey !== undefined &&
          tables.idempotencyKeys.has(formatKey({ entryId, idempotencyKey })),
        isAuthorMember: Boolean(workspace?.rolesByUserId.has(entry?.authorId)),
        photos: listPhotos(entryId),
      };
    },

    async saveEntry(write) {
      if (hasConflict(write)) return undefined;

      const { entry, idempotencyKey, now } = write;
      const { id: entryId, tickerId } = entry;
      const updatedAt = getNextTimestamp(tables.cursors.get(tickerId), now);
      const savedEntry = {
        ...entry,
        revision: entry.revision + 1,
        publishedAt:
          entry.publishedAt ?? (entry.state === "published" ? updatedAt : null),
        updatedAt,
      };
      tables.cursors.set(tickerId, updatedAt);
      tables.entries.set(entryId, savedEntry);
      if (idempotencyKey)
        tables.idempotencyKeys.add(formatKey({ entryId, idempotencyKey }));
      updatePhotos(write);
      onEntrySaved(savedEntry, idempotencyKey);
      notify({
        type: "entry.changed",
        tickerId,
        entryId,
        revision: savedEntry.revision,
      });
      return savedEntry;
    },

    async recordKey(write) {
      tables.idempotencyKeys.add(formatKey(write));
    },

    async insertTombstone({ entryId, authorId, removedPhotoIds, now }) {
      if (tables.entries.has(entryId)) return undefined;
      const tombstone = { id: entryId, state: "deleted" };
      tables.entries.set(entryId, {
        ...tombstone,
        tickerId: null,
        authorId,
        revision: 1,
      });
      updatePhotos({ entry: tombstone, removedPhotoIds, now });
      return tombstone;
    },
  };
}
