import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const WAIT_TIMEOUT_MS = 15_000;

/** Starts an SMTP server on loopback that records every message and delivers none. */
export async function startMailCatcher({ port = 0, onMessage } = {}) {
  const messages = [];
  const returnedMessages = new WeakSet();
  const events = new EventEmitter().setMaxListeners(0);

  async function recordMessage(stream, envelope) {
    const { subject, text, html } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      const message = { to: address, subject, text, html };
      messages.push(message);
      onMessage?.(message);
    }
    events.emit("message");
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      recordMessage(stream, session.envelope).then(() => done(), done);
    },
  });
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  smtpServer.on("error", (error) => {
    // A sender that is killed mid-message resets its connection.
    if (error.code !== "ECONNRESET") throw error;
  });

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,

    /** Resolves with the oldest message to `to` that no earlier call returned. */
    async waitForMessage(to) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      for (;;) {
        const message = messages.find(
          (candidate) =>
            candidate.to === to && !returnedMessages.has(candidate),
        );
        if (message) {
          returnedMessages.add(message);
          return message;
        }
        await once(events, "message", { signal }).catch(() => {
          throw new Error(`No message to ${to} in ${WAIT_TIMEOUT_MS} ms`);
        });
      }
    },

    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
