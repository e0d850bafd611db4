export { ErrorScreen as ErrorBoundary } from '@/features/profile/ErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';
