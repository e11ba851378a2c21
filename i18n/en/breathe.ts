export const breathe = {};
