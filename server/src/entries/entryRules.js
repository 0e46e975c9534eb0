// Each rule is a pure function from a write context to the entry as it should be stored.
// The context is `{ entry, ticker, photos, isAuthorMember, now }`; `entry` is undefined for a new id.
import { ApiError, createFieldError } from "../errors.js";

const NO_IMAGE = {
  imagePath: null,
  imageAlt: null,
  imageWidth: null,
  imageHeight: null,
};
const CONTENT_FIELDS = ["headline", "body", "imagePath", "imageAlt"];

function assertAcceptingEntries(ticker) {
  if (ticker.lockReason !== "none") {
    throw new ApiError("ticker_closed", `The ticker is ${ticker.lockReason}`);
  }
}

export function assertNotDeleted(entry) {
  if (entry.state === "deleted") {
    throw new ApiError("entry_deleted", `Entry ${entry.id} is deleted`);
  }
}

function createBlankDraft({ ticker, now }, { actor, entryId, input }) {
  if (!input.state) throw createFieldError("state", "required for a new entry");
  assertAcceptingEntries(ticker);
  return {
    id: entryId,
    tickerId: input.tickerId,
    authorId: actor.userId,
    authorName: actor.displayName,
    headline: "",
    body: "",
    ...NO_IMAGE,
    state: "draft",
    missed: false,
    scheduledFor: null,
    publishedAt: null,
    editedAt: null,
    pinnedAt: null,
    clientCreatedAt: input.clientCreatedAt ?? now,
    clientSeq: input.clientSeq ?? 0,
    revision: 0,
    updatedAt: now,
  };
}

function resolveImage(
  entry,
  photos,
  { imagePath = entry.imagePath, imageAlt },
) {
  if (imagePath === null) return NO_IMAGE;

  const photo = photos.find((candidate) => candidate.imagePath === imagePath);
  if (photo?.authorId !== entry.authorId || photo.state === "uploading") {
    throw createFieldError("imagePath", "not a finished upload of this entry");
  }
  const defaultAlt = imagePath === entry.imagePath ? entry.imageAlt : photo.alt;
  return {
    imagePath,
    imageAlt: imageAlt === undefined ? defaultAlt : imageAlt,
    imageWidth: photo.width,
    imageHeight: photo.height,
  };
}

function applyContent(entry, content, now) {
  const nextEntry = { ...entry, ...content };
  const isCorrection =
    entry.state === "published" &&
    CONTENT_FIELDS.some((field) => nextEntry[field] !== entry[field]);
  return isCorrection ? { ...nextEntry, editedAt: now } : nextEntry;
}

function applySchedule({ entry, ticker, now }, scheduledFor) {
  // Repeating the stored time is not a new time: it must not release a missed entry.
  if (scheduledFor === entry.scheduledFor) return entry;

  const isOverdue = scheduledFor <= now;
  // Leaving an overdue entry to the job would let the next item in the outbox overtake it.
  if (isOverdue && ticker.lockReason === "none") {
    return { ...entry, state: "published", scheduledFor, missed: false };
  }
  return { ...entry, state: "scheduled", scheduledFor, missed: isOverdue };
}

function applyState(context, { state, scheduledFor }) {
  const { entry, now } = context;
  if (entry.state === "published") {
    if (state === "draft" || (state === "scheduled" && scheduledFor > now)) {
      throw new ApiError(
        "already_published",
        `Entry ${entry.id} is already published`,
      );
    }
    return entry;
  }

  switch (state) {
    case "draft":
      return { ...entry, state, scheduledFor: null, missed: false };
    case "scheduled":
      return applySchedule(context, scheduledFor);
    case "published":
      return applyPublish(context);
    default:
      return entry;
  }
}

export function applyPut(context, request) {
  const { input } = request;
  if (input.state === "scheduled" && !input.scheduledFor) {
    throw createFieldError("scheduledFor", "required when state is scheduled");
  }
  const entry = context.entry ?? createBlankDraft(context, request);
  assertNotDeleted(entry);
  if (input.tickerId !== entry.tickerId) {
    throw createFieldError("tickerId", "an entry cannot change its ticker");
  }

  const content = {
    headline: input.headline ?? entry.headline,
    body: input.body ?? entry.body,
    ...resolveImage(entry, context.photos, input),
  };
  if (!content.headline && !content.body && !content.imagePath) {
    throw createFieldError("body", "required without a headline or a photo");
  }
  return applyState(
    { ...context, entry: applyContent(entry, content, context.now) },
    input,
  );
}

export function applyPublish({ entry, ticker }) {
  assertNotDeleted(entry);
  if (entry.state === "published") return entry;
  assertAcceptingEntries(ticker);
  return { ...entry, state: "published", scheduledFor: null, missed: false };
}

export function applyImageRemoval({ entry, now }) {
  return applyContent(entry, NO_IMAGE, now);
}

export function applyDeletion({ entry }) {
  return {
    ...entry,
    ...NO_IMAGE,
    headline: "",
    body: "",
    state: "deleted",
    missed: false,
    scheduledFor: null,
    pinnedAt: null,
  };
}

export function applyPin({ entry, now }, { isPinned }) {
  assertNotDeleted(entry);
  if (entry.state !== "published") {
    throw createFieldError("state", "only a published entry can be pinned");
  }
  return { ...entry, pinnedAt: isPinned ? (entry.pinnedAt ?? now) : null };
}

export function applyDueTime({ entry, ticker, isAuthorMember, now }) {
  const isDue =
    entry.state === "scheduled" && !entry.missed && entry.scheduledFor <= now;
  if (!isDue) return entry;

  // After downtime the ticker may be open again although it was closed at the due time.
  const isOpenSinceDueTime =
    ticker.lockReason === "none" &&
    (ticker.reopenedAt === null || ticker.reopenedAt <= entry.scheduledFor);
  return isOpenSinceDueTime && isAuthorMember
    ? { ...entry, state: "published" }
    : { ...entry, missed: true };
}

/** Returns the photos whose files go when the context's entry becomes `nextEntry`. */
export function getRemovedPhotos({ entry, photos }, nextEntry) {
  if (nextEntry.state === "deleted") return photos;
  return photos.filter(
    ({ imagePath }) =>
      imagePath === entry?.imagePath && imagePath !== nextEntry.imagePath,
  );
}
