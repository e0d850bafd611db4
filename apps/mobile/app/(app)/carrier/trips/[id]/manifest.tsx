export { ManifestScreen as default } from '@/features/carrier/lazy-screens';
