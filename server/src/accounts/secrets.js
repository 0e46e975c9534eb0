import { hash, randomBytes, randomInt } from "node:crypto";
import * as argon2 from "@node-rs/argon2";
import { MFA_CODE_LENGTH } from "@scenewire/contract/limits";

export function generateToken() {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token) {
  return hash("sha256", token);
}

export function generateMfaCode() {
  return String(randomInt(10 ** MFA_CODE_LENGTH)).padStart(
    MFA_CODE_LENGTH,
    "0",
  );
}

/** Hashes with the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashPassword(password) {
  return argon2.hash(password.normalize("NFKC"));
}

/** Without a `passwordHash` it does the same work and fails, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) {
    return argon2.verify(passwordHash, password.normalize("NFKC"));
  }
  await hashPassword(password);
  return false;
}
