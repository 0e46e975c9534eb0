import { text } from "node:stream/consumers";
import { InvalidArgumentError, Option } from "commander";
import { read } from "read";
import { idSchema, timestampSchema } from "../validation.js";

function parseArgument(schema, value, errorMessage) {
  const { success, data } = schema.safeParse(value);
  if (!success) throw new InvalidArgumentError(errorMessage);
  return data;
}

export function parseId(value) {
  return parseArgument(
    idSchema,
    value.trim(),
    "Expected a UUID, as the list commands print it.",
  );
}

/** Accepts ISO 8601 with a time zone, also with a space for the T and without seconds. */
export function parseTime(value) {
  const timestamp = value
    .trim()
    .replace(" ", "T")
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00");
  return parseArgument(
    timestampSchema,
    timestamp,
    "Expected a date, time and time zone, such as 2027-05-22T18:00+02:00.",
  );
}

export function createWorkspaceOption() {
  return new Option("--workspace <id>", "the workspace's id")
    .argParser(parseId)
    .makeOptionMandatory();
}

export function createEmailOption() {
  return new Option(
    "--email <email>",
    "the account's email address",
  ).makeOptionMandatory();
}

/** Prompts on a terminal, and otherwise reads the first line of standard input. */
export async function readPassword() {
  if (!process.stdin.isTTY)
    return (await text(process.stdin)).split(/\r?\n/)[0];
  return read({ prompt: "Password:", silent: true, output: process.stderr });
}
