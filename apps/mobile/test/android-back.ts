import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { flushUpdates } from './render-app';

/**
 * Gives `BackHandler` its Android behaviour under both presets: the latest subscriber is asked first.
 * Call it before rendering. The returned function presses back, and resolves to whether the app handled the press.
 */
export function mockAndroidBack() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async function pressBack() {
    const isHandled = await act(async () => [...handlers].reverse().some((handler) => handler()));
    await flushUpdates();
    return isHandled;
  };
}
