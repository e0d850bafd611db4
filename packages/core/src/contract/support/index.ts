export { supportErrors } from './errors';
