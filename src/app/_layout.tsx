export { AppNavigator as default } from '@/features/shell/AppNavigator';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
