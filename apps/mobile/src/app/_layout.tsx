export { AppErrorScreen as ErrorBoundary } from '@/features/account';
export { RootLayout as default } from '@/features/shell';
