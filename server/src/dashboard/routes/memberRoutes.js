import { getIdParameter } from "../../web/requests.js";
import { hasRole } from "../../workspaces/access.js";

const getMembersPath = ({ workspaceId }) =>
  `/dashboard/workspaces/${workspaceId}/members`;

function readMemberTarget(request) {
  const { actor } = request;
  return {
    actor,
    workspaceId: actor.workspaceId,
    userId: getIdParameter(request, "userId"),
  };
}

export default async function memberRoutes(
  app,
  { services: { workspaces, invitations } },
) {
  app.get("/workspaces/:workspaceId/members", async ({ actor }, reply) =>
    reply.sendPage("members", {
      members: await workspaces.listMembers({
        actor,
        workspaceId: actor.workspaceId,
      }),
      invitations: hasRole(actor, "admin")
        ? await invitations.listInvitations({ actor })
        : [],
    }),
  );

  app.post(
    "/workspaces/:workspaceId/members/:userId/role",
    async (request, reply) => {
      await workspaces.changeRole({
        ...readMemberTarget(request),
        role: request.body.role,
      });
      return reply.finishForm(`${getMembersPath(request.actor)}?notice=saved`);
    },
  );

  app.post(
    "/workspaces/:workspaceId/members/:userId/remove",
    async (request, reply) => {
      const target = readMemberTarget(request);
      await workspaces.removeMember(target);
      return reply.finishForm(
        target.userId === request.actor.userId
          ? "/dashboard"
          : getMembersPath(target),
      );
    },
  );

  app.post("/workspaces/:workspaceId/invitations", async (request, reply) => {
    const { actor, body } = request;
    await invitations.inviteMember({
      actor,
      input: body,
      locale: request.getLocale(),
    });
    return reply.finishForm(`${getMembersPath(actor)}?notice=invitationSent`);
  });

  app.post(
    "/workspaces/:workspaceId/invitations/:invitationId/revoke",
    async (request, reply) => {
      const { actor } = request;
      await invitations.revokeInvitation({
        actor,
        invitationId: getIdParameter(request, "invitationId"),
      });
      return reply.finishForm(getMembersPath(actor));
    },
  );
}
