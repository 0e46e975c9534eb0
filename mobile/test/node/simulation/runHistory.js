import * as editorSteps from "./editorSteps.js";
import * as faultSteps from "./faultSteps.js";
import { PHONE_COUNT, TICKER_COUNT } from "./historyArbitrary.js";
import { createSimulatedEditor } from "./simulatedEditor.js";

const STEP_FUNCTIONS = { ...editorSteps, ...faultSteps };
const LAUNCH_MS = 50;
// Longer than the longest fault plus the longest backoff delay.
const RECOVERY_MS = 180_000;
// Discarding a failed item can expose another behind it.
const MAX_DRAIN_ROUNDS = 20;
// Longer than the lifetime of an upload that was never attached.
const SWEEP_DELAY_MS = 25 * 3_600_000;

function createMany(count, create) {
  return Promise.all(Array.from({ length: count }, create));
}

async function launchApps(backend, editors) {
  editors.forEach((editor) => editor.launchApp());
  await backend.advanceTime(LAUNCH_MS);
}

function relaunchIfKilled(editor) {
  if (editor.phone.process.isAlive()) return;
  editor.killCount += 1;
  editor.launchApp();
}

/** Does what an editor does once the faults are over: sends or discards whatever is left. */
async function drainQueues({ backend, editors, tickers }) {
  for (const { phone } of editors) {
    phone.process.killAfterSteps(Infinity);
    phone.network.clearFaults();
  }
  await backend.advanceTime(RECOVERY_MS);
  await launchApps(backend, editors);
  for (const { composers } of editors) {
    tickers.forEach((ticker, index) =>
      composers[index].submitEntry({ ticker, state: "published" }),
    );
  }

  for (let round = 0; round < MAX_DRAIN_ROUNDS; round += 1) {
    await backend.advanceTime(RECOVERY_MS);
    editors.forEach(editorSteps.resendFailedItems);
    await backend.advanceTime(RECOVERY_MS);
    if (editors.every(({ phone }) => phone.getItems().length === 0)) return;

    for (const { phone, discardItem } of editors) {
      const items = phone.getItems();
      items.filter(({ status }) => status === "failed").forEach(discardItem);
    }
  }
}

async function sweepFiles({ backend, editors }) {
  await launchApps(backend, editors);
  await backend.advanceTime(SWEEP_DELAY_MS);
  await backend.runScheduler();
  await backend.runSweep();
}

/** Runs one generated history on `backend` to its end, and resolves to its editors. */
export async function runHistory({ backend, jpegs, history }) {
  backend.reset();
  const { id: workspaceId } = await backend.createWorkspace();
  const tickers = await createMany(TICKER_COUNT, () =>
    backend.createTicker({ workspaceId }),
  );
  const editors = await createMany(PHONE_COUNT, () =>
    createSimulatedEditor({ backend, tickers, platform: history.platform }),
  );
  await launchApps(backend, editors);

  for (const [stepIndex, step] of history.steps.entries()) {
    const editor = editors[step.phoneIndex];
    const context = {
      backend,
      jpegs,
      editor,
      phone: editor.phone,
      ticker: tickers[step.tickerIndex],
      composer: editor.composers[step.tickerIndex],
      body: `Step ${stepIndex}`,
    };
    if (editor.isReady) await STEP_FUNCTIONS[step.type](context, step);
    await backend.advanceTime(step.pauseMs);
    await backend.runScheduler();
    editors.forEach(relaunchIfKilled);
  }

  await drainQueues({ backend, editors, tickers });
  await sweepFiles({ backend, editors });
  return editors;
}
