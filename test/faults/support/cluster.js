import { startServerProcess } from "../../../server/test/support/serverProcess.js";
import { createTestClock } from "../../../server/test/support/testClock.js";
import { startTestServer } from "../../../server/test/support/testServer.js";
import { startTcpRelay } from "./tcpRelay.js";

const PROCESS_COUNT = 2;
const EDITOR_COUNT = 20;
// Each ticker's entries then fit on the first page of the thread and of the embed.
const TICKER_COUNT = 4;
// Longer than the lifetime of an upload that was never attached.
const SWEEP_DELAY_MS = 25 * 3_600_000;

async function seedWorkspace(server) {
  const { id: workspaceId } = await server.createWorkspace();
  const tickers = [];
  while (tickers.length < TICKER_COUNT) {
    tickers.push(await server.createTicker({ workspaceId }));
  }
  const accounts = [];
  while (accounts.length < EDITOR_COUNT) {
    const user = await server.createUser({ mfaEnabled: true });
    await server.addMember({ workspaceId, userId: user.id });
    accounts.push({ user, token: await server.createSession(user.id) });
  }
  return { tickers, accounts };
}

/**
 * Starts two production server processes on one temporary database and one media
 * directory. Everything it starts is registered with `addCleanup`.
 */
export async function startCluster({ addCleanup }) {
  // This in-process server only seeds and sweeps, and is stopped in between.
  const clock = createTestClock({ now: Date.now() });
  const server = await startTestServer({ backend: "postgres", clock });
  addCleanup(server.close);
  const { tickers, accounts } = await seedWorkspace(server);
  await server.stop();

  const { databaseUrl, mediaDirectory, mailbox } = server;
  const mailRelay = await startTcpRelay({
    targetPort: Number(new URL(mailbox.url).port),
  });
  addCleanup(mailRelay.close);
  const environment = {
    ...server.environment,
    SMTP_URL: `smtp://127.0.0.1:${mailRelay.port}`,
  };

  const processes = [];
  async function startProcess(index) {
    const serverProcess = await startServerProcess({ environment });
    addCleanup(() => serverProcess.stop("SIGKILL"));
    processes[index] = serverProcess;
  }
  while (processes.length < PROCESS_COUNT) await startProcess(processes.length);

  const cluster = {
    tickers,
    accounts,
    databaseUrl,
    mediaDirectory,
    mailbox,
    mailRelay,
    poolSize: Number(environment.DATABASE_POOL_SIZE),
    lastProcessIndex: 0,
    startProcess,
    killProcess: (index) => processes[index].stop("SIGKILL"),

    /** Alternates between the processes, like a load balancer without health checks. */
    getUrl() {
      cluster.lastProcessIndex = (cluster.lastProcessIndex + 1) % PROCESS_COUNT;
      return processes[cluster.lastProcessIndex].url;
    },

    async sweepMedia() {
      clock.shiftTime(SWEEP_DELAY_MS);
      await server.start();
      await server.services.photos.sweepPhotos();
      await server.stop();
    },
  };
  return cluster;
}
