export const loading = {};
