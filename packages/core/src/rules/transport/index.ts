export { REMINDER_MINUTES } from './reminders';
export { MAX_SEATS_PER_BOOKING } from './seats';
export { whyUntracked } from './tracking';
export { hasRoom } from './trip-ranking';
