import { AppState } from 'react-native';
import { nativeAppLifecycle } from './app-lifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  ['extension', 'inactive'],
])('reports the AppState %s as %s', (appState, expectedState) => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(appState);
  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = nativeAppLifecycle.subscribe(() => {});
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
