import {
  BODY_MAX_LENGTH,
  HEADLINE_MAX_LENGTH,
  IMAGE_ALT_MAX_LENGTH,
} from "@scenewire/contract/limits";
import { countCharacters } from "@scenewire/contract/text";

export const MAX_LENGTH_BY_FIELD = Object.freeze({
  headline: HEADLINE_MAX_LENGTH,
  body: BODY_MAX_LENGTH,
  imageAlt: IMAGE_ALT_MAX_LENGTH,
});

export const EMPTY_VALUES = Object.freeze({
  headline: "",
  body: "",
  imageAlt: "",
});

/** True when there is a headline, a body or a photo, and every field is within its limit. */
export function canSubmitValues(values, hasPhoto) {
  const hasText = countCharacters(values.headline + values.body) > 0;
  const isWithinLimits = Object.entries(MAX_LENGTH_BY_FIELD).every(
    ([field, maxLength]) => countCharacters(values[field]) <= maxLength,
  );
  return (hasText || hasPhoto) && isWithinLimits;
}

/** Returns the run of characters that was typed into `before` to give `after`. */
export function findInsertedText(before, after) {
  const beforeCharacters = Array.from(before);
  const afterCharacters = Array.from(after);
  const sharedLength = Math.min(
    beforeCharacters.length,
    afterCharacters.length,
  );

  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    beforeCharacters[prefixLength] === afterCharacters[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    beforeCharacters.at(-1 - suffixLength) ===
      afterCharacters.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return afterCharacters
    .slice(prefixLength, afterCharacters.length - suffixLength)
    .join("");
}
