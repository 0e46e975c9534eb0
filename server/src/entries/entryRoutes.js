import {
  entryParamsSchema,
  pageParamsSchema,
  pageQuerySchema,
  writeHeadersSchema,
} from "./entrySchemas.js";

export default async function entryRoutes(app, { services: { entries } }) {
  function addWriteRoute(method, url, write) {
    app.route({
      method,
      url,
      schema: { params: entryParamsSchema, headers: writeHeadersSchema },
      handler: async ({ actor, params, headers, body }) => ({
        entry: await write({
          actor,
          entryId: params.entryId,
          idempotencyKey: headers["idempotency-key"],
          input: body,
        }),
      }),
    });
  }

  app.addHook("onRequest", app.requireActor);

  app.get(
    "/tickers/:tickerId/entries",
    { schema: { params: pageParamsSchema, querystring: pageQuerySchema } },
    ({ actor, params, query }) =>
      entries.listEntries({ actor, ...params, ...query }),
  );

  addWriteRoute("PUT", "/entries/:entryId", entries.putEntry);
  addWriteRoute("POST", "/entries/:entryId/publish", entries.publishEntry);
  addWriteRoute("DELETE", "/entries/:entryId/image", entries.removeImage);
  addWriteRoute("DELETE", "/entries/:entryId", entries.deleteEntry);
}
