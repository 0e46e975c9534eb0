import { randomUUID } from "node:crypto";
import { loadSampleNewsroom } from "../../../../../dev/sampleData/loadSampleNewsroom.js";
import { SAMPLE_USERS } from "../../../../../dev/sampleData/newsroom.js";
import { HILL_CLASSIC_STAGE_3 } from "../../../../../dev/sampleData/tickers/hillClassic.js";
import { createApiClient } from "../../../../../server/test/support/apiClient.js";
import { startTestServer } from "../../../../../server/test/support/testServer.js";
import { launchPhone } from "../phone.js";
import {
  visitAccountStates,
  visitSignIn,
  visitTickerList,
} from "./accountSteps.js";
import { visitComposer, visitQueueStates, visitThread } from "./threadSteps.js";

export const TOUR_TIMEOUT_MS = 360_000;

const STEPS = [
  visitSignIn,
  visitTickerList,
  visitThread,
  visitComposer,
  visitQueueStates,
  visitAccountStates,
];

async function prepareAccounts({ server, users, language }) {
  const accounts = {};
  for (const [key, { email }] of Object.entries(SAMPLE_USERS)) {
    const user = users.find((candidate) => candidate.email === email);
    const password = randomUUID();
    await server.services.users.setPassword({ user, password });
    const token = await server.createSession(user.id);
    await createApiClient({ url: server.url, token }).sendRequest(
      "PATCH",
      "/me",
      { json: { locale: language } },
    );
    accounts[key] = { ...user, locale: language, password, token };
  }
  return accounts;
}

/**
 * Drives the app through every screen, sheet and state, on a server of its own with the sample
 * newsroom. Calls `onLaunch(phone)` before the app starts, and `onVisit(name, phone)` in each state.
 */
export async function runTour({
  browser,
  language,
  onLaunch,
  onVisit,
  ...contextOptions
}) {
  const server = await startTestServer({ backend: "postgres" });
  const phone = await launchPhone({
    browser,
    serverUrl: server.url,
    language,
    reducedMotion: "reduce",
    ...contextOptions,
  });
  try {
    const { users, tickers } = await loadSampleNewsroom(server);
    const accounts = await prepareAccounts({ server, users, language });
    const ticker = tickers.find(
      ({ title }) => title === HILL_CLASSIC_STAGE_3.title,
    );

    async function visit(name, expectedLocator) {
      await expectedLocator.first().waitFor();
      await onVisit(name, phone);
    }

    await onLaunch?.(phone);
    await phone.start();
    for (const runStep of STEPS) {
      await runStep({
        server,
        phone,
        strings: phone.strings,
        accounts,
        ticker,
        tickers,
        visit,
      });
    }
  } finally {
    await phone.close();
    await server.close();
  }
}
