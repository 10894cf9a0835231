export const sun = {};
