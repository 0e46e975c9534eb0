import { createJpeg } from "../../../../contract/test/support/jpegFixtures.js";
import { createTestBackend } from "./testBackend.js";

export const MINUTE_MS = 60_000;

/** Resolves to a backend with two tickers, and a launched phone of their editor. */
export async function createOutboxFixture({ isOnline = true, platform } = {}) {
  const backend = await createTestBackend();
  const { id: workspaceId } = await backend.createWorkspace();
  const ticker = await backend.createTicker({ workspaceId, title: "Final" });
  const otherTicker = await backend.createTicker({
    workspaceId,
    title: "Fan zone",
  });
  const phone = await backend.createPhone({ workspaceId, platform });
  await phone.launch();
  if (!isOnline) phone.goOffline();
  return { backend, phone, ticker, otherTicker };
}

export function createOfflineFixture(options) {
  return createOutboxFixture({ ...options, isOnline: false });
}

/** Resolves to a JPEG that fits one chunk. Each `seed` gives different bytes. */
export function createSmallJpeg(seed = 1) {
  return createJpeg({ width: 64, height: 48, noise: 0.5, seed });
}

/** Resolves to a JPEG that is larger than the first chunk. */
export function createMediumJpeg() {
  return createJpeg({ width: 720, height: 540, noise: 0.2 });
}

/** Resolves to a JPEG of about 420 kB. */
export function createLargeJpeg() {
  return createJpeg({ width: 1600, height: 1200, noise: 0.2 });
}
