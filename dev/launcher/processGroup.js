import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;
// Ctrl-C reaches the children too, and a second signal would abort their clean shutdown.
const INTERRUPT_GRACE_MS = 3000;

/** Runs child processes that stop together: when one exits, or on SIGINT, SIGTERM or SIGHUP. */
export function createProcessGroup() {
  const controller = new AbortController();
  const { signal } = controller;
  const exits = [];

  for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signalName, () => controller.abort(signalName));
  }

  function startProcess({ name, command, args, env, ...options }) {
    if (signal.aborted) return;
    const child = spawn(command, args, {
      stdio: "inherit",
      env: { ...process.env, ...env },
      ...options,
    });
    signal.addEventListener("abort", () => {
      const delayMs = signal.reason === "SIGINT" ? INTERRUPT_GRACE_MS : 0;
      setTimeout(() => child.kill(), delayMs).unref();
    });
    child.on("error", (error) => console.error(error.message));
    child.on("close", (exitCode) => {
      if (!signal.aborted && exitCode !== 0) {
        console.error(`\n${name} stopped unexpectedly. See its output above.`);
        process.exitCode = 1;
      }
      controller.abort();
    });
    exits.push(new Promise((resolve) => child.on("close", resolve)));
  }

  /** Resolves once `url` answers, or the group stops. */
  async function waitForUrl(url) {
    while (!signal.aborted) {
      const response = await fetch(url, { signal }).catch(() => undefined);
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    startProcess,
    waitForUrl,
    isRunning: () => !signal.aborted,
    waitForExit: () => Promise.all(exits),
  };
}
