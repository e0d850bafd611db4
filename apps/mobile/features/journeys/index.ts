export { DepartureReminders } from './agenda/DepartureReminders';
export { OfflineOrdersRunner } from './agenda/OfflineOrdersRunner';
export { JourneyNotice, OrderJourneyRow } from './plans/JourneyNotice';
export { OrderOffers } from './plans/OrderOffers';
export { PartyVehicle } from './plans/PartyVehicle';
