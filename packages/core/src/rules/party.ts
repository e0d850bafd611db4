/** The most people that one search or one booking is for. */
export const MAX_PARTY_SIZE = 9;
