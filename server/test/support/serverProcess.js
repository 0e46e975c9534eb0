import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const MAIN_PATH = fileURLToPath(new URL("../../src/main.js", import.meta.url));

/**
 * Runs the production entry with the variables in `environment`, on a free port unless `port` is
 * given. Resolves once it listens; rejects with its `exitCode` and output if it exits first.
 */
export async function startServerProcess({
  environment,
  port = 0,
  nodeArguments = [],
}) {
  const child = spawn(process.execPath, [...nodeArguments, MAIN_PATH], {
    env: { ...process.env, ...environment, PORT: port, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exit = once(child, "close").then(([exitCode]) => exitCode);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }

  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function findUrl() {
      const match = output.match(/listening at (http:[^"]+)"/);
      if (!match) return;
      child.stdout.off("data", findUrl);
      resolve(match[1]);
    });
    exit.then((exitCode) =>
      reject(Object.assign(new Error(output), { exitCode })),
    );
  });

  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid,
    getOutput: () => output,

    /** Resolves to the exit code, which is null after SIGKILL. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exit;
    },
  };
}
