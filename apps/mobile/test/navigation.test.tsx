import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createMemoryRepository } from './fakes/memory-repository';
import { createField } from './records';
import { enterText, flushUpdates, openRoute, press, renderApp } from './render-app';

jest.mock('react-native-reanimated/lib/module/hook/useReducedMotion', () => ({
  useReducedMotion: jest.fn(() => false),
}));

test('the tab bar switches between tabs', async () => {
  await renderApp();
  await press('Settings', 'tab');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an unknown link offers a way to Today', async () => {
  await renderApp({ url: '/unknown' });
  await press('Go to Today');
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('the device language applies until the user chooses one', async () => {
  const getLocale = () => ({ languageCodes: ['it', 'de'], regionCode: 'CH', uses24HourClock: true });
  await renderApp({ localization: { getLocale } });
  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

describe('a stack screen', () => {
  const getNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

  test.each([
    ['none', true],
    ['default', false],
  ])('opens with the transition "%s" when reduced motion is %s', async (expectedAnimation, isMotionReduced) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await renderApp();
    await openRoute('/about');
    expect(getNativeScreen().props.stackAnimation).toBe(expectedAnimation);
  });

  test('limits the iOS swipe to the edge, away from the sliders', async () => {
    await renderApp();
    await openRoute('/log/symptoms');
    expect(getNativeScreen().props.fullScreenSwipeEnabled).toBe('false');
  });

  test('with unsaved input cancels the iOS swipe and asks before discarding', async () => {
    await renderApp({ diary: { symptomFields: [createField('Itching')] } });
    await openRoute('/log/symptoms');
    await enterText(/^Note/, 'Sneezing');
    expect(getNativeScreen().props.preventNativeDismiss).toBe(true);
    fireEvent(getNativeScreen(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    await flushUpdates();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an unreadable database', () => {
  async function renderWithOneFailedOpen() {
    const repository = createMemoryRepository({}, { disclaimerAccepted: true });
    jest.spyOn(repository, 'open').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await renderApp({ repository });
  }

  test('shows an error instead of an empty diary', async () => {
    await renderWithOneFailedOpen();
    expect(screen.getByText('Your diary couldn’t be read')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('opens after a successful retry', async () => {
    await renderWithOneFailedOpen();
    await press('Retry');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
