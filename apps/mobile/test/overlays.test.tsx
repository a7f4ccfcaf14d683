import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { DURATION_MS } from '../src/constants/motion';
import { setImportStep } from '../src/store/import-store';
import { showToast } from '../src/store/toast-store';
import { mockAndroidBack } from './android-back';
import { advanceTime, enterPin, expectLocked, leaveApp, PRIVATE_DIARY, renderAppWithPin } from './lock-helpers';
import { enterText, openRoute, press, renderApp } from './render-app';

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('Android back', () => {
  let pressBack;
  beforeEach(() => {
    pressBack = mockAndroidBack();
  });

  test.each([
    ['sheet', /Language/],
    ['dialog', 'Delete all data'],
  ])('closes a %s and stays on its screen', async (_type, buttonName) => {
    await renderApp({ url: '/settings' });
    await press(buttonName);
    await pressBack();
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('closes only the topmost of two overlays', async () => {
    await renderApp({ url: '/settings' });
    await press('Delete all data');
    act(() => setImportStep({ name: 'unreadable' }));
    await pressBack();
    expect(queryHeading('Delete all data?')).toBeOnTheScreen();
  });

  test('does not close the progress of an import', async () => {
    await renderApp({ url: '/settings' });
    act(() => setImportStep({ name: 'importing', fraction: 0.5 }));
    expect(await pressBack()).toBe(true);
    expect(queryHeading('Importing your backup')).toBeOnTheScreen();
  });

  describe('on a changed form', () => {
    beforeEach(async () => {
      await renderApp({ diary: PRIVATE_DIARY });
      await openRoute('/log/symptoms');
      await enterText(/^Note/, 'Sneezing');
      await pressBack();
    });

    test('asks before discarding', () => {
      expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
    });

    test('keeps the input when it is pressed again', async () => {
      await pressBack();
      expect(screen.getByDisplayValue('Sneezing')).toBeOnTheScreen();
    });
  });

  test('leaves the app from the lock instead of returning to the diary', async () => {
    const app = await renderAppWithPin({ diary: PRIVATE_DIARY });
    await enterPin();
    await openRoute('/about');
    await leaveApp(app, 60_000);
    expect(await pressBack()).toBe(false);
    expectLocked();
  });
});

describe('a screen reader', () => {
  test.each([
    [/Language/, 'Language'],
    ['Delete all data', 'Delete all data?'],
  ])('moves to the title of the overlay that %s opens', async (buttonName, title) => {
    const { screenReader } = await renderApp({ url: '/settings' });
    await press(buttonName);
    await advanceTime(DURATION_MS.slow);
    expect(screenReader.focusElement.mock.lastCall[0].props.children).toBe(title);
  });

  test('cannot reach the screen behind an overlay', async () => {
    await renderApp({ url: '/settings' });
    await press('Delete all data');
    expect(queryHeading('Settings')).toBeNull();
  });

  test('closes an overlay with the escape gesture', async () => {
    await renderApp({ url: '/settings' });
    await press('Delete all data');
    fireEvent(queryHeading('Delete all data?'), 'accessibilityEscape');
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});

test('a dialog scrolls to its input and buttons when the keyboard opens', async () => {
  await renderApp({ url: '/settings' });
  await press('Delete all data');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test.each([
  [8000, false],
  [30_000, true],
])('a toast with an action stays for %d ms when isScreenReaderEnabled is %s', async (timeoutMs, isEnabled) => {
  await renderApp({ screenReader: { isEnabled: async () => isEnabled } });
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
  await advanceTime(timeoutMs - 100);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(100);
  expect(screen.queryByText('Undo')).toBeNull();
});
