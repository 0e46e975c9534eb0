import { randomInt } from "node:crypto";
import helmet from "@fastify/helmet";
import { z } from "zod";
import { idSchema, timestampSchema } from "../validation.js";
import {
  getIdParameter,
  HTML_TYPE,
  negotiateLocale,
  reportError,
} from "../web/requests.js";
import { createSingleFlight } from "../web/memoization.js";
import { serializeStructuredData } from "./structuredData.js";

const RETRY_MIN_SECONDS = 5;
const RETRY_MAX_SECONDS = 20;

// A mangled link still opens the live blog.
const querySchema = z.object({
  theme: z.enum(["light", "dark", "auto"]).catch("auto"),
  before: timestampSchema.optional().catch(undefined),
  entry: idSchema.optional().catch(undefined),
});

function readPageOptions(request) {
  const { theme, before, entry } = querySchema.parse(request.query);
  const locale = negotiateLocale(request, request.query.lang);
  return { locale, theme, before, entryId: entry };
}

export default async function pageRoutes(app, { pages, renderer, settings }) {
  const runOnce = createSingleFlight();

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    xFrameOptions: false,
  });

  async function renderPage({ locale, theme, ...selection }) {
    const page = await pages.loadPage(selection);
    return renderer.renderView("embed/views/page", {
      ...page,
      locale,
      theme,
      getPageUrl: (query) =>
        `?${new URLSearchParams({ lang: locale, theme, ...query })}`,
      structuredData: serializeStructuredData({
        page,
        publicUrl: settings.publicUrl,
      }),
    });
  }

  app.get("/:tickerId", async (request, reply) => {
    const options = {
      tickerId: getIdParameter(request, "tickerId"),
      ...readPageOptions(request),
    };
    const html = await runOnce(JSON.stringify(options), () =>
      renderPage(options),
    );
    return reply
      .type(HTML_TYPE)
      .header("cache-control", "no-cache")
      .header("vary", "accept-language")
      .send(html);
  });

  app.setErrorHandler((error, request, reply) => {
    const statusCode = reportError(request, error);
    const reason = statusCode >= 500 ? "unavailable" : "notFound";
    // Nobody reloads a frame by hand.
    if (reason === "unavailable")
      reply.header("refresh", randomInt(RETRY_MIN_SECONDS, RETRY_MAX_SECONDS));
    reply
      .code(statusCode)
      .type(HTML_TYPE)
      .header("cache-control", "no-store")
      .send(
        renderer.renderView("embed/views/error", {
          ...readPageOptions(request),
          reason,
        }),
      );
  });
}
