export const carrier = {};
