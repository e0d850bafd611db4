export { addressIn, companyName, placeName, type Named, type WithOffices } from './company-names';
