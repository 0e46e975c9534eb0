import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export function createId() {
  // Hermes has no global crypto, so uuid is given its random bytes.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
