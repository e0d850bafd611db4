export const fleetErrors = {} as const;
