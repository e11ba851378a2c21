import { isRightToLeft } from "@/journal/textDirection";

test.each([
  ["غروب over Oslo", true],
  ["🌅 12: שקיעה", true],
  ["Sunset غروب", false],
  ["東京", false],
  ["🌅", false],
])("isRightToLeft of %j is %s", (text, isExpectedRightToLeft) => {
  expect(isRightToLeft(text)).toBe(isExpectedRightToLeft);
});
