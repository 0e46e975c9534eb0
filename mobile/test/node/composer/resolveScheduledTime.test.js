import assert from "node:assert/strict";
import { test } from "node:test";
import { resolveScheduledTime } from "../../../src/features/composer/utils/resolveScheduledTime.js";

process.env.TZ = "Europe/Berlin";

function resolveTime({ now, day = now, timeText }) {
  const { date, error } = resolveScheduledTime({
    now: new Date(now),
    day: new Date(day),
    timeText,
  });
  return error ?? date.toISOString();
}

const EVE_OF_SUMMER_TIME = {
  now: "2027-03-27T12:00:00Z",
  day: "2027-03-28T00:00:00+01:00",
};

test("09:00 on the first day of summer time is 07:00 UTC", () => {
  assert.equal(
    resolveTime({ ...EVE_OF_SUMMER_TIME, timeText: "09:00" }),
    "2027-03-28T07:00:00.000Z",
  );
});

test("a time that the clock change skips is refused", () => {
  assert.equal(
    resolveTime({ ...EVE_OF_SUMMER_TIME, timeText: "02:30" }),
    "skipped_time",
  );
});

test("a time that occurs twice resolves to its next occurrence", () => {
  assert.equal(
    resolveTime({ now: "2027-10-31T00:10:00Z", timeText: "02:30" }),
    "2027-10-31T00:30:00.000Z",
  );
  assert.equal(
    resolveTime({ now: "2027-10-31T00:45:00Z", timeText: "02:30" }),
    "2027-10-31T01:30:00.000Z",
  );
});

test("exactly one minute ahead is accepted, and less is refused", () => {
  assert.equal(
    resolveTime({ now: "2027-01-08T11:59:00.000Z", timeText: "13:00" }),
    "2027-01-08T12:00:00.000Z",
  );
  assert.equal(
    resolveTime({ now: "2027-01-08T11:59:00.001Z", timeText: "13:00" }),
    "too_soon",
  );
});

for (const timeText of [
  "17:30",
  "1730",
  "17.30",
  "17,30",
  " 17 h 30 ",
  "17.30 Uhr",
  "5:30 PM",
  "１７：３０",
]) {
  test(`"${timeText}" is read as 17:30`, () => {
    assert.equal(
      resolveTime({ now: "2027-01-08T08:00:00Z", timeText }),
      "2027-01-08T16:30:00.000Z",
    );
  });
}

for (const timeText of ["", "24:00", "17:60", "17:3", "13 pm", "soon"]) {
  test(`"${timeText}" is refused as invalid`, () => {
    assert.equal(
      resolveTime({ now: "2027-01-08T08:00:00Z", timeText }),
      "invalid_time",
    );
  });
}
