import fc from "fast-check";

export const PHONE_COUNT = 3;
export const TICKER_COUNT = 2;
export const PHOTO_COUNT = 4;

// Most steps use the first phone and the first ticker, so that they interact.
const phoneIndex = fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 2);
const tickerIndex = fc.constantFrom(0, 0, 1);
// Selects an entry or an item, counting from the newest.
const targetIndex = fc.nat(3);
const photoIndex = fc.nat(PHOTO_COUNT - 1);
const dueInMs = fc.constantFrom(60_000, 60_000, 3_600_000);
const durationMs = fc.constantFrom(30, 3_000, 20_000, 70_000);
// Short pauses start the next step in the middle of a write or a request.
const pauseMs = fc.constantFrom(0, 3, 12, 12, 30, 30, 150, 2_500, 35_000);

const networkFault = fc.constantFrom(
  "lostRequest",
  "lostResponse",
  "lateRequest",
  "lateDuplicate",
  "serverError",
  "captivePortal",
);

const ACTIONS = [
  {
    type: "sendEntry",
    weight: 14,
    state: fc.constantFrom("published", "published", "draft", "scheduled"),
    dueInMs,
    photoIndex: fc.option(photoIndex, { freq: 2 }),
    preparationMs: fc.constantFrom(0, 0, 400),
  },
  {
    type: "editEntry",
    weight: 7,
    targetIndex,
    photoChange: fc.constantFrom("keep", "keep", "remove", "replace"),
    photoIndex,
  },
  {
    type: "rescheduleEntry",
    weight: 4,
    targetIndex,
    state: fc.constantFrom("draft", "scheduled"),
    dueInMs,
  },
  { type: "publishEntry", weight: 4, targetIndex },
  { type: "removePhoto", weight: 3, targetIndex },
  { type: "deleteEntry", weight: 2, targetIndex },
  { type: "holdEntry", weight: 1, targetIndex, durationMs },
  { type: "resendFailedItems", weight: 2 },
  { type: "discardItem", weight: 1, targetIndex },
  { type: "refetchEntries", weight: 2 },
  { type: "injectNetworkFault", weight: 9, networkFault, durationMs },
  { type: "goOffline", weight: 3, durationMs },
  { type: "moveToBackground", weight: 1, durationMs },
  { type: "expireSession", weight: 1, durationMs },
  { type: "closeTicker", weight: 1, durationMs },
  { type: "fillDisk", weight: 1, durationMs },
  { type: "killApp", weight: 4, stepCount: fc.nat(16) },
];

const step = fc.oneof(
  ...ACTIONS.map(({ type, weight, ...fields }) => ({
    weight,
    arbitrary: fc.record(
      { type: fc.constant(type), phoneIndex, tickerIndex, pauseMs, ...fields },
      { noNullPrototype: true },
    ),
  })),
);

export const historyArbitrary = fc.record({
  platform: fc.constantFrom("android", "ios"),
  steps: fc.array(step, { minLength: 1, maxLength: 80, size: "max" }),
});
