import { onDemand } from '@/components/on-demand';

/** Travellers never download it. */
export const CarrierWork = onDemand(async () => (await import('./CarrierRunner')).CarrierRunner);
