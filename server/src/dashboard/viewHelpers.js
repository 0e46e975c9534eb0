import { readFileSync } from "node:fs";
import { describeAvatar } from "@scenewire/contract/avatars";
import { SUPPORTED_LOCALES } from "@scenewire/contract/locales";
import { createMemo } from "../web/memoization.js";
import { ROLES } from "../workspaces/access.js";
import { FIELD_LIMITS } from "./formErrors.js";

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
