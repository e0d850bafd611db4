export { AGENCY_SECTIONS } from './desk-sections';
export { RentalHandover } from './handover/HandoverRecord';
export { RentalScreen } from './rentals/RentalScreen';
export { VehicleSearchForm } from './search/VehicleSearchForm';
export { openVehicles } from './search/open-vehicles';
export { SHOWN_TERMS, termWords } from './terms/term-words';
