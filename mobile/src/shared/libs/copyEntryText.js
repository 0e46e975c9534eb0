import { setStringAsync } from "expo-clipboard";
import { showSuccessToast } from "./toast";

export function hasEntryText(text) {
  return Boolean(text?.headline || text?.body);
}

export async function copyEntryText(t, { headline, body }) {
  const isCopied = await setStringAsync(
    [headline, body].filter(Boolean).join("\n"),
  );
  if (isCopied) showSuccessToast(t("entry.copied"));
}
