export { bookedParty, changeObstacle, fareCredit, isTripOver } from './changes';
export { expectedTimes } from './offers';
export { REMINDER_MINUTES } from './reminders';
export { MAX_SEATS_PER_BOOKING } from './seats';
export { expectedDeparture } from './stops';
export { hasRoom } from './trip-ranking';
