export { CheckoutWithOptions as default } from '@/features/journeys/screens/CheckoutWithOptions';
