import { foldCodePoint, foldSearchText } from "@/utils/textFolding";

/** UTF-16 offsets into the unfolded text; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment {
  start: number;
  text: string;
  isMatch: boolean;
}

/** Marks, skin tones and joined emoji, which are drawn as one glyph with the preceding character. */
const GLYPH_TAIL_PATTERN = /^(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/u;
const WORD_START_PATTERN = /\s\S/;
const WHITE_SPACE_PATTERN = /\s+/g;

/** An excerpt shows up to this many characters before a match that is far into the text. */
const EXCERPT_LEAD_LENGTH = 24;
/** More than three lines hold on a tablet. */
const EXCERPT_LENGTH = 320;

/** Yields the matches of `searchText` in order, as the note repository's search defines them. */
function* findMatches(text: string, searchText: string): Generator<TextRange, void> {
  const foldedSearch = foldSearchText(searchText);
  if (foldedSearch === "") {
    return;
  }
  const foldedText = foldSearchText(text);
  let foldedStart = foldedText.indexOf(foldedSearch);
  let foldedOffset = 0;
  let start = 0;
  let end = 0;
  for (const codePoint of text) {
    if (foldedStart === -1) {
      return;
    }
    if (foldedOffset <= foldedStart) {
      start = end;
    }
    end += codePoint.length;
    foldedOffset += foldCodePoint(codePoint).length;
    if (foldedOffset >= foldedStart + foldedSearch.length) {
      yield { start, end: end + (GLYPH_TAIL_PATTERN.exec(text.slice(end))?.[0].length ?? 0) };
      foldedStart = foldedText.indexOf(foldedSearch, foldedOffset);
    }
  }
}

export function containsMatch(text: string, searchText: string): boolean {
  return foldSearchText(text).includes(foldSearchText(searchText));
}

/** Splits `text` into non-empty segments that alternate between matches and the text around them. */
export function splitAtMatches(text: string, searchText: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(end: number, isMatch: boolean): void {
    if (end > offset) {
      segments.push({ start: offset, text: text.slice(offset, end), isMatch });
      offset = end;
    }
  }

  for (const { start, end } of findMatches(text, searchText)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** Moves an offset that is inside a surrogate pair to the start of the pair. */
function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xff_ff ? offset - 1 : offset;
}

function getExcerptStart(text: string, matchStart: number): number {
  if (matchStart <= EXCERPT_LEAD_LENGTH) {
    return 0;
  }
  const leadStart = matchStart - EXCERPT_LEAD_LENGTH;
  const spaceIndex = text.slice(leadStart, matchStart + 1).search(WORD_START_PATTERN);
  return spaceIndex === -1 ? alignToCodePoint(text, leadStart) : leadStart + spaceIndex + 1;
}

/** Returns one paragraph of `text` from just before its first match, or else from its start. */
export function getExcerpt(text: string, searchText: string): string {
  const [firstMatch] = findMatches(text, searchText);
  const start = getExcerptStart(text, firstMatch?.start ?? 0);
  const end = alignToCodePoint(text, (firstMatch?.end ?? 0) + EXCERPT_LENGTH);
  const excerpt = text.slice(start, end).replace(WHITE_SPACE_PATTERN, " ").trim();
  return `${start > 0 ? "…" : ""}${excerpt}${end < text.length ? "…" : ""}`;
}
