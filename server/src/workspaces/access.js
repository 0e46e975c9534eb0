import { ApiError } from "../errors.js";

/** In ascending order: each role may do everything that the ones before it may. */
export const ROLES = Object.freeze(["editor", "desk", "admin"]);

/** The actor of the admin command, who passes every role check in every workspace. */
export const OPERATOR = Object.freeze({});

/** Returns the session's user as an actor in `workspaceId`, or throws forbidden. */
export function getActor({ user, memberships }, workspaceId) {
  const membership = memberships.find(
    (candidate) => candidate.workspaceId === workspaceId,
  );
  if (!membership) {
    throw new ApiError(
      "forbidden",
      "The caller is not a member of the named workspace",
    );
  }
  return {
    userId: user.id,
    displayName: user.displayName,
    workspaceId,
    role: membership.role,
  };
}

export function hasRole(actor, minimumRole) {
  return ROLES.indexOf(actor.role) >= ROLES.indexOf(minimumRole);
}

/** Throws forbidden unless `actor` acts in `workspaceId` with at least `minimumRole`. */
export function assertAccess(actor, workspaceId, minimumRole = "editor") {
  if (actor === OPERATOR) return;
  if (actor.workspaceId !== workspaceId) {
    throw new ApiError("forbidden", "The record belongs to another workspace");
  }
  if (!hasRole(actor, minimumRole)) {
    throw new ApiError("forbidden", `The ${minimumRole} role is required`);
  }
}
