import fc from "fast-check";
import { createMediumJpeg, createSmallJpeg } from "../support/outboxFixture.js";
import { createTestBackend } from "../support/testBackend.js";
import { historyArbitrary, PHOTO_COUNT } from "./historyArbitrary.js";
import { assertInvariants } from "./invariants.js";
import { runHistory } from "./runHistory.js";

function createJpegs() {
  const smallJpegs = Array.from({ length: PHOTO_COUNT - 1 }, (_, index) =>
    createSmallJpeg(index + 1),
  );
  return Promise.all([...smallJpegs, createMediumJpeg()]);
}

/**
 * Runs `historyCount` histories generated from `seed`, and resolves to counts of
 * what they covered. Rejects with a shrunk history if one violates an invariant.
 */
export async function runSimulation({ seed, historyCount }) {
  const backend = await createTestBackend();
  const jpegs = await createJpegs();
  const counts = { changes: 0, requests: 0, refusals: 0, kills: 0 };

  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const editors = await runHistory({ backend, jpegs, history });
    await assertInvariants({ backend, editors });

    for (const { phone, changeLog, killCount } of editors) {
      counts.changes += changeLog.changes.length;
      counts.requests += phone.network.requests.length;
      counts.refusals += phone.failedItems.length;
      counts.kills += killCount;
    }
  });
  await fc.assert(property, { seed, numRuns: historyCount });
  return counts;
}
