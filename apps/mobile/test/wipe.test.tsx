import { screen } from '@testing-library/react-native';
import { useRangeStore } from '../src/store/range-store';
import { enterPin, PRIVATE_DIARY, PRIVATE_NOTE, renderAppWithPin, restartApp } from './lock-helpers';
import { enterText, press } from './render-app';

const CONFIRMATION_LABEL = 'Type “DELETE” to confirm';
let app;

beforeEach(async () => {
  app = await renderAppWithPin({ diary: PRIVATE_DIARY });
  await enterPin();
  await press('Settings', 'tab');
  await press('Delete all data');
});

async function confirmWipe(typedText = 'DELETE') {
  await enterText(CONFIRMATION_LABEL, typedText);
  await press('Delete everything');
}

test('another word deletes nothing', async () => {
  await confirmWipe('DELET');
  expect(await app.repository.list('entries')).toEqual(PRIVATE_DIARY.entries);
});

test('the word is accepted in lower case and with spaces around it', async () => {
  await confirmWipe(' delete ');
  expect(await app.repository.list('entries')).toEqual([]);
});

test('a wipe returns to onboarding', async () => {
  await confirmWipe();
  expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
});

test('a wipe removes the PIN', async () => {
  await confirmWipe();
  expect(app.secureStore.values.size).toBe(0);
});

test('a wipe removes the cached files', async () => {
  await confirmWipe();
  expect(app.files.clearCache).toHaveBeenCalled();
});

test('a wipe resets the UI stores', async () => {
  useRangeStore.setState({ selection: { kind: 'all' } });
  await confirmWipe();
  expect(useRangeStore.getState()).toEqual(useRangeStore.getInitialState());
});

test('no cached record shows after a wipe, even before the next read finishes', async () => {
  await confirmWipe();
  jest.spyOn(app.repository, 'listInRange').mockReturnValue(new Promise(() => {}));
  for (const label of ['Continue', 'I understand', 'Skip', 'Skip']) await press(label);
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_NOTE)).toBeNull();
});

describe.each([
  ['files', 'clearCache'],
  ['repository', 'eraseAll'],
])('when %s.%s fails', (dependencyName, method) => {
  beforeEach(async () => {
    jest.spyOn(app[dependencyName], method).mockRejectedValueOnce(new Error('Injected failure'));
    await confirmWipe();
  });

  test('the dialog says so', () => {
    expect(screen.getByText(/couldn’t be deleted and is unchanged/)).toBeOnTheScreen();
  });

  test('the diary is whole and keeps its PIN', async () => {
    await restartApp(app);
    await enterPin();
    expect(screen.getByText(PRIVATE_NOTE)).toBeOnTheScreen();
  });

  test('a second attempt completes the wipe', async () => {
    await press('Delete everything');
    expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
  });
});

test('a PIN record that cannot be deleted does not lock the empty diary', async () => {
  jest.spyOn(app.secureStore, 'delete').mockRejectedValueOnce(new Error('Injected failure'));
  await confirmWipe();
  await restartApp(app);
  expect(screen.getByText('Welcome to Catkin')).toBeOnTheScreen();
});
