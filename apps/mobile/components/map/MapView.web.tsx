export { BundledMap as MapView } from './BundledMap';
