import { DEFAULT_LOCALE, SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { normalizeEmail, normalizeMfaCode } from "@scenewire/contract/text";
import { z } from "zod";
import { createNameSchema } from "../validation.js";

export const DISPLAY_NAME_MAX_LENGTH = 100;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 256;

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, "expected an email address");

const displayName = createNameSchema(DISPLAY_NAME_MAX_LENGTH);
const locale = z.enum(SUPPORTED_LOCALES);

export const localeChangeSchema = z.object({ locale });

export const newPasswordSchema = z.object({
  password: z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH),
});

export const newUserSchema = newPasswordSchema.extend({
  email: emailSchema,
  displayName,
  locale: locale.default(DEFAULT_LOCALE),
  mfaEnabled: z.boolean().default(false),
});

export const userChangesSchema = z
  .object({ locale, mfaEnabled: z.boolean() })
  .partial();

export const credentialsSchema = z.object({
  email: z.string().overwrite(normalizeEmail),
  password: z.string(),
});

export const challengeResponseSchema = z.object({
  challengeId: z.string(),
  code: z.string().overwrite(normalizeMfaCode),
});
