export { AgentThreadScreen as default } from '@/features/support/desk/AgentThreadScreen';
