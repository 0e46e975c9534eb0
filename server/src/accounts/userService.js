import { randomUUID } from "node:crypto";
import { normalizeEmail } from "@scenewire/contract/text";
import { ApiError, createFieldError } from "../errors.js";
import { parseInput } from "../validation.js";
import {
  credentialsSchema,
  newPasswordSchema,
  newUserSchema,
  userChangesSchema,
} from "./accountSchemas.js";
import { createFailureLimiter } from "./failureLimiter.js";
import { hashPassword, verifyPassword } from "./secrets.js";

export function createUserService({ stores, clock }) {
  const limiter = createFailureLimiter({ stores, clock, scope: "password" });

  return {
    async createUser(input) {
      const { password, ...profile } = parseInput(newUserSchema, input);
      const user = await stores.users.insertUser({
        ...profile,
        id: randomUUID(),
        passwordHash: await hashPassword(password),
      });
      if (!user) throw createFieldError("email", "already has an account");
      return user;
    },

    async findUserByEmail(email) {
      const account = await stores.users.findAccount(normalizeEmail(email));
      return account?.user;
    },

    listUsers: () => stores.users.listUsers(),

    async updateUser({ userId, ...changes }) {
      return stores.users.updateUser(
        userId,
        parseInput(userChangesSchema, changes),
      );
    },

    /** Ends every session of `user`, and lifts a lockout caused by failed passwords. */
    async setPassword({ user, password }) {
      parseInput(newPasswordSchema, { password });
      await stores.users.replacePassword(user.id, await hashPassword(password));
      await limiter.clearFailures(user.email);
    },

    /** Resolves to the user with this `email` and `password`, or throws wrong_credentials. */
    async verifyCredentials(input) {
      const { email, password } = parseInput(credentialsSchema, input);
      const account = await stores.users.findAccount(email);
      const isValid = await limiter.runAttempt(email, () =>
        verifyPassword(account?.passwordHash, password),
      );
      if (!isValid) {
        throw new ApiError("wrong_credentials", "Wrong email or password");
      }
      return account.user;
    },
  };
}
