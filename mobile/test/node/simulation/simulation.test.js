import assert from "node:assert/strict";
import { test } from "node:test";
import { runSimulation } from "./runSimulation.js";

test("no generated history of edits and faults violates an invariant", async () => {
  const counts = await runSimulation({ seed: 20270306, historyCount: 300 });

  assert.ok(counts.kills > 100, `only ${counts.kills} kills`);
  assert.ok(counts.refusals > 20, `only ${counts.refusals} refusals`);
});
