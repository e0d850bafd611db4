export { AgentThreadScreen as default } from '@/features/support/agent/AgentThreadScreen';
