const MINUTE_MS = 60_000;

function formatInputValue(date) {
  const wallClockTime = new Date(
    date.getTime() - date.getTimezoneOffset() * MINUTE_MS,
  );
  return wallClockTime.toJSON()?.slice(0, "YYYY-MM-DDTHH:mm".length);
}

/** Returns ISO 8601, "" if the input is unchanged or empty, or "invalid", which the server refuses. */
function readTimestamp({ value, defaultValue, validity }) {
  if (validity.badInput) return "invalid";
  if (!value || value === defaultValue) return "";
  const date = new Date(value);
  // Date moves a time that daylight saving skips to the next hour.
  return formatInputValue(date) === value ? date.toISOString() : "invalid";
}

/** Shows the input's `data-timestamp` in the browser's time zone, and submits it in UTC. */
export function connectDateTimeInput(input) {
  const { timestamp } = input.dataset;
  if (timestamp) input.defaultValue = formatInputValue(new Date(timestamp));
  input.form.addEventListener("formdata", ({ formData }) =>
    formData.set(input.name, readTimestamp(input)),
  );
}
