import { readFileSync } from "node:fs";
import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { createMemo } from "../web/memoization.js";
import { ROLES } from "../workspaces/access.js";
import { FIELD_LIMITS } from "./formErrors.js";

const AVATAR_COLOR_COUNT = 6;
const LANGUAGE_NAMES = { en: "English", de: "Deutsch", fr: "Français" };

const getIconMarkup = createMemo(Infinity);

function renderIcon(name) {
  const svg = getIconMarkup(name, () =>
    readFileSync(
      new URL(import.meta.resolve(`lucide-static/icons/${name}.svg`)),
      "utf8",
    ),
  );
  return `<span class="icon" aria-hidden="true">${svg}</span>`;
}

// The same checksum as the app's Avatar, so that a person has one colour in both.
function describeAvatar(name) {
  const checksum = [...name].reduce(
    (sum, character, index) => sum + character.codePointAt(0) * (index + 1),
    0,
  );
  const initials = name.split(/\s+/, 2).map(([character]) => character);
  return {
    initials: initials.join("").toUpperCase(),
    colorIndex: checksum % AVATAR_COLOR_COUNT,
  };
}

export const VIEW_HELPERS = Object.freeze({
  renderIcon,
  describeAvatar,
  fieldLimits: FIELD_LIMITS,
  roles: ROLES,
  languages: SUPPORTED_LOCALES.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
  })),
});
