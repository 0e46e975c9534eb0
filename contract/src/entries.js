const LATE_THRESHOLD_MS = 60_000;

/** True when `entry` was published over a minute after it was written. */
export function isPublishedLate({ publishedAt, clientCreatedAt }) {
  return (
    Date.parse(publishedAt) - Date.parse(clientCreatedAt) > LATE_THRESHOLD_MS
  );
}
