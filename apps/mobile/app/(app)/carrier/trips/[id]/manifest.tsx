export { ManifestScreen as default } from '@/features/transport/boarding/ManifestScreen';
