import { countCharacters, normalizeText } from "@scenewire/contract/text";
import { z } from "zod";
import { ApiError } from "./errors.js";

export const idSchema = z.guid().toLowerCase();

// Four-digit years only, so that timestamps sort as strings and PostgreSQL accepts them.
export const timestampSchema = z.iso
  .datetime({ offset: true, error: "expected ISO 8601 with a time zone" })
  .transform((value) => new Date(value).toISOString())
  .refine((value) => /^[1-9]\d{3}-/.test(value), "year is out of range");

/** Normalized text of at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `expected at most ${maxLength} characters`,
    );
}

/** A non-empty name or title on one line. */
export function createNameSchema(maxLength) {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replace(/\s*\n\s*/g, " "))
    .min(1, "must not be empty");
}

/** Returns `{ value }`, or `{ error }` with validation_failed, as Fastify expects of a validator. */
export function validateInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return { value: data };

  const fields = error.issues.map(({ path }) => path.join(".") || "input");
  const message = error.issues
    .map((issue, index) => `${fields[index]}: ${issue.message}`)
    .join("; ");
  return { error: new ApiError("validation_failed", message, { fields }) };
}

/** Returns `input` as parsed by `schema`, or throws validation_failed. */
export function parseInput(schema, input) {
  const { value, error } = validateInput(schema, input);
  if (error) throw error;
  return value;
}
