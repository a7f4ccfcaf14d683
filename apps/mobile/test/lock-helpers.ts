import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPin } from '../src/services/pin-service';
import { createFakeDevice } from './fakes/fake-device';
import { createMemoryRepository } from './fakes/memory-repository';
import { createEntry, createField, TODAY } from './records';
import { flushUpdates, press, renderApp } from './render-app';

export const PIN = '4821';
export const WRONG_PIN = '0000';
export const PRIVATE_NOTE = 'Itchy after lunch';
export const PRIVATE_DIARY = {
  symptomFields: [createField('Itching')],
  entries: [createEntry(TODAY, '13:00', { itching: 6 }, { note: PRIVATE_NOTE })],
};

/** Like `renderApp`, with `pin` stored before the launch. The app starts locked. */
export async function renderAppWithPin({ pin = PIN, diary = {}, settings = {}, ...overrides } = {}) {
  const repository = createMemoryRepository(diary, { disclaimerAccepted: true, ...settings });
  const options = { ...createFakeDevice(), repository, ...overrides };
  await setPin(options, pin);
  return renderApp(options);
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  await flushUpdates();
}

export async function choosePin(pin, repeatedPin = pin) {
  await enterPin(pin);
  await press('Continue');
  await enterPin(repeatedPin);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Suspends the app while the clock moves by `durationMs`, which can be negative, and resumes it. */
export async function leaveApp({ appLifecycle }, durationMs) {
  act(() => appLifecycle.emit('background'));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => appLifecycle.emit('active'));
  await advanceTime(500);
}

/** Launches the app again on the same storage, at the current time. */
export function restartApp(dependencies) {
  screen.unmount();
  return renderApp({ ...dependencies, now: Date.now() });
}

export function createEnrolledBiometrics({ isAccepted }) {
  return { getEnrolledType: async () => 'fingerprint', authenticate: jest.fn(async () => isAccepted) };
}

export async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await enterPin(WRONG_PIN);
}

export function expectLocked() {
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_NOTE, { includeHiddenElements: true })).toBeNull();
}

export function expectToday() {
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.getByText(PRIVATE_NOTE)).toBeOnTheScreen();
}
