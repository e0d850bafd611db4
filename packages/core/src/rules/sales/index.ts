export { pointsFor, pointsWorth } from './loyalty';
export { priceLine, sumLines } from './pricing';
