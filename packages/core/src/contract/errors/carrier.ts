export const carrierErrors = {
  towns_locked: [409, 'The towns cannot change once seats are sold.'],
  seat_in_use: [409, 'The layout must keep every sold or held seat.'],
} as const;
