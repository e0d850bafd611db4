export { GuardedStack as default } from '@/shell/AppLayout';
