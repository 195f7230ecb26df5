import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { version } from '../../app.json';
import type { DeviceServices } from './deviceServices';

// Left alone, NetInfo probes a third party. Corsia asks its own /health instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The services whose libraries run unchanged on every platform. */
export const portableServices: Omit<
  DeviceServices,
  'connectApi' | 'secureStorage' | 'openFolder' | 'DayPicker'
> = {
  appVersion: version,
  clock: {
    now: () => Date.now(),
    schedule(task, delayMs) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  },
  newId: randomUUID,
  openStorage: createAsyncStorage,
  watchNetwork: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  watchForeground(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
