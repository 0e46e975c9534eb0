import { setTimeout as sleep } from "node:timers/promises";

const HANDSHAKES_PER_BATCH = 16;
const BATCH_INTERVAL_MS = 4;

/**
 * Returns an onRequest hook that admits WebSocket handshakes in small batches. Without it, an
 * audience that reconnects at once holds the event loop, and editors' writes wait behind it.
 */
export function createHandshakeThrottle() {
  const pendingHandshakes = [];
  let isAdmitting = false;

  async function admitHandshakes() {
    isAdmitting = true;
    while (pendingHandshakes.length > 0) {
      for (const admit of pendingHandshakes.splice(0, HANDSHAKES_PER_BATCH))
        admit();
      await sleep(BATCH_INTERVAL_MS);
    }
    isAdmitting = false;
  }

  return function throttleHandshake(request, _reply, done) {
    if (!request.headers.upgrade) return done();
    pendingHandshakes.push(done);
    if (!isAdmitting) admitHandshakes();
  };
}
