import { Option } from "commander";
import { OPERATOR, ROLES } from "../workspaces/access.js";
import { createEmailOption, createWorkspaceOption } from "./input.js";
import { getUserByEmail } from "./userCommands.js";

async function addMember(
  { users, workspaces },
  { workspace: workspaceId, email, role },
) {
  const user = await getUserByEmail(users, email);
  await workspaces.addMember({ workspaceId, userId: user.id, role });
  return { id: user.id, email: user.email, workspaceId, role };
}

async function removeMember(
  { users, workspaces },
  { workspace: workspaceId, email },
) {
  const user = await getUserByEmail(users, email);
  await workspaces.removeMember({
    actor: OPERATOR,
    workspaceId,
    userId: user.id,
  });
  return { id: user.id, email: user.email, workspaceId, role: null };
}

async function listMembers({ workspaces }, { workspace: workspaceId }) {
  await workspaces.getWorkspace(workspaceId);
  return workspaces.listMembers({ actor: OPERATOR, workspaceId });
}

export function addWorkspaceCommands(program, createAction) {
  const group = program.command("workspace").description("manage workspaces");

  group
    .command("create")
    .description("create a workspace")
    .requiredOption("--name <name>", "the publisher's or team's name")
    .action(
      createAction(({ workspaces }, { name }) =>
        workspaces.createWorkspace({ name }),
      ),
    );

  group
    .command("list")
    .description("list all workspaces")
    .action(createAction(({ workspaces }) => workspaces.listWorkspaces()));
}

export function addMemberCommands(program, createAction) {
  const group = program
    .command("member")
    .description("manage a workspace's members");

  group
    .command("add")
    .description("add an account to a workspace, or change its role")
    .addOption(createWorkspaceOption())
    .addOption(createEmailOption())
    .addOption(
      new Option("--role <role>", "the member's role")
        .choices(ROLES)
        .makeOptionMandatory(),
    )
    .action(createAction(addMember));

  group
    .command("remove")
    .description("remove an account from a workspace; its entries stay")
    .addOption(createWorkspaceOption())
    .addOption(createEmailOption())
    .action(createAction(removeMember));

  group
    .command("list")
    .description("list a workspace's members")
    .addOption(createWorkspaceOption())
    .action(createAction(listMembers));
}
