export { supportModules } from './modules';
