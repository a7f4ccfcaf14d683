import { screen } from '@testing-library/react-native';
import { createMemoryRepository } from './fakes/memory-repository';
import { press, renderApp } from './render-app';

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
