import cors from "@fastify/cors";
import accountRoutes from "../accounts/accountRoutes.js";
import entryRoutes from "../entries/entryRoutes.js";
import { ApiError } from "../errors.js";
import socketRoutes from "../live/socketRoutes.js";
import photoRoutes from "../photos/photoRoutes.js";
import tickerRoutes from "../tickers/tickerRoutes.js";
import { validateInput } from "../validation.js";
import authentication from "./authentication.js";
import { handleError } from "./errorHandler.js";

// The API serves no documents, so it needs only these of the usual security headers.
const DEFAULT_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'",
  "cross-origin-resource-policy": "cross-origin",
  "x-content-type-options": "nosniff",
};

// Many HTTP clients send a JSON Content-Type with a bodiless POST or DELETE.
function allowEmptyJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, body, done) =>
      body === "" ? done(null) : parseJson(request, body, done),
  );
}

/** The routes that the app calls. */
export default async function apiPlugin(app, { services, clock }) {
  // The API takes bearer tokens and no cookies, so other origins gain no ambient authority.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: 7200,
    strictPreflight: false,
  });
  await app.register(authentication, { services });

  allowEmptyJsonBodies(app);
  app.setValidatorCompiler(
    ({ schema }) =>
      (input) =>
        validateInput(schema, input),
  );
  app.setErrorHandler(handleError);
  app.addHook("onRequest", async (_request, reply) => {
    reply.headers(DEFAULT_HEADERS);
  });
  app.setNotFoundHandler(async () => {
    throw new ApiError("not_found", "The route does not exist");
  });

  app.get("/health", async () => {
    await services.checkHealth();
    return { status: "ok" };
  });
  app.register(accountRoutes, { services });
  app.register(tickerRoutes, { services });
  app.register(entryRoutes, { services });
  app.register(photoRoutes, { services });
  app.register(socketRoutes, { services, clock });
}
