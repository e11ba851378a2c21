import { computeBearingDeg, computeDistanceM, projectPosition } from "@/telemetry/geodesy";

const LOS_ANGELES = { latitudeDeg: 33.9425, longitudeDeg: -118.4081 };
const SYDNEY = { latitudeDeg: -33.9461, longitudeDeg: 151.1772 };

test("one degree of latitude is 111.195 km", () => {
  const from = { latitudeDeg: 10, longitudeDeg: 20 };
  expect(computeDistanceM(from, { ...from, latitudeDeg: 11 })).toBeCloseTo(111_195, 0);
});

test("the bearing across the antimeridian takes the short way", () => {
  const from = { latitudeDeg: 0, longitudeDeg: -179 };
  expect(computeBearingDeg(from, { ...from, longitudeDeg: 179 })).toBeCloseTo(270);
});

test("projecting by the bearing and distance to a position reaches it", () => {
  const bearingDeg = computeBearingDeg(LOS_ANGELES, SYDNEY);
  const position = projectPosition(LOS_ANGELES, bearingDeg, computeDistanceM(LOS_ANGELES, SYDNEY));
  expect(position.latitudeDeg).toBeCloseTo(SYDNEY.latitudeDeg, 6);
  expect(position.longitudeDeg).toBeCloseTo(SYDNEY.longitudeDeg, 6);
});
