export const GPS_LOST_MS = 30_000;
export const GOOD_ACCURACY_M = 15;
export const MAX_ACCURACY_M = 50;
export const MAX_IMPLIED_SPEED_MPS = 350;
export const MAX_SMOOTHNESS = 100;
export const SMOOTHNESS_VARIANCE_FACTOR = 100;
