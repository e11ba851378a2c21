import type { ProgressListener, Unsubscribe } from "@/types/common";
import type { LiveLayout, Moment } from "@/types/flight";
import type { FlightSetup, RecorderState } from "@/types/recording";

export interface StopOptions {
  /** Ends the flight at `suggestedEndMs` instead of now. */
  shouldEndAtArrival?: boolean;
  onProgress?: ProgressListener;
}

/**
 * The only writer of the active flight. Commands run one at a time and a repeated command is
 * harmless. A command that rejects leaves the flight recoverable.
 */
export interface Recorder {
  /** Marks a flight left by an earlier process as interrupted. Runs once per process. */
  initialize: () => Promise<void>;
  getState: () => RecorderState;
  subscribe: (onChange: (state: RecorderState) => void) => Unsubscribe;
  /** Publishes the state at the current time, so that elapsed time advances without a fix. */
  refresh: () => void;
  /** Does nothing unless the status is "idle". Creates no flight when tracking cannot start. */
  begin: (setup: FlightSetup) => Promise<void>;
  setLayout: (layout: LiveLayout) => Promise<void>;
  /** Returns an unsaved moment at the current time and position, or null unless recording. */
  captureMoment: () => Moment | null;
  saveMoment: (moment: Moment) => Promise<void>;
  /** Completes the recording and returns the flight's id, or null when none is running. */
  stop: (options?: StopOptions) => Promise<string | null>;
  /** Deletes the recording or interrupted flight. */
  discard: () => Promise<void>;
  resume: (onProgress?: ProgressListener) => Promise<void>;
  /** Completes the interrupted flight at its last stored data and returns its id, or null. */
  finish: (onProgress?: ProgressListener) => Promise<string | null>;
}
