// The storage format, described in docs/outbox.md. Every later release must read it.
const FORMAT_VERSION = 1;

export const SEQ_KEY = "outbox/seq";
export const ITEM_KEY_PREFIX = "outbox/item/";
export const STATUS_KEY_PREFIX = "outbox/status/";
export const SUBMISSION_KEY_PREFIX = "outbox/submission/";

// These fields are stored in the key, so an item whose value cannot be read
// still has an owner, a ticker and a position.
const KEY_FIELDS = [
  "seq",
  "op",
  "userId",
  "workspaceId",
  "tickerId",
  "entryId",
  "localId",
];

export const QUEUED_STATUS = Object.freeze({
  status: "queued",
  attempts: 0,
  lastError: null,
});

export function getItemKey(item) {
  const segments = KEY_FIELDS.map((field) => encodeURIComponent(item[field]));
  return ITEM_KEY_PREFIX + segments.join("/");
}

export function getStatusKey({ localId }) {
  return STATUS_KEY_PREFIX + localId;
}

export function getSubmissionKey({ userId, tickerId }) {
  return `${SUBMISSION_KEY_PREFIX}${userId}/${tickerId}`;
}

export function encodeRecord(fields) {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Returns the fields of `value`, or null if it is absent, corrupt or of an unknown version. */
export function decodeRecord(value) {
  try {
    const { version, ...fields } = JSON.parse(value);
    return version === FORMAT_VERSION ? fields : null;
  } catch {
    return null;
  }
}

export function encodeItem({ tickerTitle, createdAt, isSubmission, payload }) {
  return encodeRecord({ tickerTitle, createdAt, isSubmission, payload });
}

export function encodeStatus({ status, attempts, lastError }) {
  return encodeRecord({ status, attempts, lastError });
}

/** Returns the queued item stored as `value` under `key`, or null if `value` is invalid. */
export function decodeItem(key, value) {
  const record = decodeRecord(value);
  const isValid = [
    record?.createdAt,
    record?.payload?.headline,
    record?.payload?.body,
  ].every((field) => typeof field === "string");
  return isValid ? { ...record, ...parseItemKey(key), ...QUEUED_STATUS } : null;
}

export function parseItemKey(key) {
  const segments = key.slice(ITEM_KEY_PREFIX.length).split("/");
  const fields = Object.fromEntries(
    KEY_FIELDS.map((field, index) => [
      field,
      decodeURIComponent(segments[index]),
    ]),
  );
  return { ...fields, seq: Number(fields.seq) };
}
