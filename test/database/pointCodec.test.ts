import fc from "fast-check";
import { decodePoint, encodePoint, quantizeFix } from "@/database/pointCodec";
import { buildPoint } from "@/test/database/builders";

// fc.double() includes NaN, the infinities and -0.
const anyValue = fc.oneof(
  fc.double(),
  fc.integer().map((value) => value / 7919)
);
const anyFix = fc.record({
  fixTimeMs: anyValue,
  receivedMs: fc.nat(),
  latitudeDeg: anyValue,
  longitudeDeg: anyValue,
  altitudeM: fc.option(anyValue),
  mslAltitudeM: fc.option(anyValue),
  speedMps: fc.option(anyValue),
  headingDeg: fc.option(anyValue),
  accuracyM: fc.option(anyValue),
});

test("a quantized fix is read back unchanged", () => {
  fc.assert(
    fc.property(anyFix, (fix) => {
      const point = buildPoint(0, quantizeFix(fix));

      expect(decodePoint(JSON.parse(JSON.stringify(encodePoint(point))))).toEqual(point);
    }),
    { seed: 1, numRuns: 500 }
  );
});
