import path from "node:path";
import { z } from "zod";

class SettingsError extends Error {}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "expected an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().includes("@", "expected an email address"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "expected an http:// or https:// URL",
      abort: true,
    })
    .refine((url) => new URL(url).pathname === "/", "must not have a path"),
  MEDIA_DIR: z.string(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

function parseEnvironment(schema, environment) {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { success, data, error } = schema.safeParse(values);
  if (success) return data;

  // Values stay out of the message: the URLs hold passwords.
  const problems = error.issues.map(({ path: [name], message }) =>
    values[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid: ${message}`,
  );
  throw new SettingsError(problems.join("\n"));
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Returns the server's settings, or throws a SettingsError that names every bad variable. */
export function readSettings(environment) {
  const values = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    mediaDirectory: path.resolve(values.MEDIA_DIR),
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
  };
}
