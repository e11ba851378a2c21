export const MAX_ROUTE_LABEL_LENGTH = 40;
export const MAX_MOMENT_LABEL_LENGTH = 60;
export const MAX_NOTE_TITLE_LENGTH = 80;
export const MAX_NOTE_BODY_LENGTH = 5000;
