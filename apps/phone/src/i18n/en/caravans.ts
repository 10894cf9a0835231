export const caravans = {};
