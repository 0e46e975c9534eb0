const MAX_EXCERPT_LENGTH = 80;

/** Names an entry in a list: its headline, else its first words, else "Photo". `text` is null if unreadable. */
export function getEntryLabel(t, text) {
  if (!text) return t("queue.unreadable");
  const excerpt = Array.from(text.body.replace(/\s+/g, " "))
    .slice(0, MAX_EXCERPT_LENGTH)
    .join("");
  return text.headline || excerpt || t("photo.title");
}
