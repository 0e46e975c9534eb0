import { localizeTimes } from "./localTime.js";

const FETCH_TIMEOUT_MS = 20_000;

/** Parses markup rendered by the server into an inert fragment, with its times localized. */
export function parseMarkup(html) {
  const template = document.createElement("template");
  template.innerHTML = html;
  localizeTimes(template.content);
  return template.content;
}

/** Fetches one of the server's pages as a fragment. */
export async function fetchPage(url) {
  const response = await fetch(url, {
    redirect: "manual",
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`GET ${url} returned ${response.status}`, {
      cause: response,
    });
  return parseMarkup(await response.text());
}
