export { CrashScreen as ErrorBoundary } from '../features/navigation/crash-screen';
export { RootLayout as default } from '../features/navigation/root-layout';

// A link that opens any other screen still has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
