import { LinkifyIt } from "linkify-it";

const linkify = new LinkifyIt({ fuzzyEmail: false })
  .add("ftp:", null)
  .add("mailto:", null)
  .add("//", null);

/** Splits `text` into `{ text, url }` segments. Only an http or https link has a `url`. */
export function splitAtLinks(text) {
  const segments = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  return [...segments, { text: text.slice(offset) }];
}
