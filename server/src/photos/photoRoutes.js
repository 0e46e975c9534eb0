import { PHOTO_MAX_BYTES } from "@scenewire/contract/limits";
import { z } from "zod";
import { entryParamsSchema, imageAltSchema } from "../entries/entrySchemas.js";
import { getBearerToken } from "../http/authentication.js";
import { idSchema } from "../validation.js";

function decodePercentEncoding(value, context) {
  try {
    return decodeURIComponent(value);
  } catch {
    context.addIssue("expected percent-encoded UTF-8");
    return z.NEVER;
  }
}

const byteCountSchema = z
  .string()
  .regex(/^\d+$/, "expected a byte count")
  .transform(Number);

const uploadSchema = {
  params: entryParamsSchema,
  querystring: z.object({
    tickerId: idSchema,
    sha256: z.hash("sha256").toLowerCase(),
  }),
  headers: z.object({
    "upload-length": byteCountSchema.refine(
      (length) => length > 0,
      "must be positive",
    ),
    "upload-offset": byteCountSchema,
    "x-image-alt": z
      .string()
      .transform(decodePercentEncoding)
      .pipe(imageAltSchema)
      .optional(),
  }),
};

export default async function photoRoutes(app, { services }) {
  app.removeAllContentTypeParsers();
  // The format is judged from the bytes, so Content-Type makes no difference.
  app.addContentTypeParser(
    "*",
    { parseAs: "buffer" },
    async (_request, body) => body,
  );

  app.put(
    "/entries/:entryId/image",
    {
      onRequest: app.requireActor,
      bodyLimit: PHOTO_MAX_BYTES,
      schema: uploadSchema,
    },
    ({ actor, params, query, headers, body }) =>
      services.uploads.receiveChunk({
        actor,
        ...params,
        ...query,
        length: headers["upload-length"],
        offset: headers["upload-offset"],
        alt: headers["x-image-alt"],
        bytes: body ?? Buffer.alloc(0),
      }),
  );

  app.get("/media/:photoId.jpg", async (request, reply) => {
    const photoId = idSchema.safeParse(request.params.photoId).data;
    if (!photoId) return reply.callNotFound();

    const { bytes, isPublic } = await services.photos.readPhoto({
      photoId,
      token: getBearerToken(request),
    });
    if (isPublic)
      reply.header("cache-control", "public, max-age=60, must-revalidate");
    return reply.type("image/jpeg").send(bytes);
  });
}
