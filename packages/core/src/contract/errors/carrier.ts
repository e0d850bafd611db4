export const carrierErrors = {} as const;
