import { randomUUID } from "node:crypto";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { createNameSchema, parseInput } from "../validation.js";
import { assertAccess, OPERATOR, ROLES } from "./access.js";

const newWorkspaceSchema = z.object({ name: createNameSchema(120) });
const roleSchema = z.object({ role: z.enum(ROLES) });

export class LastAdminError extends ApiError {
  constructor() {
    super("validation_failed", "A workspace must keep at least one admin");
  }
}

export function createWorkspaceService({ stores }) {
  async function getWorkspace(workspaceId) {
    const workspace = await stores.workspaces.findWorkspace(workspaceId);
    if (!workspace) {
      throw new ApiError(
        "not_found",
        `Workspace ${workspaceId} does not exist`,
      );
    }
    return workspace;
  }

  async function changeMembership({ actor, workspaceId, userId, role }) {
    assertAccess(actor, workspaceId, "admin");

    function validate(members) {
      const member = members.find((candidate) => candidate.userId === userId);
      if (!member) {
        throw new ApiError(
          "not_found",
          `The user is not a member of workspace ${workspaceId}`,
        );
      }
      const admins = members.filter((candidate) => candidate.role === "admin");
      const isLastAdmin = admins.length === 1 && admins[0] === member;
      // The operator can always appoint another admin, so nobody is locked out.
      if (isLastAdmin && role !== "admin" && actor !== OPERATOR) {
        throw new LastAdminError();
      }
    }

    await stores.workspaces.saveMembership({
      workspaceId,
      userId,
      role,
      validate,
    });
  }

  return {
    getWorkspace,

    listWorkspaces: () => stores.workspaces.listWorkspaces(),

    async createWorkspace(input) {
      const workspace = {
        id: randomUUID(),
        ...parseInput(newWorkspaceSchema, input),
      };
      await stores.workspaces.insertWorkspace(workspace);
      return workspace;
    },

    async listMembers({ actor, workspaceId }) {
      assertAccess(actor, workspaceId);
      return stores.workspaces.listMembers(workspaceId);
    },

    /** Adds a member or replaces their role. The caller holds the authority: operator or invitation. */
    async addMember({ workspaceId, userId, role }) {
      parseInput(roleSchema, { role });
      await getWorkspace(workspaceId);
      await stores.workspaces.saveMembership({ workspaceId, userId, role });
      return { workspaceId, userId, role };
    },

    async changeRole({ actor, workspaceId, userId, role }) {
      parseInput(roleSchema, { role });
      await changeMembership({ actor, workspaceId, userId, role });
    },

    removeMember({ actor, workspaceId, userId }) {
      return changeMembership({ actor, workspaceId, userId, role: null });
    },
  };
}
