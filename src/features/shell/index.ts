export { CrashScreen } from './components/CrashScreen';
export { RootLayout } from './components/RootLayout';
export { TabsLayout } from './components/TabsLayout';
