export { pointsFor } from './loyalty';
export { priceLine } from './pricing';
