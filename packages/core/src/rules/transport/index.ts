export { bookedParty, changeObstacle, fareCredit, isTripOver } from './changes';
export { expectedTimes } from './offers';
export { REMINDER_MINUTES } from './reminders';
export { MAX_SEATS_PER_BOOKING, MAX_UNPAID_BOOKINGS } from './seats';
export { expectedDeparture } from './stops';
export { hasRoom } from './trip-ranking';
