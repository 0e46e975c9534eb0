import { z } from "zod";
import { emailSchema } from "../../accounts/accountSchemas.js";
import { parseInput } from "../../validation.js";

const resetRequestSchema = z.object({ email: emailSchema });

export default async function passwordResetRoutes(
  app,
  { services: { passwordResets } },
) {
  const pendingRequests = new Set();
  app.addHook("onClose", async () => Promise.all(pendingRequests));

  app.get("/reset", (_request, reply) => reply.sendPage("resetRequest"));

  app.post("/reset", async ({ body, log }, reply) => {
    const { email } = parseInput(resetRequestSchema, body);
    // Not awaited: the reply's timing and a mail failure would both reveal that the account exists.
    const pendingRequest = passwordResets
      .requestReset(email)
      .catch((error) =>
        log.error({ err: error }, "Password reset request failed"),
      )
      .finally(() => pendingRequests.delete(pendingRequest));
    pendingRequests.add(pendingRequest);
    return reply.finishForm("/dashboard/reset/sent");
  });

  app.get("/reset/sent", (_request, reply) => reply.sendPage("resetSent"));

  app.get("/reset/:token", async ({ params }, reply) => {
    const user = await passwordResets.findResetUser(params.token);
    return user
      ? reply.sendPage("resetPassword", { email: user.email })
      : reply.code(410).sendPage("resetRequest", { isLinkExpired: true });
  });

  app.post("/reset/:token", async ({ params, body }, reply) => {
    await passwordResets.completeReset({
      token: params.token,
      password: body.password,
    });
    return reply.finishForm("/dashboard/sign-in?notice=passwordChanged");
  });
}
