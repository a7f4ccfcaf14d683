import { addDays } from '@catkin/core';
import { act, screen } from '@testing-library/react-native';
import { createMemoryRepository } from './fakes/memory-repository';
import { createDays, createDiary, DIARIES, LOW_RATINGS } from './fixtures/analysis-diaries';
import { TODAY } from './records';
import { enterText, flushUpdates, press, renderApp } from './render-app';

const STRONG_SENTENCE = /notably higher after exposure to Egg/;

/** Renders the app and spies on the analysis's loads, which are the only ones that start over three weeks ago. */
async function renderWithLoadSpy(diary, url = '/analysis') {
  const memoryRepository = createMemoryRepository(diary, { disclaimerAccepted: true });
  const loadAnalysis = jest.fn(memoryRepository.listInRange);
  const listInRange = (range) =>
    range.startDate < addDays(TODAY, -21) ? loadAnalysis(range) : memoryRepository.listInRange(range);
  const dependencies = await renderApp({ url, repository: { ...memoryRepository, listInRange } });

  /** Holds back the next load's records until the returned function is called. */
  const delayNextLoad = () => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    loadAnalysis.mockImplementationOnce((range) =>
      memoryRepository.listInRange(range).then((records) => released.then(() => records)),
    );
    return async () => {
      release();
      await flushUpdates();
    };
  };
  return { ...dependencies, loadAnalysis, delayNextLoad };
}

async function selectRange(currentLabel, newLabel) {
  await press(currentLabel);
  await press(newLabel, 'radio');
}

async function openExposureMenu() {
  await press('Today', 'tab');
  await press(/20 April 2027/, 'radio');
  await press('Options for Egg, 08:00');
}

test('switching level or allergen recomputes nothing', async () => {
  const { loadAnalysis } = await renderWithLoadSpy(DIARIES.mixed);
  await press('Scientific', 'radio');
  await press('All allergens');
  await press('Wheat', 'radio');
  expect(loadAnalysis).toHaveBeenCalledTimes(1);
});

test('each tab is computed once, when it is first opened', async () => {
  const { loadAnalysis } = await renderWithLoadSpy(DIARIES.mixed);
  for (const tabName of ['Medication', 'Triggers', 'Medication']) await press(tabName, 'tab');
  expect(loadAnalysis).toHaveBeenCalledTimes(2);
});

test('the Medication tab shows progress, not a result without medication pairs', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.medicationHelps);
  const finishLoad = delayNextLoad();
  await press('Medication', 'tab');
  expect(screen.getByRole('progressbar', { name: 'Analysing your diary' })).toBeOnTheScreen();
  await finishLoad();
  expect(screen.getByText(/notably lower with Cetirizine/)).toBeOnTheScreen();
});

test('the allergen filter stays selected while another tab loads', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.mixed);
  await press('All allergens');
  await press('Wheat', 'radio');
  delayNextLoad();
  await press('Medication', 'tab');
  expect(screen.getByRole('button', { name: 'Wheat' })).toBeOnTheScreen();
});

test('a finding reuses the result', async () => {
  const { loadAnalysis } = await renderWithLoadSpy(DIARIES.strong);
  await press(STRONG_SENTENCE);
  expect(screen.getByRole('heading', { name: 'Egg and Itching' })).toBeOnTheScreen();
  expect(loadAnalysis).toHaveBeenCalledTimes(1);
});

test('progress shows until the result arrives', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.strong, '/');
  const finishLoad = delayNextLoad();
  await press('Analysis', 'tab');
  expect(screen.getByRole('progressbar', { name: 'Analysing your diary' })).toBeOnTheScreen();
  await finishLoad();
  expect(screen.getByText(STRONG_SENTENCE)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { loadAnalysis } = await renderWithLoadSpy(DIARIES.strong, '/');
  loadAnalysis.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await press('Analysis', 'tab');
  await press('Retry');
  expect(screen.getByText(STRONG_SENTENCE)).toBeOnTheScreen();
});

test('a late result for an old range does not replace a newer one', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.strong);
  await press('Scientific', 'radio');
  const finishOldLoad = delayNextLoad();
  await selectRange('Last 90 days', 'Last 365 days');
  await selectRange('Last 365 days', 'Last 30 days');
  await finishOldLoad();
  expect(screen.getByLabelText('n exposed: 7')).toBeOnTheScreen();
});

test('a write on another tab starts no analysis', async () => {
  const { loadAnalysis } = await renderWithLoadSpy(DIARIES.strong);
  await openExposureMenu();
  await press('Delete');
  expect(loadAnalysis).toHaveBeenCalledTimes(1);
});

test('the old result is not shown after a write', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.strong);
  await openExposureMenu();
  await press('Delete');
  delayNextLoad();
  await press('Analysis', 'tab');
  expect(screen.queryByText(STRONG_SENTENCE)).toBeNull();
});

test('an Undo during a run restarts it', async () => {
  const { delayNextLoad } = await renderWithLoadSpy(DIARIES.strong);
  await press('Scientific', 'radio');
  await openExposureMenu();
  await press('Delete');
  const finishOldLoad = delayNextLoad();
  await press('Analysis', 'tab');
  await press('Undo');
  await finishOldLoad();
  expect(screen.getByLabelText('n exposed: 10')).toBeOnTheScreen();
});

test('the analysis follows an edited record', async () => {
  await renderWithLoadSpy(DIARIES.strong);
  await press('Scientific', 'radio');
  await openExposureMenu();
  await press('Edit');
  await press(/^Date and time/);
  await enterText('Time', '18:00');
  await press('Done');
  await press('Save');
  await press('Analysis', 'tab');
  expect(screen.getByLabelText('n exposed: 9')).toBeOnTheScreen();
});

test('a new day moves the range on', async () => {
  const { appLifecycle } = await renderWithLoadSpy(DIARIES.strong);
  await press('Scientific', 'radio');
  await selectRange('Last 90 days', 'Last 30 days');
  jest.setSystemTime(new Date('2027-04-26T07:00'));
  act(() => appLifecycle.emit('active'));
  await flushUpdates();
  expect(screen.getByLabelText('n exposed: 6')).toBeOnTheScreen();
});

test('a filter for an allergen outside the new range is dropped', async () => {
  const oldWheatDays = [...createDays(LOW_RATINGS), ...createDays(LOW_RATINGS), { rating: 2, allergenIds: ['wheat'] }];
  await renderWithLoadSpy(createDiary(oldWheatDays));
  await press('All allergens');
  await press('Wheat', 'radio');
  await selectRange('Last 90 days', 'Last 30 days');
  expect(screen.getByRole('button', { name: 'All allergens' })).toBeOnTheScreen();
});
