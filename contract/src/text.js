// With the u flag a surrogate pair is one code point, so the range matches lone surrogates only.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/gu;
const LINE_BREAK = /\r\n?|[\u0085\u2028\u2029]/g;

/** Returns `text` as it is stored: NFC, LF line ends, no NUL, no lone surrogate, trimmed. */
export function normalizeText(text) {
  return text
    .replace(NUL_OR_LONE_SURROGATE, "")
    .replace(LINE_BREAK, "\n")
    .normalize("NFC")
    .trim();
}

/** Counts the code points of normalized `text`, as PostgreSQL's char_length does. */
export function countCharacters(text) {
  return Array.from(normalizeText(text)).length;
}

export function normalizeEmail(email) {
  return normalizeText(email).toLowerCase();
}

/** Accepts a code with separators ("123 456", "123-456") or full-width digits. */
export function normalizeMfaCode(code) {
  return code.normalize("NFKC").replace(/\D/g, "");
}
