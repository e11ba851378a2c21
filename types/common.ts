export type Unsubscribe = () => void;

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (progressRatio: number) => void;

export interface DeviceLocale {
  /** BCP 47 tag that decides number and date formats. */
  languageTag: string;
  /** ISO 3166 code that decides the first default units. */
  regionCode: string | null;
  uses24HourClock: boolean;
}
