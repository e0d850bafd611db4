export { SUPPORT_SECTIONS } from './desk-sections';
