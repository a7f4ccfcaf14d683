import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeDevice } from './fakes/fake-device';
import { createMemoryRepository } from './fakes/memory-repository';
import { createEntry, createField, createFood, TODAY } from './records';
import { flushUpdates, press, renderApp } from './render-app';

const OLD_MEAL = createFood('2026-06-01', '12:00', 'Paella');
const DIARY = {
  symptomFields: [createField('Itching')],
  entries: [
    createEntry('2027-03-01', '08:00', { itching: 9 }),
    createEntry(TODAY, '08:00', { itching: 4 }, { note: 'Slept badly' }),
  ],
};

const renderShareScreen = (options) => renderApp({ diary: DIARY, url: '/share', ...options });
const getSharedFile = ({ files }) => files.share.mock.calls[0][0];
const finishTask = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function share(buttonName = 'Share report') {
  await press(buttonName);
  await finishTask();
}

/** Presses without running timers, so that the task is still running afterwards. */
async function startSharing() {
  fireEvent.press(await screen.findByRole('button', { name: 'Share report' }));
}

test('says what the file holds, and that it is not encrypted', async () => {
  await renderShareScreen();

  expect(await screen.findByText('2 entries on 2 days')).toBeOnTheScreen();
  expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
});

test('a report for the last 30 days covers that range only', async () => {
  const dependencies = await renderShareScreen();

  await press('Last 90 days');
  await press('Last 30 days', 'radio');
  await share();

  expect(getSharedFile(dependencies).text).toContain('Itching 4/10');
  expect(getSharedFile(dependencies).text).not.toContain('Itching 9/10');
});

test('leaves notes out by default', async () => {
  const dependencies = await renderShareScreen();

  await share();

  expect(getSharedFile(dependencies).text).not.toContain('Slept badly');
});

test('includes notes once the switch is on', async () => {
  const dependencies = await renderShareScreen();

  await press(/Include my notes/, 'switch');
  await share();

  expect(getSharedFile(dependencies).text).toContain('Slept badly');
});

test('shares a spreadsheet when that format is chosen', async () => {
  const dependencies = await renderShareScreen();

  await press(/Spreadsheet/, 'radio');
  await share('Share spreadsheet');

  expect(getSharedFile(dependencies)).toMatchObject({
    name: 'catkin-diary-2027-01-23-2027-04-22.csv',
    mimeType: 'text/csv',
  });
});

test('shows progress while the file is built', async () => {
  await renderShareScreen();

  await startSharing();

  expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toBeOnTheScreen();
  await finishTask();
});

test('Cancel opens no share sheet and shows no error', async () => {
  const { files } = await renderShareScreen();

  await startSharing();
  await press('Cancel');
  await finishTask();

  expect(files.share).not.toHaveBeenCalled();
  expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
});

test('leaving the screen opens no share sheet', async () => {
  const { files } = await renderShareScreen({ url: '/' });
  act(() => router.push('/share'));
  await flushUpdates();

  await startSharing();
  await press('Back');
  await finishTask();

  expect(files.share).not.toHaveBeenCalled();
});

test('a failed share says so, and can be repeated', async () => {
  const { files } = createFakeDevice();
  files.share.mockRejectedValueOnce(new Error('No space left on device'));
  await renderShareScreen({ files });

  await share();
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();

  await share();
  expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
});

test('an empty diary has nothing to share', async () => {
  await renderShareScreen({ diary: {} });

  expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share report' })).toBeNull();
});

test('an empty range offers the whole diary', async () => {
  await renderShareScreen({ diary: { foods: [OLD_MEAL] } });

  await press('Choose the whole diary');

  expect(await screen.findByText('1 entry on 1 day')).toBeOnTheScreen();
});

test('a failed read shows an error, not an empty state', async () => {
  const repository = createMemoryRepository(DIARY, { disclaimerAccepted: true });
  await renderShareScreen({ repository: { ...repository, listInRange: () => Promise.reject(new Error('I/O error')) } });

  expect(await screen.findByRole('heading', { name: 'Your diary couldn’t be read' })).toBeOnTheScreen();
});
