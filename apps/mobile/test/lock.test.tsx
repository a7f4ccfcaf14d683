import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  advanceTime,
  enterPin,
  enterWrongPins,
  expectLocked,
  expectToday,
  leaveApp,
  PRIVATE_DIARY,
  renderAppWithPin,
  restartApp,
  WRONG_PIN,
} from './lock-helpers';
import { flushUpdates, press, renderApp } from './render-app';

const DAY_MS = 86_400_000;

describe('at launch', () => {
  test('the diary is locked', async () => {
    await renderAppWithPin({ diary: PRIVATE_DIARY });
    expectLocked();
  });

  test.each(['4821', '482193'])('the last digit of %s opens Today', async (pin) => {
    await renderAppWithPin({ diary: PRIVATE_DIARY, pin });
    await enterPin(pin);
    expectToday();
  });

  test('a mistyped digit can be deleted', async () => {
    await renderAppWithPin({ diary: PRIVATE_DIARY });
    await enterPin('49');
    await press('Delete last digit');
    await enterPin('821');
    expectToday();
  });

  test('a wrong PIN shows the remaining attempts', async () => {
    await renderAppWithPin();
    await enterPin(WRONG_PIN);
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 tries left before a pause.');
  });

  test('a wrong PIN plays the error haptic', async () => {
    const { haptics } = await renderAppWithPin();
    await enterPin(WRONG_PIN);
    expect(haptics.playError).toHaveBeenCalledTimes(1);
  });

  test('a digit typed during the check starts no second attempt', async () => {
    await renderAppWithPin();
    await enterPin(`${WRONG_PIN}0`);
    expect(screen.getByText(/4 tries left/)).toBeOnTheScreen();
  });

  test('a keychain that outlived a reinstall leads to onboarding', async () => {
    const { secureStore } = await renderAppWithPin();
    screen.unmount();
    await renderApp({ secureStore, settings: { disclaimerAccepted: false } });
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  test.each(['/search', '/settings', '/pin?action=remove', '/onboarding', '/unknown'])(
    'to %s at launch shows the lock',
    async (url) => {
      await renderAppWithPin({ diary: PRIVATE_DIARY, url });
      expectLocked();
    },
  );

  test('is ignored while the app is locked', async () => {
    await renderAppWithPin({ diary: PRIVATE_DIARY });
    act(() => router.navigate('/settings'));
    await flushUpdates();
    expectLocked();
  });

  test('is replaced by Today after unlocking', async () => {
    await renderAppWithPin({ diary: PRIVATE_DIARY, url: '/about' });
    await enterPin();
    expectToday();
  });

  test('opens without a PIN', async () => {
    await renderApp({ url: '/about' });
    expect(screen.getByRole('heading', { name: 'About Catkin' })).toBeOnTheScreen();
  });

  test('to the lock opens Today without a PIN', async () => {
    await renderApp({ diary: PRIVATE_DIARY, url: '/lock' });
    expectToday();
  });
});

describe('after five wrong PINs', () => {
  let app;
  beforeEach(async () => {
    app = await renderAppWithPin({ diary: PRIVATE_DIARY });
    await enterWrongPins(5);
  });

  test('the correct PIN is still blocked after 29 s', async () => {
    await advanceTime(29_000);
    await enterPin();
    expectLocked();
  });

  test('the correct PIN unlocks after 30 s', async () => {
    await advanceTime(30_000);
    await enterPin();
    expectToday();
  });

  test('the remaining time counts down', async () => {
    await advanceTime(10_000);
    expect(screen.getByText('Try again in 20 s')).toBeOnTheScreen();
  });

  test('a restart keeps the block', async () => {
    await restartApp(app);
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('a clock set back a day keeps the block', async () => {
    await leaveApp(app, -DAY_MS);
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('a clock set back a day blocks for at most 30 s', async () => {
    jest.setSystemTime(Date.now() - DAY_MS);
    await restartApp(app);
    await advanceTime(30_000);
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });
});

test('a restart keeps the count of wrong PINs', async () => {
  const app = await renderAppWithPin();
  await enterWrongPins(4);
  await restartApp(app);
  await enterPin(WRONG_PIN);
  expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
});
