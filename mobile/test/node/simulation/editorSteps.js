// Each step takes `(context, step)` and returns without waiting for its write.
import { waitForMs } from "../support/promises.js";

function pickTarget(candidates, { targetIndex }) {
  return candidates.at(-1 - (targetIndex % candidates.length));
}

function pickEntry({ phone, ticker }, step, predicate = () => true) {
  const entries = phone
    .getThread(ticker)
    .filter((entry) => !entry.pending?.isDeleting && predicate(entry));
  return pickTarget(entries, step);
}

function isUnpublished(entry) {
  return entry.state !== "published";
}

function hasPhoto(entry) {
  return entry.imageWidth !== null;
}

function buildState({ backend }, { state, dueInMs }) {
  const isScheduled = state === "scheduled";
  return {
    state,
    scheduledFor: isScheduled ? backend.getTimestamp(dueInMs) : null,
  };
}

function recordChange({ editor }, entry, fields, writePromise) {
  const { id: entryId, tickerId, state, scheduledFor } = entry;
  const displayedState = { state, scheduledFor };
  const localId = editor.lastLocalId;
  editor.changeLog.recordChange(
    { localId, entryId, tickerId, displayedState, ...fields },
    writePromise,
  );
}

function enqueueUpdate(context, entry, fields) {
  const { phone, ticker, body } = context;
  const content = { body, ...fields };
  const writePromise = phone.outbox.enqueueUpdate({ ticker, entry, content });
  recordChange(context, entry, { op: "update", ...content }, writePromise);
}

/** Sends the text that a failed write or a kill left in the composer, or else new text. */
export function sendEntry(context, step) {
  const { backend, phone, ticker, composer, jpegs, body } = context;
  const { isLoaded, submission } = composer.store.getState();
  if (!isLoaded || submission) return;

  if (!composer.form.getValues("body")) {
    composer.form.setValue("body", body);
    if (step.photoIndex !== null) {
      composer.attachPhoto(
        waitForMs(backend.clock, step.preparationMs).then(() =>
          phone.preparePhoto(jpegs[step.photoIndex]),
        ),
      );
    }
  }
  // After a rejection the text stays in the composer.
  composer
    .submitEntry({ ticker, ...buildState(context, step) })
    .catch(() => {});
}

export async function editEntry(context, step) {
  const { phone, jpegs } = context;
  const entry = pickEntry(context, step);
  if (!entry) return;

  const fields = {};
  if (step.photoChange === "remove") fields.photo = null;
  if (step.photoChange === "replace") {
    fields.photo = await phone.preparePhoto(jpegs[step.photoIndex]);
  }
  enqueueUpdate(context, entry, fields);
}

export function rescheduleEntry(context, step) {
  const entry = pickEntry(context, step, isUnpublished);
  if (entry) enqueueUpdate(context, entry, buildState(context, step));
}

export function publishEntry(context, step) {
  const { phone, ticker } = context;
  const entry = pickEntry(context, step, isUnpublished);
  if (!entry) return;

  const writePromise = phone.outbox.enqueuePublish({ ticker, entry });
  const fields = { op: "publish", state: "published" };
  recordChange(context, entry, fields, writePromise);
}

export function removePhoto(context, step) {
  const { phone, ticker } = context;
  const entry = pickEntry(context, step, hasPhoto);
  if (!entry) return;

  const writePromise = phone.outbox.enqueueRemoveImage({ ticker, entry });
  recordChange(
    context,
    entry,
    { op: "removeImage", photo: null },
    writePromise,
  );
}

export function deleteEntry(context, step) {
  const { phone, ticker } = context;
  const entry = pickEntry(context, step);
  if (!entry) return;

  const writePromise = phone.outbox.enqueueDelete({ ticker, entry });
  recordChange(context, entry, { op: "delete" }, writePromise);
}

export function holdEntry(context, step) {
  const { backend, editor, phone } = context;
  const entry = pickEntry(context, step);
  if (!entry) return;

  editor.heldTickerIds.add(entry.tickerId);
  backend.clock.setTimeout(phone.outbox.holdEntry(entry.id), step.durationMs);
}

export function resendFailedItems({ phone }) {
  for (const { localId, status } of phone.getItems()) {
    if (status === "failed") phone.outbox.resendItem(localId);
  }
}

export function discardItem({ editor, phone }, step) {
  const item = pickTarget(phone.getItems(), step);
  if (item) editor.discardItem(item);
}

export function refetchEntries({ backend, phone }) {
  for (const entry of backend.tables.entries.values()) {
    if (entry.authorId === phone.user.id) phone.receiveEntry(entry);
  }
}
