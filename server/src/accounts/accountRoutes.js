import { localeChangeSchema } from "./accountSchemas.js";

export default async function accountRoutes(app, { services }) {
  const onRequest = app.requireSession;

  app.post("/auth/login", (request) =>
    services.signIn.submitPassword(request.body),
  );

  app.post("/auth/mfa", (request) => services.signIn.submitCode(request.body));

  app.post("/auth/logout", { onRequest }, async ({ session }) => {
    await services.sessions.endSession(session.id);
    return {};
  });

  app.get("/me", { onRequest }, async ({ session }) => ({
    user: session.user,
    memberships: session.memberships,
  }));

  app.patch(
    "/me",
    { onRequest, schema: { body: localeChangeSchema } },
    async ({ session, body }) => ({
      user: await services.users.updateUser({
        userId: session.user.id,
        locale: body.locale,
      }),
      memberships: session.memberships,
    }),
  );
}
