import { emit } from './emit';

let isConnected = true;
const state = () => ({ type: isConnected ? 'wifi' : 'none', isConnected });

/** NetInfo's native module. */
export const network = {
  setConnected(connected: boolean) {
    isConnected = connected;
    emit('netInfo.networkStatusDidChange', state());
  },
  reset() {
    isConnected = true;
  },
  module: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => state(),
  },
};
