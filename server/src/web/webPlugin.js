import accepts from "@fastify/accepts";
import dashboardPlugin from "../dashboard/dashboardPlugin.js";
import embedPlugin from "../embed/embedPlugin.js";
import assetRoutes from "./assetRoutes.js";
import { createRenderer } from "./renderer.js";

/** Everything that a browser opens: the readers' embed, the dashboard and their assets. */
export default async function webPlugin(app, options) {
  const renderer = createRenderer(options);
  await app.register(accepts);

  app.register(assetRoutes, { prefix: "/assets" });
  app.register(embedPlugin, { ...options, renderer, prefix: "/embed" });
  app.register(dashboardPlugin, { ...options, renderer, prefix: "/dashboard" });
  app.get("/", (_request, reply) => reply.redirect("/dashboard"));
}
