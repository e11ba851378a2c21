import { type BreathingPlan, createSessionTimer } from "@/breathing/session";

/** Starts a session on a clock whose timers each fire `latencyMs` late. */
function startSession(plan: Partial<BreathingPlan> = {}, latencyMs = 0) {
  const startMs = performance.now();
  const tapTimesMs: number[] = [];
  const onChange = jest.fn();
  const setExactTimeout = setTimeout;
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback, delayMs) => setExactTimeout(callback, delayMs + latencyMs));
  const timer = createSessionTimer({
    getMonotonicMs: () => performance.now(),
    playLightHaptic: () => tapTimesMs.push(performance.now() - startMs),
    onChange,
  });
  timer.start({ pattern: "box", minutes: 1, hasHaptics: true, ...plan });
  return { timer, tapTimesMs, onChange, getSession: () => onChange.mock.lastCall[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("late timers accumulate no drift over ten minutes", () => {
  const { tapTimesMs } = startSession({ minutes: 10 }, 30);
  jest.runAllTimers();

  expect(tapTimesMs).toEqual(Array.from({ length: 149 }, (_, index) => 4000 * (index + 1) + 30));
});

test.each([1, 3, 5, 10] as const)("a session of %i minutes ends at its length", (minutes) => {
  const { getSession } = startSession({ minutes });

  jest.advanceTimersByTime(minutes * 60_000 - 1);
  expect(getSession().status).toBe("running");
  jest.advanceTimersByTime(1);
  expect(getSession()).toMatchObject({ status: "finished", elapsedMs: minutes * 60_000 });
});

test("there is no tap with haptics off", () => {
  const { tapTimesMs } = startSession({ hasHaptics: false });
  jest.runAllTimers();

  expect(tapTimesMs).toEqual([]);
});

test("a tick that is several phases late taps once", () => {
  const { tapTimesMs } = startSession({}, 12_000);
  jest.advanceTimersByTime(13_000);

  expect(tapTimesMs).toEqual([13_000]);
});

test("the session changes once a second", () => {
  const { onChange } = startSession();
  onChange.mockClear();
  jest.runAllTimers();

  expect(onChange).toHaveBeenCalledTimes(60);
});

test("paused time does not count", () => {
  const { timer, tapTimesMs } = startSession();
  jest.advanceTimersByTime(3250);
  timer.pause();
  jest.advanceTimersByTime(100_000);
  timer.resume();
  jest.advanceTimersByTime(5000);

  expect(tapTimesMs).toEqual([104_000, 108_000]);
});

test("ending a paused session keeps the time breathed before the pause", () => {
  const { timer, getSession } = startSession();
  jest.advanceTimersByTime(2500);
  timer.pause();
  jest.advanceTimersByTime(9000);
  timer.end("stopped");

  expect(getSession()).toMatchObject({ status: "stopped", elapsedMs: 2500 });
});

test("an interrupted session cannot be resumed", () => {
  const { timer, getSession } = startSession();
  timer.end("interrupted");
  timer.resume();
  jest.runAllTimers();

  expect(getSession().status).toBe("interrupted");
});

test("a finished session is not interrupted afterwards", () => {
  const { timer, getSession } = startSession();
  jest.runAllTimers();
  timer.end("interrupted");

  expect(getSession().status).toBe("finished");
});
