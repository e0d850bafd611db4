export const rentalErrors = {} as const;
