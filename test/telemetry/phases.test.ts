import {
  buildFixes,
  CLIMB,
  CRUISE,
  changeFixes,
  changeFixesFrom,
  DEPARTURE,
  DESCENT,
  END_S,
  FLIGHT,
  FULL_SEQUENCE,
  getPhaseStartS,
  LIFTOFF_S,
  listPhases,
  MID_CRUISE_S,
  matchWithin,
  recordFixes,
  removeFixes,
  TAKEOFF_ROLL,
  TAXI_IN,
  TAXI_OUT,
  TOP_OF_CLIMB_S,
  TOP_OF_DESCENT_S,
  TOUCHDOWN_S,
  toTimeMs,
} from "@/test/telemetry/builders";

const FIXES = buildFixes();
const CLEAN = recordFixes(FIXES);
const ARRIVAL = [...DESCENT, ...TAXI_IN];

describe("an ordinary flight", () => {
  test("has the same phases live and saved", () => {
    expect(listPhases(CLEAN.liveSegments)).toEqual(FULL_SEQUENCE);
    expect(CLEAN.phases).toEqual(FULL_SEQUENCE);
  });

  test.each([
    ["climb", LIFTOFF_S + 30],
    ["cruise", TOP_OF_CLIMB_S + 60],
    ["descent", TOP_OF_DESCENT_S + 90],
  ])("shows %s live once its condition is sustained", (phase, earliestS) => {
    expect(getPhaseStartS(CLEAN.liveSegments, phase)).toEqual(matchWithin(earliestS + 5, 5));
  });

  test.each([
    ["takeoff", LIFTOFF_S - 20],
    ["climb", LIFTOFF_S],
    ["cruise", TOP_OF_CLIMB_S],
    ["descent", TOP_OF_DESCENT_S],
    ["landing", TOUCHDOWN_S],
  ])("saves %s from when its condition began", (phase, expectedS) => {
    expect(getPhaseStartS(CLEAN.segments, phase)).toEqual(matchWithin(expectedS, 5));
  });
});

describe("on the ground", () => {
  test("there is no segment before the first movement, even in a signal gap", () => {
    const { engine } = recordFixes(FIXES.slice(0, 60));
    expect(engine.getSegments(toTimeMs(600))).toEqual([]);
    expect(engine.getReadings(toTimeMs(600)).phase).toBeNull();
  });

  test("an airport above 3,000 m gives no cruise", () => {
    const { liveSegments } = recordFixes(buildFixes(FLIGHT, { elevationM: 4060 }));
    expect(listPhases(liveSegments)).toEqual(FULL_SEQUENCE);
  });

  test("a high-speed train on a steep gradient does not take off", () => {
    const train = [
      [240, 85, 0],
      [70, 85, 210],
      [600, 88, 210],
      [240, 0, 210],
    ];
    expect(recordFixes(buildFixes(train)).phases).toEqual(["taxi"]);
  });

  test("a high-speed train on a long downhill is not airborne", () => {
    const train = [
      [240, 85, 0],
      [150, 85, -420],
      [240, 0, -420],
    ];
    expect(recordFixes(buildFixes(train, { elevationM: 600 })).phases).toEqual(["taxi"]);
  });

  test("a rejected takeoff is no takeoff", () => {
    const legs = [...TAXI_OUT, [35, 70, 0], [30, 8, 0], [120, 8, 0]];
    expect(recordFixes(buildFixes(legs)).phases).toEqual(["taxi"]);
  });

  test("a false takeoff is retracted, with its records", () => {
    const fixes = changeFixes(FIXES, 100, 60, { speedMps: 320 });
    const { liveSegments, summary } = recordFixes(fixes);
    expect(listPhases(liveSegments)).toEqual(FULL_SEQUENCE);
    expect(summary.maxSpeedMps).toBe(230);
  });

  test("two minutes of false speed after landing are no second takeoff", () => {
    const fixes = changeFixesFrom(FIXES, END_S - 120, { speedMps: 200 });
    expect(recordFixes(fixes).phases).toEqual(FULL_SEQUENCE);
  });

  test("a second flight after a stopover is detected", () => {
    const { phases } = recordFixes(buildFixes([...FLIGHT, [1500, 0, 0], ...FLIGHT]));
    expect(phases).toEqual([...FULL_SEQUENCE, ...FULL_SEQUENCE.slice(1)]);
  });
});

describe("in the air", () => {
  test("a step climb of 600 m stays cruise live", () => {
    const legs = [...DEPARTURE, ...CRUISE, [120, 230, 9000], [900, 230, 9000], ...ARRIVAL];
    expect(listPhases(recordFixes(buildFixes(legs)).liveSegments)).toEqual(FULL_SEQUENCE);
  });

  test("a step climb of 1,200 m is saved as cruise", () => {
    const legs = [...DEPARTURE, ...CRUISE, [200, 230, 9600], [900, 230, 9600], ...ARRIVAL];
    expect(recordFixes(buildFixes(legs)).phases).toEqual(FULL_SEQUENCE);
  });

  test.each([
    [
      "climb",
      [...TAXI_OUT, ...TAKEOFF_ROLL, [400, 170, 4000], [500, 170, 4000], ...CLIMB, ...CRUISE],
    ],
    ["descent", [...DEPARTURE, ...CRUISE, [500, 150, 4000], [500, 150, 4000]]],
  ])("a level-off under 10 minutes is saved as part of the %s", (_phase, legs) => {
    expect(recordFixes(buildFixes([...legs, ...ARRIVAL])).phases).toEqual(FULL_SEQUENCE);
  });

  test("a descent to a lower cruise shows", () => {
    const legs = [...DEPARTURE, ...CRUISE, [150, 230, 7400], [900, 230, 7400]];
    expect(recordFixes(buildFixes(legs)).phases.slice(3)).toEqual(["cruise", "descent", "cruise"]);
  });

  test("a go-around shows as a climb, without a landing", () => {
    const goAround = [
      [1000, 70, 40],
      [70, 95, 600],
      [400, 95, 600],
      [160, 70, 0],
    ];
    const { phases } = recordFixes(buildFixes([...DEPARTURE, ...CRUISE, ...goAround, ...TAXI_IN]));
    expect(phases.slice(4)).toEqual(["descent", "climb", "descent", "landing", "taxi"]);
  });

  test("a hop below 3,000 m has a cruise", () => {
    const hop = [
      [200, 100, 1500],
      [420, 100, 1500],
      [300, 70, 0],
    ];
    const { phases } = recordFixes(buildFixes([...TAXI_OUT, ...TAKEOFF_ROLL, ...hop, ...TAXI_IN]));
    expect(phases).toEqual(FULL_SEQUENCE);
  });

  test("a hop at 600 m has a descent", () => {
    const hop = [
      [100, 80, 600],
      [420, 80, 600],
      [160, 65, 0],
    ];
    const { phases } = recordFixes(buildFixes([...TAXI_OUT, ...TAKEOFF_ROLL, ...hop, ...TAXI_IN]));
    expect(phases).toEqual(FULL_SEQUENCE);
  });

  test("a spoofed taxi speed at cruise altitude is no landing", () => {
    const { phases } = recordFixes(changeFixes(FIXES, 1200, 600, { speedMps: 20 }));
    expect(phases).toEqual(FULL_SEQUENCE);
  });

  test.each([
    ["climb", 600, 2],
    ["cruise", MID_CRUISE_S, 3],
    ["descent", 2500, 4],
  ])("a recording started in %s finds its phase", (_phase, startIndex, phaseIndex) => {
    const { phases } = recordFixes(FIXES.slice(startIndex), toTimeMs(startIndex));
    expect(phases).toEqual(FULL_SEQUENCE.slice(phaseIndex));
  });
});

describe("with a weak receiver", () => {
  test("takeoff is found while the altitude is frozen", () => {
    const { segments } = recordFixes(changeFixes(FIXES, 0, 900, { altitudeM: 100 }));
    expect(getPhaseStartS(segments, "takeoff")).toEqual(matchWithin(LIFTOFF_S - 20, 5));
  });

  test("takeoff, cruise and landing are found without any altitude", () => {
    const { phases } = recordFixes(changeFixesFrom(FIXES, 0, { altitudeM: null }));
    expect(phases).toEqual(FULL_SEQUENCE.filter((phase) => phase !== "descent"));
  });

  test("the takeoff is found when it was in a gap", () => {
    expect(recordFixes(removeFixes(FIXES, 200, 700)).phases).toEqual(FULL_SEQUENCE);
  });

  test("the landing is found when the descent was in a gap", () => {
    const { phases } = recordFixes(removeFixes(FIXES, 1800, TOUCHDOWN_S + 60));
    expect(phases.slice(3)).toEqual(["cruise", "landing", "taxi"]);
  });

  test("the landing is found when the whole flight was in a gap", () => {
    const { phases } = recordFixes(removeFixes(FIXES, 200, TOUCHDOWN_S + 60));
    expect(phases).toEqual(["taxi", "landing", "taxi"]);
  });

  test("the first slow fix is a landing when the approach was in a gap", () => {
    const fixes = [...FIXES.slice(0, TOUCHDOWN_S - 300), FIXES[TOUCHDOWN_S + 100]];
    expect(recordFixes(fixes).readings.phase).toBe("landing");
  });

  test("one slow fix after a gap flown at full speed is no landing", () => {
    const fixes = [...FIXES.slice(0, 2400), { ...FIXES[2600], speedMps: 10 }];
    expect(recordFixes(fixes).readings.phase).toBe("descent");
  });

  test("the taxi is saved from the end of a gap that hid the touchdown", () => {
    const stoppedFixes = changeFixes(FIXES, TOUCHDOWN_S + 70, 20, { speedMps: 0 });
    const { segments } = recordFixes(removeFixes(stoppedFixes, 1800, TOUCHDOWN_S + 60));
    expect(segments.at(-1)).toMatchObject({ phase: "taxi", startMs: toTimeMs(TOUCHDOWN_S + 70) });
  });

  test("every phase is found from one fix a minute", () => {
    const { phases } = recordFixes(FIXES.filter((_fix, index) => index % 60 === 0));
    expect(phases).toEqual(FULL_SEQUENCE);
  });
});
