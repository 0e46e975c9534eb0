import { launchHttpPhone } from "../../../mobile/test/node/support/httpPhone.js";
import { createHttpThread } from "../../../mobile/test/node/support/httpThread.js";

// The editor taps Try now, so that a test does not wait through real backoff delays.
const RETRY_INTERVAL_MS = 250;

/** Starts an editor whose phone runs the production outbox and has the thread of `ticker` open. */
export async function startFieldEditor({ cluster, account, ticker }) {
  const { getUrl, mailbox } = cluster;
  const { user } = account;
  let { token } = account;
  const phone = await launchHttpPhone({ getUrl, user, token });
  const retryTimer = setInterval(phone.outbox.retryNow, RETRY_INTERVAL_MS);
  const thread = createHttpThread({
    getUrl,
    getToken: () => token,
    storage: phone.storage,
    ticker,
  });
  thread.startSync();

  return {
    phone,
    ticker,
    thread,
    // `{ id, ticker, body, photoSha256 }` of each entry that should be public, in order.
    expectedEntries: [],

    async signIn() {
      const { challengeId } = await thread.sendRequest({
        method: "POST",
        url: "/auth/login",
        data: { email: user.email, password: user.password },
      });
      const { text } = await mailbox.waitForMessage(user.email);
      ({ token } = await thread.sendRequest({
        method: "POST",
        url: "/auth/mfa",
        data: { challengeId, code: text.match(/\d{6}/)[0] },
      }));
      phone.setSession({ userId: user.id, token });
      thread.startSync();
    },

    stop() {
      clearInterval(retryTimer);
      thread.stopSync();
      phone.outbox.stop();
    },
  };
}
