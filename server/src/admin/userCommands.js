import { DEFAULT_LOCALE, SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { Argument, Option } from "commander";
import { createEmailOption, readPassword } from "./input.js";

export async function getUserByEmail(users, email) {
  const user = await users.findUserByEmail(email);
  if (!user) throw new Error(`No account has the email address ${email}`);
  return user;
}

async function createUser({ users }, { email, name, locale, mfa }) {
  const password = await readPassword();
  return users.createUser({
    email,
    displayName: name,
    locale,
    mfaEnabled: mfa,
    password,
  });
}

async function setPassword({ users }, { email }) {
  const user = await getUserByEmail(users, email);
  await users.setPassword({ user, password: await readPassword() });
  return user;
}

async function setMfa({ users }, setting, { email }) {
  const { id } = await getUserByEmail(users, email);
  return users.updateUser({ userId: id, mfaEnabled: setting === "on" });
}

export function addUserCommands(program, createAction) {
  const group = program.command("user").description("manage accounts");

  group
    .command("create")
    .description(
      "create an account, with a password from a prompt or standard input",
    )
    .addOption(createEmailOption())
    .requiredOption("--name <name>", "the name that readers see")
    .addOption(
      new Option("--locale <locale>", "the account's language")
        .choices(SUPPORTED_LOCALES)
        .default(DEFAULT_LOCALE),
    )
    .option("--mfa", "require a mailed code at sign-in")
    .action(createAction(createUser));

  group
    .command("list")
    .description("list all accounts")
    .action(createAction(({ users }) => users.listUsers()));

  group
    .command("set-password")
    .description(
      "set a password from a prompt or standard input, and end the account's sessions",
    )
    .addOption(createEmailOption())
    .action(createAction(setPassword));

  group
    .command("set-mfa")
    .description("switch two-factor sign-in on or off")
    .addArgument(new Argument("<setting>").choices(["on", "off"]))
    .addOption(createEmailOption())
    .action(createAction(setMfa));
}
