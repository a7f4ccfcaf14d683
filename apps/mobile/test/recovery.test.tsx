import { fireEvent, screen } from '@testing-library/react-native';
import * as screenHeader from '../src/components/ScreenHeader';
import * as sheetHeader from '../src/components/overlay/SheetHeader';
import * as dayHeader from '../src/screens/day/DayHeader';
import * as keypad from '../src/screens/lock/Keypad';
import * as stepLayout from '../src/screens/onboarding/StepLayout';
import { enterPin, expectLocked, expectToday, PRIVATE_DIARY, renderAppWithPin } from './lock-helpers';
import { enterText, openRoute, press, renderApp } from './render-app';

afterEach(() => jest.restoreAllMocks());

describe('after a render error', () => {
  /** Makes the component throw until the returned spy is restored. React logs each caught error. */
  function breakComponent(module, componentName) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return jest.spyOn(module, componentName).mockImplementation(() => {
      throw new Error('Injected render error');
    });
  }

  async function recoverFrom(spy) {
    spy.mockRestore();
    await press('Go to Today');
  }

  test('in a stack screen, Today opens', async () => {
    await renderApp({ diary: PRIVATE_DIARY });
    const spy = breakComponent(screenHeader, 'ScreenHeader');
    await openRoute('/about');
    await recoverFrom(spy);
    expectToday();
  });

  test('in a screen that a link opened, Today opens', async () => {
    const spy = breakComponent(screenHeader, 'ScreenHeader');
    await renderApp({ diary: PRIVATE_DIARY, url: '/about' });
    await recoverFrom(spy);
    expectToday();
  });

  test('in Today itself, Today opens', async () => {
    const spy = breakComponent(dayHeader, 'DayHeader');
    await renderApp({ diary: PRIVATE_DIARY });
    await recoverFrom(spy);
    expectToday();
  });

  test('in a sheet, Today opens instead of the selected day', async () => {
    await renderApp({ diary: PRIVATE_DIARY });
    await press('Previous day');
    const spy = breakComponent(sheetHeader, 'SheetHeader');
    await press('Settings', 'tab');
    await press(/Language/);
    await recoverFrom(spy);
    expectToday();
  });

  test('in the lock, the diary stays locked', async () => {
    const spy = breakComponent(keypad, 'Keypad');
    await renderAppWithPin({ diary: PRIVATE_DIARY });
    await recoverFrom(spy);
    expectLocked();
  });

  test('in onboarding, onboarding opens', async () => {
    const spy = breakComponent(stepLayout, 'StepLayout');
    await renderApp({ settings: { disclaimerAccepted: false } });
    await recoverFrom(spy);
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });
});

describe('a failed reload after a successful write', () => {
  const failNextReload = ({ repository }) => jest.spyOn(repository, 'open').mockRejectedValueOnce(new Error('EIO'));

  async function saveEntry(app) {
    await openRoute('/log/symptoms');
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await enterText(/^Note/, 'Sneezing');
    failNextReload(app);
    await press('Save');
  }

  test('is not reported as a failed write', async () => {
    await saveEntry(await renderApp({ diary: PRIVATE_DIARY }));
    expect(screen.getByText('Your diary couldn’t be read')).toBeOnTheScreen();
    await press('Retry');
    expect(screen.queryByText(/nothing has changed/)).toBeNull();
  });

  test('shows the saved record on Today after Retry', async () => {
    await saveEntry(await renderApp({ diary: PRIVATE_DIARY }));
    await press('Retry');
    expectToday();
    expect(screen.getByText('Sneezing')).toBeOnTheScreen();
    expect(screen.queryByText('Continue your draft')).toBeNull();
  });

  test('asks for the PIN after Retry', async () => {
    const app = await renderAppWithPin({ diary: PRIVATE_DIARY });
    await enterPin();
    await saveEntry(app);
    await press('Retry');
    expectLocked();
  });

  test('keeps an unsaved draft', async () => {
    const app = await renderApp({ diary: PRIVATE_DIARY });
    await openRoute('/log/symptoms');
    await enterText(/^Note/, 'In the park');
    await openRoute('/settings');
    await press(/Appearance/);
    failNextReload(app);
    await press('Dark', 'radio');
    await press('Retry');
    await press(/Continue your draft/);
    expect(screen.getByDisplayValue('In the park')).toBeOnTheScreen();
  });
});
