// Stands in for expo-crypto, whose own Jest mock returns empty values.
import { createHash, randomFillSync } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA1: "sha1", SHA256: "sha256" };

export function getRandomValues(typedArray) {
  return randomFillSync(typedArray);
}

export async function digest(algorithm, bytes) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest("hex");
}
