import { screen } from '@testing-library/react-native';
import {
  choosePin,
  createEnrolledBiometrics,
  enterPin,
  PIN,
  renderAppWithPin,
  restartApp,
  WRONG_PIN,
} from './lock-helpers';
import { createCustomAllergen, createExposure, createField, TODAY } from './records';
import { press, renderApp } from './render-app';

async function openSettingsWithPin(options) {
  const app = await renderAppWithPin(options);
  await enterPin();
  await press('Settings', 'tab');
  return app;
}

const queryTodayTab = () => screen.queryByRole('tab', { name: 'Today' });

test('My symptoms counts the active and the archived fields', async () => {
  const symptomFields = [createField('Itching'), createField('Cough'), createField('Rash', { archived: true })];
  await renderApp({ url: '/settings', diary: { symptomFields } });
  expect(screen.getByText('2 active, 1 archived')).toBeOnTheScreen();
});

describe('after switching to French', () => {
  beforeEach(async () => {
    const customAllergen = createCustomAllergen('Grandma’s cake');
    const exposures = [createExposure(TODAY, '08:00', 'birch'), createExposure(TODAY, '09:00', customAllergen.id)];
    await renderApp({ url: '/settings', diary: { customAllergens: [customAllergen], exposures } });
    await press(/^Language/);
    await press('Français', 'radio');
  });

  test('the interface is in French', () => {
    expect(screen.getByText('Mes symptômes')).toBeOnTheScreen();
  });

  test('catalogue names are in French', async () => {
    await press('Aujourd’hui', 'tab');
    expect(screen.getAllByText(/bouleau/i)).not.toHaveLength(0);
  });

  test('custom names are unchanged', async () => {
    await press('Aujourd’hui', 'tab');
    expect(screen.getAllByText('Grandma’s cake')).not.toHaveLength(0);
  });
});

describe('the dark appearance', () => {
  async function selectDark() {
    const app = await renderApp({ url: '/settings' });
    await press(/^Appearance/);
    await press('Dark', 'radio');
    return app;
  }

  test('applies to the screens', async () => {
    await selectDark();
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F4F7F5' });
  });

  test('applies to native views', async () => {
    const { appearance } = await selectDark();
    expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('setting a PIN', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ url: '/settings' });
    await press(/^PIN/);
  });

  test('returns to Settings without locking', async () => {
    await choosePin(PIN);
    expect(screen.getByRole('button', { name: 'PIN' })).toHaveTextContent(/On/);
  });

  test('locks the next launch', async () => {
    await choosePin(PIN);
    await restartApp(app);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('needs at least four digits', async () => {
    await enterPin('123');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('ignores a seventh digit', async () => {
    await enterPin('1234567');
    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  test('starts again when the repetition differs', async () => {
    await choosePin(PIN, WRONG_PIN);
    expect(screen.getByText('The two PINs didn’t match. Please start again.')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    jest.spyOn(app.secureStore, 'set').mockRejectedValueOnce(new Error('Injected failure'));
    await choosePin(PIN);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('an existing PIN', () => {
  async function openPinAction(label) {
    const app = await openSettingsWithPin();
    await press(/^PIN/);
    await press(label);
    return app;
  }

  test('can be changed after entering it', async () => {
    const app = await openPinAction('Change PIN');
    await enterPin();
    await choosePin('13579');
    await restartApp(app);
    await enterPin('13579');
    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('can be turned off after entering it', async () => {
    const app = await openPinAction('Turn off PIN');
    await enterPin();
    await restartApp(app);
    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test.each(['Change PIN', 'Turn off PIN'])('refuses "%s" with a wrong PIN', async (label) => {
    await openPinAction(label);
    await enterPin(WRONG_PIN);
    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test('shares its lockout with the lock screen', async () => {
    const app = await openPinAction('Change PIN');
    for (let index = 0; index < 5; index++) await enterPin(WRONG_PIN);
    await restartApp(app);
    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });
});

describe('the biometrics switch', () => {
  test('is hidden without enrolled hardware', async () => {
    await openSettingsWithPin();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('is hidden without a PIN', async () => {
    await renderApp({ url: '/settings', biometrics: createEnrolledBiometrics({ isAccepted: true }) });
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('turns on after a successful prompt', async () => {
    await openSettingsWithPin({ biometrics: createEnrolledBiometrics({ isAccepted: true }) });
    await press('Unlock with fingerprint', 'switch');
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('stays off after a cancelled prompt', async () => {
    await openSettingsWithPin({ biometrics: createEnrolledBiometrics({ isAccepted: false }) });
    await press('Unlock with fingerprint', 'switch');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('turns off without a prompt', async () => {
    const biometrics = createEnrolledBiometrics({ isAccepted: false });
    await openSettingsWithPin({ biometrics, settings: { biometrics: true } });
    await press('Unlock with fingerprint', 'switch');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

test('About repeats the disclaimer', async () => {
  await renderApp({ url: '/settings' });
  await press('About Catkin');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});
