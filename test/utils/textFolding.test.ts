import fc from "fast-check";
import { foldSearchText } from "@/utils/textFolding";

test.each([
  ["ZÜRICH", "zurich"],
  ["Zu\u0308rich", "Z\u00fcrich"],
  ["Москва", "МОСКВА"],
  ["ΟΔΟΣ", "οδός"],
  ["Straße", "STRASSE"],
  ["STRAẞE", "strasse"],
  ["İSTANBUL", "istanbul"],
  ["Diyarbakır", "DIYARBAKIR"],
  ["Tromsø Łódź", "tromso lodz"],
  ["O’Hare", "o'hare"],
  ["ｶﾞｲﾄﾞ", "ガイド"],
  ["مَطَار", "مطار"],
  ["✈️", "✈"],
])("%s and %s fold alike", (left, right) => {
  expect(foldSearchText(left)).toBe(foldSearchText(right));
});

test("keeps vowel signs that spell a different word", () => {
  expect(foldSearchText("काम")).not.toBe(foldSearchText("कम"));
});

test("folding a text equals concatenating its folded code points", () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: "grapheme", maxLength: 1 }),
          fc.constantFrom("Σ", "A", "\u0301")
        ),
      }),
      (text) => {
        expect(foldSearchText(text)).toBe([...text].map(foldSearchText).join(""));
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
