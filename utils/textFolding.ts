const NON_ASCII_PATTERN = /\P{ASCII}/gu;

// Accents, Hebrew and Arabic vowel points, and variation selectors. Other combining marks, such as
// Devanagari and Thai vowels, spell the word and are kept.
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|[\u1dc0-\u1dff]|[\ufe00-\ufe0f]/g;

/** Characters that have no Unicode decomposition but are commonly typed in ASCII. */
const ASCII_SPELLINGS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ħ: "h",
  ł: "l",
  ø: "o",
  œ: "oe",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};

// Hermes calls the operating system for each normalization and case conversion.
const foldedByCodePoint = new Map<string, string>();

export function foldCodePoint(codePoint: string): string {
  let folded = foldedByCodePoint.get(codePoint);
  if (folded === undefined) {
    const base = codePoint.normalize("NFKD").replace(OPTIONAL_MARK_PATTERN, "");
    // The round trip through upper case unifies "ß" with "ss", "ς" with "σ" and "ı" with "i".
    const caseless = base.toLowerCase().toUpperCase().toLowerCase();
    folded = ASCII_SPELLINGS[caseless] ?? caseless;
    foldedByCodePoint.set(codePoint, folded);
  }
  return folded;
}

/**
 * Removes differences of case, accents and Unicode form. Each code point is folded on its own, so
 * an offset in the result can be mapped back to `text`.
 */
export function foldSearchText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, foldCodePoint).toLowerCase();
}
