// Usage: npm run simulate -- [--seed 1] [--histories 10000]
import { parseArgs } from "node:util";
import { runSimulation } from "./runSimulation.js";

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    histories: { type: "string", default: "10000" },
  },
});
const seed = Number(values.seed);
const historyCount = Number(values.histories);
if (!Number.isInteger(seed) || !(historyCount > 0)) {
  throw new Error("--seed must be an integer and --histories must be positive");
}

const counts = await runSimulation({ seed, historyCount });
console.log(`No violation in ${historyCount} histories from seed ${seed}.`);
console.table(counts);
