export { RootFrame as default } from '@/features/shell/RootFrame'
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen'
