export { pointsFor, pointsWorth } from './loyalty';
export { chargesOf, priceLine, sumLines } from './pricing';
