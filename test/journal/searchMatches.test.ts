import { array, assert, constantFrom, property } from "fast-check";
import { containsMatch, getExcerpt, splitAtMatches } from "@/journal/searchMatches";

function listMatches(text: string, searchText: string) {
  return splitAtMatches(text, searchText)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe("splitAtMatches", () => {
  test.each([
    ["every occurrence", "Sunset, then sunrise", "sun", ["Sun", "sun"]],
    ["a composed accent", "In ZÜRICH", "zurich", ["ZÜRICH"]],
    ["a decomposed accent at the end", "Cafe\u0301 list", "café", ["Cafe\u0301"]],
    ["text after a letter that folds to two", "Straße nach Köln", "koln", ["Köln"]],
    ["a letter that is matched in part", "Straße", "as", ["aß"]],
    ["text after emoji", "🌅🌅 Москва", "москва", ["Москва"]],
    ["a whole joined emoji", "Us: 👨‍👩‍👧!", "👨", ["👨‍👩‍👧"]],
    ["an emoji with its skin tone", "👍🏽 good", "👍", ["👍🏽"]],
    ["pattern characters literally", "a.c abc", "a.c", ["a.c"]],
    ["nothing for an empty search", "Sunset", "", []],
  ])("marks %s", (_name, text, searchText, expectedMatches) => {
    expect(listMatches(text, searchText)).toEqual(expectedMatches);
  });

  const character = constantFrom("a", "S", "s", "ß", "é", "\u0301", " ", "😀", "İ", "ﬁ", "한");
  const arbitraryText = array(character, { maxLength: 30 }).map((parts) => parts.join(""));
  const arbitrarySearch = constantFrom("s", "ss", "e", "as", "😀", "i", "fi", "한");

  test("the segments join to the original text", () => {
    assert(
      property(arbitraryText, arbitrarySearch, (text, searchText) => {
        const segments = splitAtMatches(text, searchText);
        expect(segments.map((segment) => segment.text).join("")).toBe(text);
      }),
      { seed: 5 }
    );
  });

  test("a text has a marked segment exactly when it matches", () => {
    assert(
      property(arbitraryText, arbitrarySearch, (text, searchText) => {
        expect(listMatches(text, searchText).length > 0).toBe(containsMatch(text, searchText));
      }),
      { seed: 5 }
    );
  });
});

describe("getExcerpt", () => {
  test("joins lines into one paragraph", () => {
    expect(getExcerpt("\nPassport\n\n charger ", "")).toBe("Passport charger");
  });

  test("starts at the beginning when the match is near it", () => {
    expect(getExcerpt("The wing turned orange", "orange")).toBe("The wing turned orange");
  });

  test("starts at a word shortly before a distant match", () => {
    const text = `${"Only clouds. ".repeat(300)}Then Greenland!`;
    expect(getExcerpt(text, "greenland")).toBe("…Only clouds. Then Greenland!");
  });

  test("cuts a long text short", () => {
    expect(getExcerpt("a".repeat(5000), "")).toBe(`${"a".repeat(320)}…`);
  });

  test("never cuts a surrogate pair", () => {
    const text = `${"🌅".repeat(50)}-sun-${"🌅".repeat(500)}`;
    expect(getExcerpt(text, "sun")).toMatch(/^…(🌅)+-sun-(🌅)+…$/u);
  });
});
