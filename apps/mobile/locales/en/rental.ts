export const rental = {};
