import { z } from "zod";

// Only a dashboard path, so that a crafted link cannot redirect to another site.
const nextPathSchema = z
  .string()
  .regex(/^\/dashboard(\/[\w-]+)*$/)
  .catch("/dashboard");

export default async function signInRoutes(app, { services: { signIn } }) {
  app.get("/sign-in", (_request, reply) => reply.sendPage("signIn"));

  app.post("/sign-in", async ({ body, query }, reply) => {
    const next = nextPathSchema.parse(query.next);
    const { token, challengeId } = await signIn.submitPassword(body);
    if (challengeId) {
      reply.writeCookie("challenge", challengeId);
      return reply.finishForm(
        `/dashboard/sign-in/code?${new URLSearchParams({ next })}`,
      );
    }
    await reply.replaceSession(token);
    return reply.finishForm(next);
  });

  app.get("/sign-in/code", (_request, reply) => reply.sendPage("signInCode"));

  app.post("/sign-in/code", async (request, reply) => {
    const { token } = await signIn.submitCode({
      challengeId: request.readCookie("challenge") ?? "",
      code: request.body.code,
    });
    await reply.writeCookie("challenge", null).replaceSession(token);
    return reply.finishForm(nextPathSchema.parse(request.query.next));
  });

  app.post("/sign-out", async (_request, reply) => {
    await reply.replaceSession(null);
    return reply.finishForm("/dashboard/sign-in");
  });
}
