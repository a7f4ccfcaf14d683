import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { showToast } from '../src/store/toast-store';
import {
  enterPin,
  expectLocked,
  expectToday,
  leaveApp,
  PRIVATE_DIARY,
  PRIVATE_NOTE,
  renderAppWithPin,
} from './lock-helpers';
import { createField } from './records';
import { flushUpdates, press, renderApp } from './render-app';

async function renderUnlocked() {
  const app = await renderAppWithPin({ diary: PRIVATE_DIARY });
  await enterPin();
  return app;
}

describe('on resume', () => {
  test('the app stays unlocked after 59 s', async () => {
    await leaveApp(await renderUnlocked(), 59_999);
    expectToday();
  });

  test('the app locks after 60 s', async () => {
    await leaveApp(await renderUnlocked(), 60_000);
    expectLocked();
  });

  test('the app locks when the clock was set back', async () => {
    await leaveApp(await renderUnlocked(), -1000);
    expectLocked();
  });

  test('the app never locks without a PIN', async () => {
    await leaveApp(await renderApp({ diary: PRIVATE_DIARY }), 120_000);
    expectToday();
  });

  test('unlocking leads to Today from another day and tab', async () => {
    const app = await renderUnlocked();
    await press('Previous day');
    await press('Settings', 'tab');
    await leaveApp(app, 60_000);
    await enterPin();
    expectToday();
  });

  test('the lock removes an open dialog', async () => {
    const app = await renderUnlocked();
    await press('Settings', 'tab');
    await press('Delete all data');
    await leaveApp(app, 60_000);
    expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
  });

  test('the lock removes a toast', async () => {
    const app = await renderUnlocked();
    act(() => showToast({ message: PRIVATE_NOTE }));
    await leaveApp(app, 60_000);
    expectLocked();
  });
});

describe('a changed form', () => {
  const listRatings = () => screen.getAllByRole('adjustable').map(({ props }) => props['aria-valuenow']);

  beforeEach(async () => {
    const symptomFields = ['Itching', 'Cough', 'Rash'].map((name) => createField(name));
    const app = await renderAppWithPin({ diary: { symptomFields } });
    await enterPin();
    act(() => router.push('/log/symptoms'));
    for (const slider of await screen.findAllByRole('adjustable')) {
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }
    await leaveApp(app, 120_000);
  });

  test('does not prevent the lock', () => {
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText(/Itching|Discard/, { includeHiddenElements: true })).toBeNull();
  });

  test('is offered intact on Today after unlocking', async () => {
    await enterPin();
    await press('Continue your draft');
    expect(listRatings()).toEqual([1, 1, 1]);
  });

  test('still asks before discarding after unlocking', async () => {
    await enterPin();
    await press('Continue your draft');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the app switcher', () => {
  const queryCover = () => screen.queryByRole('heading', { name: 'Catkin' });

  test.each(['inactive', 'background'])('sees a cover as soon as the app is %s', async (state) => {
    const { appLifecycle } = await renderUnlocked();
    act(() => appLifecycle.emit(state));
    expect(queryCover()).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE_NOTE)).toBeNull();
  });

  test('sees no cover without a PIN', async () => {
    const { appLifecycle } = await renderApp({ diary: PRIVATE_DIARY });
    act(() => appLifecycle.emit('inactive'));
    expect(queryCover()).toBeNull();
  });

  test('keeps its cover while the lock replaces the diary', async () => {
    const { appLifecycle } = await renderUnlocked();
    act(() => appLifecycle.emit('background'));
    jest.setSystemTime(Date.now() + 60_000);
    act(() => appLifecycle.emit('active'));
    await flushUpdates();
    expect(queryCover()).toBeOnTheScreen();
  });

  test('is protected by the system with a PIN', async () => {
    const { screenPrivacy } = await renderAppWithPin();
    expect(screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
  });

  test('is not protected by the system without a PIN', async () => {
    const { screenPrivacy } = await renderApp();
    expect(screenPrivacy.setEnabled).not.toHaveBeenCalledWith(true);
  });

  test('releases the system protection on unmount, so that a new activity can acquire it', async () => {
    const { screenPrivacy } = await renderAppWithPin();
    screen.unmount();
    expect(screenPrivacy.setEnabled).toHaveBeenLastCalledWith(false);
  });

  test('reports a system protection that fails', async () => {
    await renderAppWithPin({ screenPrivacy: { setEnabled: () => Promise.reject(new Error('Missing activity')) } });
    await enterPin();
    expect(screen.getByText(/may be visible in the app switcher/)).toBeOnTheScreen();
  });
});
