import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from './fakes/fake-device';
import {
  advanceTime,
  createEnrolledBiometrics,
  enterPin,
  enterWrongPins,
  expectLocked,
  expectToday,
  PRIVATE_DIARY,
  renderAppWithPin,
  restartApp,
} from './lock-helpers';
import { enterText, flushUpdates, press } from './render-app';

describe('biometrics', () => {
  const renderWithBiometrics = (isAccepted) =>
    renderAppWithPin({
      diary: PRIVATE_DIARY,
      settings: { biometrics: true },
      biometrics: createEnrolledBiometrics({ isAccepted }),
    });

  test('unlock at launch', async () => {
    await renderWithBiometrics(true);
    await flushUpdates();
    expectToday();
  });

  test('fall back to the PIN after a failure', async () => {
    await renderWithBiometrics(false);
    await enterPin();
    expectToday();
  });

  test('can be tried again from the keypad', async () => {
    const { biometrics } = await renderWithBiometrics(false);
    biometrics.authenticate.mockResolvedValue(true);
    await press('Unlock with fingerprint');
    expectToday();
  });

  test('do not prompt again when the prompt closes', async () => {
    const { appLifecycle, biometrics } = await renderWithBiometrics(false);
    act(() => appLifecycle.emit('inactive'));
    act(() => appLifecycle.emit('active'));
    await advanceTime(1000);
    expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('do not prompt during a lockout', async () => {
    const app = await renderWithBiometrics(false);
    await enterWrongPins(5);
    app.biometrics.authenticate.mockResolvedValue(true);
    await restartApp(app);
    await flushUpdates();
    expectLocked();
  });

  test('do not prompt while the setting is off', async () => {
    const { biometrics } = await renderAppWithPin({ biometrics: createEnrolledBiometrics({ isAccepted: true }) });
    expect(biometrics.authenticate).not.toHaveBeenCalled();
  });

  test('have no key without enrolled hardware', async () => {
    await renderAppWithPin({ settings: { biometrics: true } });
    expect(screen.queryByRole('button', { name: /Unlock with/ })).toBeNull();
  });
});

async function confirmWipe() {
  await press('Delete all data');
  await enterText('Type “DELETE” to confirm', 'DELETE');
  await press('Delete everything');
}

describe('a forgotten PIN', () => {
  test('is explained before anything is deleted', async () => {
    await renderAppWithPin();
    await press('Forgot your PIN?');
    expect(screen.getByText(/can’t be recovered or reset/)).toBeOnTheScreen();
  });

  test('leads through the wipe to onboarding', async () => {
    const { repository } = await renderAppWithPin({ diary: PRIVATE_DIARY });
    await press('Forgot your PIN?');
    await confirmWipe();
    expect(await repository.list('entries')).toEqual([]);
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });
});

describe('an unreadable secure store', () => {
  async function renderWithOneFailedRead() {
    const { secureStore } = createFakeDevice();
    jest.spyOn(secureStore, 'get').mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    await renderAppWithPin({ diary: PRIVATE_DIARY, secureStore });
  }

  test('keeps the diary locked', async () => {
    await renderWithOneFailedRead();
    expect(screen.getByText('Your PIN couldn’t be read')).toBeOnTheScreen();
  });

  test('asks for the PIN after a successful retry', async () => {
    await renderWithOneFailedRead();
    await press('Retry');
    expectLocked();
  });

  test('leads through the wipe to onboarding', async () => {
    await renderWithOneFailedRead();
    await confirmWipe();
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });

  test('keeps the diary locked when it has lost the PIN', async () => {
    const app = await renderAppWithPin({ diary: PRIVATE_DIARY });
    app.secureStore.values.clear();
    await restartApp(app);
    expect(screen.getByText('Your PIN couldn’t be read')).toBeOnTheScreen();
  });

  test('is reported when it fails during a check', async () => {
    const { secureStore } = await renderAppWithPin();
    jest.spyOn(secureStore, 'get').mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    await enterPin();
    expect(screen.getByText('Your PIN couldn’t be checked. Please try again.')).toBeOnTheScreen();
  });
});
