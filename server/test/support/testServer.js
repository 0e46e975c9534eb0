import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "../../../dev/database.js";
import { startMailCatcher } from "../../../dev/mailCatcher.js";
import { createMemoryApi } from "../../../dev/memoryApi/createMemoryApi.js";
import { createSeeder } from "../../../dev/memoryApi/createSeeder.js";
import { createSmtpMailer } from "../../src/mail/smtpMailer.js";
import { readSettings } from "../../src/settings.js";
import { startServer } from "../../src/startServer.js";

const HOST = "127.0.0.1";
const MAIL_FROM = "Scenewire <scenewire@example.test>";

// PUBLIC_URL holds the port, so the port must be known before the server starts.
export async function findFreePort() {
  const probe = net.createServer().listen(0, HOST);
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Creates an empty database, a media directory and a mailbox, and the variables that name them. */
export async function createTestEnvironment() {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailCatcher();
  const mediaDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), "scenewire-media-"),
  );
  const port = await findFreePort();

  return {
    databaseUrl: database.url,
    mediaDirectory,
    mailbox,
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "5",
      SMTP_URL: mailbox.url,
      MAIL_FROM,
      PUBLIC_URL: `http://${HOST}:${port}`,
      MEDIA_DIR: mediaDirectory,
      HOST,
      PORT: String(port),
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    },

    async countMediaFiles() {
      const entries = await fs.readdir(mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter((entry) => entry.isFile()).length;
    },

    async close() {
      await mailbox.close();
      await database.drop();
      await fs.rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

async function startPostgresServer({ clock, logger }) {
  const resources = await createTestEnvironment();
  const settings = readSettings(resources.environment);
  let server;

  const testServer = {
    ...resources,

    /** Starts the server again after `stop`, on the same port and data. */
    async start() {
      server = await startServer({ settings, clock, logger });
      const { url, services } = server;
      Object.assign(testServer, createSeeder({ services }), { url, services });
    },

    async stop() {
      await server?.close();
      server = undefined;
    },

    async close() {
      await testServer.stop();
      await resources.close();
    },
  };

  try {
    await testServer.start();
  } catch (error) {
    await resources.close();
    throw error;
  }
  return testServer;
}

async function startMemoryServer(options) {
  const mailbox = await startMailCatcher();
  const mailer = createSmtpMailer({
    smtpUrl: mailbox.url,
    mailFrom: MAIL_FROM,
  });
  const api = await createMemoryApi({ ...options, onMail: mailer.sendMail });
  const { uploadFiles, photoFiles } = api.tables;

  return {
    ...api,
    url: await api.app.listen({ host: HOST, port: 0 }),
    mailbox,
    countMediaFiles: async () => uploadFiles.size + photoFiles.size,
    async close() {
      await api.app.close();
      await mailbox.close();
    },
  };
}

/**
 * Starts a server in this process, with createSeeder's functions. `backend` is "postgres" for the
 * production server with its jobs, or "memory" for the in-memory API.
 */
export function startTestServer({ backend = "postgres", ...options } = {}) {
  return backend === "postgres"
    ? startPostgresServer(options)
    : startMemoryServer(options);
}
