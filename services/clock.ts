export interface Clock {
  /** Epoch milliseconds. The user or the network can move this clock in either direction. */
  getNowMs: () => number;
  /** Milliseconds from an arbitrary origin; never decreases. */
  getMonotonicMs: () => number;
  /** Minutes east of UTC at `timeMs`, in the device's current time zone. */
  getUtcOffsetMin: (timeMs: number) => number;
}
