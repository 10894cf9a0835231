export const level = {};
