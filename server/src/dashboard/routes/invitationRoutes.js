export default async function invitationRoutes(
  app,
  { services: { invitations, users, sessions } },
) {
  async function loadInvitation({ params }) {
    const invitation = await invitations.getInvitation(params.token);
    const hasAccount = Boolean(await users.findUserByEmail(invitation.email));
    return { invitation, hasAccount };
  }

  app.get("/invitations/:token", async (request, reply) =>
    reply.sendPage("invitation", {
      ...(await loadInvitation(request)),
      token: request.params.token,
    }),
  );

  app.post("/invitations/:token", async (request, reply) => {
    const { invitation, hasAccount } = await loadInvitation(request);
    if (hasAccount) {
      await invitations.acceptInvitation({
        invitation,
        user: request.session?.user,
      });
    } else {
      const user = await users.createUser({
        email: invitation.email,
        displayName: request.body.displayName,
        password: request.body.password,
        locale: request.getLocale(),
      });
      await invitations.acceptInvitation({ invitation, user });
      await reply.replaceSession(await sessions.createSession(user.id));
    }
    return reply.finishForm(`/dashboard/workspaces/${invitation.workspaceId}`);
  });
}
