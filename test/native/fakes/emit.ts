/** Loads React Native late, so that the event reaches an app restarted by `jest.resetModules()`. */
export function emit(event: string, body: object) {
  require('react-native').DeviceEventEmitter.emit(event, body);
}
