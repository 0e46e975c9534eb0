import { randomUUID } from "node:crypto";
import { z } from "zod";
import { emailSchema } from "../../accounts/accountSchemas.js";
import { generateToken, hashToken } from "../../accounts/secrets.js";
import { ApiError } from "../../errors.js";
import { DAY_MS, getTimestamp } from "../../time.js";
import { parseInput } from "../../validation.js";
import { assertAccess, ROLES } from "../../workspaces/access.js";
import { DashboardError } from "../formErrors.js";
import { consumeMailQuota } from "../mailQuota.js";
import { createInvitationStore } from "./invitationStore.js";

const LIFETIME_DAYS = 7;
const MAX_INVITATIONS_PER_HOUR = 100;

const invitationSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });

export function createInvitationService({
  database,
  stores,
  services,
  mailer,
  i18n,
  clock,
  settings,
}) {
  const { users, workspaces } = services;
  const store = createInvitationStore({ database });

  async function assertMayInvite(actor, email) {
    const members = await workspaces.listMembers({
      actor,
      workspaceId: actor.workspaceId,
    });
    if (members.some((member) => member.email === email)) {
      throw new DashboardError("already_member", 409);
    }
    const key = `invitation:${actor.userId}`;
    if (
      !(await consumeMailQuota({
        stores,
        clock,
        key,
        limit: MAX_INVITATIONS_PER_HOUR,
      }))
    ) {
      throw new ApiError(
        "rate_limited",
        `Over ${MAX_INVITATIONS_PER_HOUR} invitations in an hour`,
      );
    }
  }

  async function sendInvitationMail({ actor, email, token, locale }) {
    const recipient = await users.findUserByEmail(email);
    const workspace = await workspaces.getWorkspace(actor.workspaceId);
    const t = i18n.getFixedT(recipient?.locale ?? locale, "dashboard");
    const names = {
      inviterName: actor.displayName,
      workspaceName: workspace.name,
    };
    const url = `${settings.publicUrl}/dashboard/invitations/${token}`;
    await mailer.sendMail({
      to: email,
      subject: t("invitationMail.subject", names),
      text: [
        t("invitationMail.opening", names),
        url,
        t("invitationMail.closing", { days: LIFETIME_DAYS }),
      ].join("\n\n"),
    });
  }

  return {
    /** The mail is in the recipient's language if they have an account, else in `locale`. */
    async inviteMember({ actor, input, locale }) {
      const { workspaceId, userId } = actor;
      assertAccess(actor, workspaceId, "admin");
      const { email, role } = parseInput(invitationSchema, input);
      await assertMayInvite(actor, email);

      const id = randomUUID();
      const token = generateToken();
      await store.replaceInvitation({
        id,
        tokenHash: hashToken(token),
        workspaceId,
        inviterId: userId,
        email,
        role,
        expiresAt: getTimestamp(clock, LIFETIME_DAYS * DAY_MS),
      });
      try {
        await sendInvitationMail({ actor, email, token, locale });
      } catch (error) {
        await store.deleteInvitation({ id, workspaceId });
        throw error;
      }
    },

    async listInvitations({ actor }) {
      assertAccess(actor, actor.workspaceId, "admin");
      return store.listInvitations({
        workspaceId: actor.workspaceId,
        now: getTimestamp(clock),
      });
    },

    async revokeInvitation({ actor, invitationId }) {
      assertAccess(actor, actor.workspaceId, "admin");
      await store.deleteInvitation({
        id: invitationId,
        workspaceId: actor.workspaceId,
      });
    },

    /** Resolves to the pending invitation with this link token, or throws invitation_expired. */
    async getInvitation(token) {
      const invitation = await store.findInvitation({
        tokenHash: hashToken(token),
        now: getTimestamp(clock),
      });
      if (!invitation) throw new DashboardError("invitation_expired", 410);
      return invitation;
    },

    async acceptInvitation({ invitation, user }) {
      if (user?.email !== invitation.email) {
        throw new ApiError(
          "forbidden",
          "The invitation is for another account",
        );
      }
      if (
        !(await store.redeemInvitation({ id: invitation.id, userId: user.id }))
      ) {
        throw new DashboardError("invitation_expired", 410);
      }
    },

    sweepExpired: () => store.deleteExpired(getTimestamp(clock)),
  };
}
