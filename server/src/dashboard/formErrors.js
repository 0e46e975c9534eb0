import {
  BODY_MAX_LENGTH,
  HEADLINE_MAX_LENGTH,
} from "@scenewire/contract/limits";
import {
  DISPLAY_NAME_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from "../accounts/accountSchemas.js";
import { ApiError } from "../errors.js";
import { TICKER_TITLE_MAX_LENGTH } from "../tickers/tickerService.js";
import { LastAdminError } from "../workspaces/workspaceService.js";

/** The fields that have a validation message, with the limits that it names. */
export const FIELD_LIMITS = Object.freeze({
  body: { max: BODY_MAX_LENGTH },
  displayName: { max: DISPLAY_NAME_MAX_LENGTH },
  email: {},
  headline: { max: HEADLINE_MAX_LENGTH },
  password: { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_LENGTH },
  startsAt: {},
  title: { max: TICKER_TITLE_MAX_LENGTH },
});

/** A refusal that only the dashboard knows. `code` is a key under "errors" in dashboard.json. */
export class DashboardError extends Error {
  constructor(code, statusCode) {
    super(`The dashboard refused the request: ${code}`);
    this.code = code;
    this.statusCode = statusCode;
  }
}

function getErrorCode(error) {
  if (error instanceof LastAdminError) return "last_admin";
  if (error instanceof ApiError || error instanceof DashboardError)
    return error.code;
  if (error.code?.startsWith("FST_CSRF")) return "form_expired";
  if (error.statusCode === 413) return "too_large";
  return error.statusCode < 500 ? "validation_failed" : "internal_error";
}

/** Returns the localized `{ message, fieldMessages }` for `error`. */
export function describeError(error, t) {
  const fields = (error.fields ?? []).filter((field) => field in FIELD_LIMITS);
  return {
    message: t(`errors.${getErrorCode(error)}`),
    fieldMessages: Object.fromEntries(
      fields.map((field) => [
        field,
        t(`fieldErrors.${field}`, FIELD_LIMITS[field]),
      ]),
    ),
  };
}
