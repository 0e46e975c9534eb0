import { DashboardError } from "../formErrors.js";

const SAVED_PATH = "/dashboard/account?notice=saved";

export default async function accountRoutes(app, { services: { users } }) {
  app.get("/", ({ session }, reply) => {
    const [membership] = session.memberships;
    return membership
      ? reply.redirect(`/dashboard/workspaces/${membership.workspaceId}`)
      : reply.sendPage("noWorkspace");
  });

  app.get("/account", (_request, reply) => reply.sendPage("account"));

  app.post("/account/language", async ({ session, body }, reply) => {
    await users.updateUser({ userId: session.user.id, locale: body.locale });
    return reply.finishForm(SAVED_PATH);
  });

  app.post(
    "/account/two-factor",
    async ({ session: { user }, body }, reply) => {
      await users
        .verifyCredentials({ email: user.email, password: body.password })
        .catch((error) => {
          throw error.code === "wrong_credentials"
            ? new DashboardError("wrong_password", 403)
            : error;
        });
      await users.updateUser({
        userId: user.id,
        mfaEnabled: body.mfaEnabled === "true",
      });
      return reply.finishForm(SAVED_PATH);
    },
  );
}
