import { addHours } from "date-fns/addHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { set } from "date-fns/set";

// "9", "930", "09:30", "9.30 Uhr", "9 h 30", "9:30 pm". A number pad has no separator key.
const TIME_PATTERN = /^(\d{1,2})[:.,h]?(\d{2})?(am|pm)?(?:uhr)?$/;

function parseTimeOfDay(timeText) {
  const match = TIME_PATTERN.exec(
    timeText.normalize("NFKC").toLowerCase().replace(/\s/g, ""),
  );
  if (!match) return null;
  const [, hourDigits, minuteDigits = "0", meridiem] = match;
  const hours = Number(hourDigits);
  const minutes = Number(minuteDigits);
  if (hours > (meridiem ? 12 : 23) || minutes > 59) return null;
  if (!meridiem) return { hours, minutes };
  return { hours: (hours % 12) + (meridiem === "pm" ? 12 : 0), minutes };
}

/**
 * Combines `day` and `timeText` in the phone's time zone. Returns `{ date }`, or `{ error }` with
 * "invalid_time", "skipped_time" (the clocks go forward) or "too_soon" (under a minute after `now`).
 */
export function resolveScheduledTime({ day, timeText, now }) {
  const time = parseTimeOfDay(timeText);
  if (!time) return { error: "invalid_time" };

  const firstCandidate = set(day, { ...time, seconds: 0, milliseconds: 0 });
  // When the clocks go back, the same time of day occurs again an hour later.
  const occurrences = [firstCandidate, addHours(firstCandidate, 1)].filter(
    (candidate) =>
      candidate.getHours() === time.hours &&
      candidate.getMinutes() === time.minutes,
  );
  if (occurrences.length === 0) return { error: "skipped_time" };

  const date = occurrences.find(
    (occurrence) => differenceInMinutes(occurrence, now) >= 1,
  );
  return date ? { date } : { error: "too_soon" };
}
