export const MAX_FILE_BYTES = 1_000_000_000;
export const MAX_NESTING_DEPTH = 16;
export const MAX_STRING_LENGTH = 20_000;
/** Bounds what the parser holds at once: one flight without its points, and unknown fields. */
export const MAX_RETAINED_CHARACTERS = 2_000_000;
