import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/screens/app/AppProviders';
import { resetUiStores } from '../src/store/create-ui-store';
import { createFakeDevice } from './fakes/fake-device';
import { createMemoryRepository } from './fakes/memory-repository';
import { TODAY } from './records';

/**
 * Renders the real routes over fakes, past onboarding unless `settings` says otherwise, and returns the dependencies.
 * Other options replace a dependency; passing on an earlier call's result restarts the app on the same data.
 */
export async function renderApp({ diary = {}, settings = {}, url = '/', now = `${TODAY}T20:10`, ...overrides } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  resetUiStores();
  const dependencies = {
    ...createFakeDevice(),
    repository: createMemoryRepository(diary, { disclaimerAccepted: true, ...settings }),
    ...overrides,
  };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await flushUpdates();
  return dependencies;
}

/** Runs pending promises and zero-delay timers. A load can start another, so it takes several rounds. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function openRoute(href) {
  act(() => router.push(href));
  await flushUpdates();
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
