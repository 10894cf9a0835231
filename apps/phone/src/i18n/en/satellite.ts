export const satellite = {};
