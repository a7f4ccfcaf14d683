import { screen } from '@testing-library/react-native';
import { mockAndroidBack } from './android-back';
import backup from './fixtures/backup-v1.json';
import { choosePin, enterPin, leaveApp, PIN, restartApp } from './lock-helpers';
import { enterText, flushUpdates, press, renderApp } from './render-app';

const renderFirstRun = (options) => renderApp({ settings: { disclaimerAccepted: false }, ...options });
const listFieldNames = async ({ repository }) => (await repository.list('symptomFields')).map(({ name }) => name);
const getTodayTab = () => screen.getByRole('tab', { selected: true });

async function renderLastStep({ pin } = {}) {
  const app = await renderFirstRun();
  await press('Continue');
  await press('I understand');
  if (pin) {
    await press('Set a PIN');
    await choosePin(pin);
  }
  await press(pin ? 'Continue' : 'Skip');
  return app;
}

describe('a first run', () => {
  test.each(['/', '/settings', '/unknown'])('shows onboarding at %s', async (url) => {
    await renderFirstRun({ url });
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });

  test('leads to an empty day', async () => {
    await renderLastStep();
    await press('Skip');
    expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
  });

  test('creates no allergen, field or record', async () => {
    const { repository } = await renderLastStep();
    await press('Skip');
    expect(new Set(Object.values(await repository.countRecords()))).toEqual(new Set([0]));
  });

  test('is not repeated after a restart', async () => {
    const app = await renderLastStep();
    await press('Skip');
    await restartApp(app);
    expect(getTodayTab()).toBeOnTheScreen();
  });
});

describe('the language', () => {
  test('starts as the device’s', async () => {
    const getLocale = () => ({ languageCodes: ['es'], regionCode: 'ES', uses24HourClock: true });
    await renderFirstRun({ localization: { getLocale } });
    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  test('switches as soon as it is chosen', async () => {
    await renderFirstRun();
    await press('Deutsch', 'radio');
    expect(screen.getByText('Willkommen bei Catkin')).toBeOnTheScreen();
  });
});

describe('the disclaimer', () => {
  beforeEach(async () => {
    await renderFirstRun();
    await press('Continue');
  });

  test('says what to do in an emergency', () => {
    expect(screen.getByText(/call your emergency number/)).toBeOnTheScreen();
  });

  test('cannot be skipped', () => {
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });
});

test('Android back returns to the previous step', async () => {
  const pressBack = mockAndroidBack();
  await renderFirstRun();
  await press('Continue');
  await pressBack();
  expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
});

describe('a PIN set during onboarding', () => {
  test('is not asked for again before Today', async () => {
    await renderLastStep({ pin: PIN });
    await press('Skip');
    expect(getTodayTab()).toBeOnTheScreen();
  });

  test('locks an interrupted onboarding', async () => {
    await restartApp(await renderLastStep({ pin: PIN }));
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('unlocks to the step that was open', async () => {
    await leaveApp(await renderLastStep({ pin: PIN }), 60_000);
    await enterPin();
    expect(screen.getByText('Add your first symptom')).toBeOnTheScreen();
  });
});

describe('the first symptoms', () => {
  let app;
  beforeEach(async () => {
    app = await renderLastStep();
    await press('Sneezing', 'checkbox');
  });

  test('are the ticked and the typed names', async () => {
    await enterText('Or name your own', ' Tingling lips ');
    await press('Start my diary');
    expect(await listFieldNames(app)).toEqual(['Sneezing', 'Tingling lips']);
  });

  test('include a name once when it is both ticked and typed', async () => {
    await enterText('Or name your own', 'sneezing');
    await press('Start my diary');
    expect(await listFieldNames(app)).toEqual(['Sneezing']);
  });

  test('refuse a name of 41 characters', async () => {
    await enterText('Or name your own', 'a'.repeat(41));
    await press('Start my diary');
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
  });

  test('are not duplicated by a retry after a failed write', async () => {
    jest.spyOn(app.repository, 'updateSettings').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await press('Start my diary');
    await press('Start my diary');
    expect(await listFieldNames(app)).toEqual(['Sneezing']);
  });
});

describe('restoring a backup', () => {
  const text = JSON.stringify({ ...backup, settings: { ...backup.settings, language: 'en' } });
  const file = { byteCount: text.length, readText: async () => text };

  async function restoreBackup({ files }) {
    files.pick.mockResolvedValue(file);
    await press('Restore from a backup');
    await press('Restore diary');
    await flushUpdates();
  }

  test('completes onboarding', async () => {
    await restoreBackup(await renderLastStep());
    await press('Done');
    expect(getTodayTab()).toBeOnTheScreen();
  });

  test('keeps the PIN that was just set', async () => {
    const app = await renderLastStep({ pin: PIN });
    await restoreBackup(app);
    await restartApp(app);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('keeps the diary when onboarding is interrupted and repeated', async () => {
    const app = await renderLastStep();
    jest.spyOn(app.repository, 'updateSettings').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await restoreBackup(app);
    await restartApp(app);
    for (const label of ['Continue', 'I understand', 'Skip', 'Skip']) await press(label);
    expect(await app.repository.list('entries')).toHaveLength(backup.entries.length);
  });

  test('confirms a file that was picked while the app locked only after unlocking', async () => {
    const app = await renderLastStep({ pin: PIN });
    let resolvePick;
    app.files.pick.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
    await press('Restore from a backup');
    await leaveApp(app, 60_000);
    resolvePick(file);
    await flushUpdates();
    expect(screen.queryByText('Restore this backup?', { includeHiddenElements: true })).toBeNull();
    await enterPin();
    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });
});
