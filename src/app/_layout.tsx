export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/features/shell';

/** A link to a pushed screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
