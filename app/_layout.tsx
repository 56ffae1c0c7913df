import '@/global.css';
import '@/lib/i18n';
import { preventAutoHideAsync } from 'expo-splash-screen';

export { ErrorBoundary } from '@/components/shell/Halted';
export { RootLayout as default } from '@/components/shell/RootLayout';

void preventAutoHideAsync();
