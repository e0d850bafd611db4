export { priceLine } from './pricing';
