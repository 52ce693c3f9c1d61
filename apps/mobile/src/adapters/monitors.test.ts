import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { appState, createNetworkMonitor } from './monitors';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it("turns off NetInfo's requests to a third party", () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reports `inactive` followed by `background` as one change', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  ['active', 'inactive', 'background', 'active'].forEach(emitStatus);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
