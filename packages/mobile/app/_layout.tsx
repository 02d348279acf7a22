export { AppRoot as default } from '../src/components/app/AppRoot';
export { CrashScreen as ErrorBoundary } from '../src/components/app/CrashScreen';
