// The web build moves whatever two chunks share into everyone's first download. Through this file, staff get one chunk.
export { ManifestScreen } from '../boarding/ManifestScreen';
export { ScanScreen } from '../boarding/ScanScreen';
export { CarrierRunner } from './CarrierRunner';
export { CashRefundsScreen } from '../counter/CashRefundsScreen';
export { CounterSaleScreen } from '../counter/CounterSaleScreen';
export { DriveScreen } from '../drive/DriveScreen';
export { CarrierHomeScreen } from '../timetable/CarrierHomeScreen';
export { EditTripScreen, NewTripScreen } from '../timetable/TripFormScreens';
export { TripScreen } from '../timetable/TripScreen';
