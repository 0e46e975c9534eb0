export const CHUNK_TIMEOUT_MS = 30_000;
// About 11 s at 50 kbit/s with a 1 s round trip.
export const INITIAL_CHUNK_BYTES = 64_000;

const MIN_CHUNK_BYTES = 4_000;
const MAX_CHUNK_BYTES = 256_000;
// A chunk still meets its timeout if throughput falls to a third.
const TARGET_DURATION_MS = CHUNK_TIMEOUT_MS / 3;
const FAILURE_DIVISOR = 4;

/** Returns the next chunk size after `chunkBytes` were acknowledged in `durationMs`. */
export function getChunkSizeAfterSuccess(chunkBytes, durationMs) {
  const bytesPerMs = chunkBytes / Math.max(durationMs, 1);
  return clampChunkSize(bytesPerMs * TARGET_DURATION_MS);
}

export function getChunkSizeAfterFailure(chunkBytes) {
  return clampChunkSize(chunkBytes / FAILURE_DIVISOR);
}

function clampChunkSize(chunkBytes) {
  const rounded = Math.round(chunkBytes);
  return Math.min(Math.max(rounded, MIN_CHUNK_BYTES), MAX_CHUNK_BYTES);
}
