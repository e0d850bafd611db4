const PAGE_SIZE = 10;

// The Bookings and Payments tabs ask with these, and their first pages are stored ahead under the same keys.
export const PAST_ORDERS = { query: { when: 'past', limit: PAGE_SIZE } };
export const RECENT_PAYMENTS = { query: { limit: PAGE_SIZE } };
