export { pointsFor } from './loyalty';
export { priceLine, sumLines } from './pricing';
