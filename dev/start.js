// `npm run dev`, and with --phone `npm run dev:phone`.
import { homedir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import {
  createBrowserTarget,
  createPhoneTarget,
  EXPO_PORT,
} from "./launcher/expoTargets.js";
import {
  assertPortIsFree,
  parsePort,
  prepareDatabase,
  SetupError,
} from "./launcher/preflight.js";
import { createProcessGroup } from "./launcher/processGroup.js";
import { formatMail, formatSummary } from "./launcher/summary.js";
import { startMailCatcher } from "./mailCatcher.js";
import {
  renderSnippet,
  startPublisherSite,
} from "./publisher/publisherSite.js";
import { loadSampleNewsroom } from "./sampleData/loadSampleNewsroom.js";
import { HILL_CLASSIC_STAGE_3 } from "./sampleData/tickers/hillClassic.js";

const SERVER_ENTRY = path.join(import.meta.dirname, "../server/src/main.js");
// The database outlives a clone, so the photos that it refers to must too.
const MEDIA_DIRECTORY = path.join(homedir(), ".local/share/scenewire-dev");

async function checkSetup() {
  const { values } = parseArgs({
    options: { phone: { type: "boolean" }, host: { type: "string" } },
  });
  const target = values.phone
    ? createPhoneTarget(values.host)
    : createBrowserTarget();
  const port = parsePort(process.env.PORT || "3000");
  await assertPortIsFree({
    host: target.listenHost,
    port,
    solution: "Stop the program that uses it, or set PORT to another port.",
  });
  const databaseUrl = await prepareDatabase();
  await assertPortIsFree({
    host: target.publicHost,
    port: EXPO_PORT,
    solution:
      "The app is served there. Stop the program that uses it, often another Expo or Metro.",
  });
  return { target, port, databaseUrl };
}

async function runDevelopment({ target, port, databaseUrl }) {
  // Created first, so that Ctrl-C cannot interrupt the sample data halfway.
  const processes = createProcessGroup();
  const mediaDirectory = process.env.MEDIA_DIR || MEDIA_DIRECTORY;
  const { users, tickers } = await loadSampleNewsroom({
    databaseUrl,
    mediaDirectory,
  });

  const serverUrl = `http://${target.publicHost}:${port}`;
  const ticker =
    tickers.find(({ title }) => title === HILL_CLASSIC_STAGE_3.title) ??
    tickers[0];
  const publisherSite = await startPublisherSite({
    host: target.listenHost,
    snippet: ticker ? renderSnippet({ ticker, publicUrl: serverUrl }) : "",
  });
  const mailCatcher = await startMailCatcher({
    onMessage: (message) => console.log(formatMail(message)),
  });

  processes.startProcess({
    name: "The server",
    command: process.execPath,
    args: [SERVER_ENTRY],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: "Scenewire <scenewire@example.org>",
      PUBLIC_URL: serverUrl,
      MEDIA_DIR: mediaDirectory,
      HOST: target.listenHost,
      PORT: port,
      LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
    },
  });
  processes.startProcess({
    name: "Expo",
    command: "expo",
    args: ["start", ...target.flags, "--port", EXPO_PORT],
    cwd: target.directory,
    stdio: target.stdio,
    env: {
      ...target.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: serverUrl,
    },
  });

  await processes.waitForUrl(`${serverUrl}/health`);
  await processes.waitForUrl(`http://${target.publicHost}:${EXPO_PORT}/status`);
  if (processes.isRunning()) {
    console.log(
      formatSummary({
        target,
        serverUrl,
        publisherUrl: publisherSite.url,
        users,
      }),
    );
  }

  await processes.waitForExit();
  await Promise.all([mailCatcher.close(), publisherSite.close()]);
}

try {
  await runDevelopment(await checkSetup());
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`\n${error.message}\n`);
  process.exitCode = 1;
}
