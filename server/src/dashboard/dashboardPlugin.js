import formbody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import { ApiError } from "../errors.js";
import { HOUR_MS, startLoop } from "../time.js";
import { requireMember } from "./access.js";
import { createInvitationService } from "./invitations/invitationService.js";
import { createPasswordResetService } from "./passwordResets/passwordResetService.js";
import replyPlugin from "./replyPlugin.js";
import accountRoutes from "./routes/accountRoutes.js";
import entryRoutes from "./routes/entryRoutes.js";
import invitationRoutes from "./routes/invitationRoutes.js";
import liveRoutes from "./routes/liveRoutes.js";
import memberRoutes from "./routes/memberRoutes.js";
import passwordResetRoutes from "./routes/passwordResetRoutes.js";
import signInRoutes from "./routes/signInRoutes.js";
import tickerRoutes from "./routes/tickerRoutes.js";
import sessionPlugin from "./sessionPlugin.js";

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  frameSrc: ["'self'"],
  imgSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
};

export default async function dashboardPlugin(app, options) {
  const { database, stores, renderer, i18n, clock, settings } = options;
  const invitations = createInvitationService(options);
  const passwordResets = createPasswordResetService(options);
  const services = { ...options.services, invitations, passwordResets };

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  app.removeAllContentTypeParsers();
  await app.register(formbody);
  await app.register(sessionPlugin, { services, settings });
  await app.register(replyPlugin, { renderer, i18n });
  app.setNotFoundHandler(async () => {
    throw new ApiError("not_found", "The page does not exist");
  });

  app.register(signInRoutes, { services });
  app.register(passwordResetRoutes, { services });
  app.register(invitationRoutes, { services });
  app.register(async (memberArea) => {
    memberArea.addHook("onRequest", (request) =>
      requireMember(request, services),
    );
    memberArea.register(accountRoutes, { services });
    memberArea.register(memberRoutes, { services });
    memberArea.register(tickerRoutes, { services, settings });
    memberArea.register(entryRoutes, { services, stores, database });
    memberArea.register(liveRoutes, { services, settings, clock });
  });

  const stopSweep = startLoop({
    clock,
    intervalMs: HOUR_MS,
    task: () =>
      Promise.all([invitations.sweepExpired(), passwordResets.sweepExpired()]),
    onError: (error) =>
      app.log.error({ err: error }, "Sweep of expired links failed"),
  });
  app.addHook("onClose", async () => stopSweep());
}
