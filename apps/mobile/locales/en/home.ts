export const home = {
  greeting: 'Hello',
  mode: 'Travel or rent',
  travel: 'Travel',
  rent: 'Rent',
  notifications: 'Notifications',
  pointsWorth: 'Worth {{amount}} off a seat or a rental',
  pointsHint: 'Earn 1 point for every 100 MRU paid',
};
