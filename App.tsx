import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary } from './src/components/CrashBoundary';
import { NoticeHost } from './src/components/Notice';
import { useLaunch } from './src/hooks/useLaunch';
import { RuntimeContext } from './src/hooks/useRuntime';
import { Navigation } from './src/navigation/Navigation';
import type { DeviceServices } from './src/services/deviceServices';
import type { Runtime } from './src/store/runtime';
import { PaletteProvider } from './src/theme/PaletteProvider';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactElement {
  return (
    <CrashBoundary>
      <Launcher services={services} />
    </CrashBoundary>
  );
}

function Launcher({ services }: AppProps): ReactElement | null {
  const runtime = useLaunch(services);
  return runtime && <Providers runtime={runtime} />;
}

function Providers({ runtime }: { runtime: Runtime }): ReactElement {
  const appearance = useStore(
    runtime.preferences.store,
    preferences => preferences.appearance,
  );
  return (
    <RuntimeContext value={runtime}>
      <PaletteProvider appearance={appearance}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <Navigation />
              <NoticeHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PaletteProvider>
    </RuntimeContext>
  );
}
