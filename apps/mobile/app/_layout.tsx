export { ErrorScreen as ErrorBoundary } from '@/features/identity/profile/ErrorScreen';
export { RootLayout as default } from '@/shell/RootLayout';
