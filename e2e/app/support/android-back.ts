import { BackHandler, DeviceEventEmitter } from 'react-native';

/** `wasHandled` is false when the app leaves the press to Android, which moves it to the background. */
export function pressAndroidBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  DeviceEventEmitter.emit('hardwareBackPress');
  const wasHandled = exitApp.mock.calls.length === 0;
  exitApp.mockRestore();
  return { wasHandled };
}
