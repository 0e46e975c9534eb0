import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";

const FONT_DIRECTORY = path.dirname(
  fileURLToPath(import.meta.resolve("@fontsource-variable/noto-sans")),
);

export default async function assetRoutes(app) {
  // Publishers' pages load embed/loader.js from their own origins.
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, "public"),
    maxAge: "5m",
    decorateReply: false,
  });
  app.register(fastifyStatic, {
    root: FONT_DIRECTORY,
    prefix: "/font",
    maxAge: "30d",
    decorateReply: false,
  });
}
