import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { phone } from './fakes/phone';

// The libraries that hold data run their real JavaScript over the fakes. The
// factories close over one `phone`, so its contents outlive
// `jest.resetModules()` as a real phone's outlive a restart.
const nativeModules = {
  ...NativeModules,
  ReactNativeBlobUtil: { ...phone.disk.module, ...phone.downloads.module },
  RNAsyncStorage: phone.databases.module,
  RNCConfigModule: { getConfig: () => ({ config: phone.settings }) },
  RNCDatePicker: phone.dateDialog.module,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: phone.network.module,
  RNCTimePicker: {},
};
jest.doMock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: nativeModules,
}));
jest.doMock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () =>
    function SensitiveInfo() {
      return phone.keychain.module;
    },
}));
jest.doMock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
// The preset's native module lacks Android's touch feedback.
jest.doMock('expo-haptics');

// The libraries that only draw use their own mocks.
jest.doMock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.doMock('react-native-localize', () =>
  require('react-native-localize/mock'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

// The preset has already loaded React Native over its own native modules.
jest.resetModules();
jest.doMock('./fakes/phone', () => ({ phone }));

beforeEach(phone.reset);
