export { journeysModules } from './modules';
