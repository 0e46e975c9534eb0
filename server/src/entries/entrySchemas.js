import {
  BODY_MAX_LENGTH,
  HEADLINE_MAX_LENGTH,
  IMAGE_ALT_MAX_LENGTH,
} from "@scenewire/contract/limits";
import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "../validation.js";

export const imageAltSchema = createTextSchema(IMAGE_ALT_MAX_LENGTH);

export const entryParamsSchema = z.object({ entryId: idSchema });

export const entryInputSchema = z.object({
  tickerId: idSchema,
  headline: createTextSchema(HEADLINE_MAX_LENGTH).optional(),
  body: createTextSchema(BODY_MAX_LENGTH).optional(),
  imagePath: z.string().nullish(),
  imageAlt: imageAltSchema.nullish(),
  state: z.enum(["draft", "scheduled", "published"]).optional(),
  scheduledFor: timestampSchema.nullish(),
  clientCreatedAt: timestampSchema.optional(),
  clientSeq: z.int().nonnegative().optional(),
});

export const writeHeadersSchema = z.object({
  "idempotency-key": z.string().min(1).max(200).optional(),
});

export const pageParamsSchema = z.object({ tickerId: idSchema });

export const pageQuerySchema = z
  .object({ since: timestampSchema, before: timestampSchema })
  .partial()
  .refine(
    ({ since, before }) => !(since && before),
    "since and before are mutually exclusive",
  );
