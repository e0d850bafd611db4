export { TravellerTabs as default } from '@/shell/TravellerTabs';
