import { act, screen } from '@testing-library/react-native';
import { createEntry, createField, createFood, TODAY, YESTERDAY } from './records';
import { flushUpdates, press, renderApp } from './render-app';

const symptomFields = [createField('Itching'), createField('Sneezing')];
const getHeading = (name) => screen.getByRole('heading', { name });

async function resumeAt(appLifecycle, time) {
  act(() => appLifecycle.emit('background'));
  jest.setSystemTime(new Date(time));
  act(() => appLifecycle.emit('active'));
  await flushUpdates();
}

describe('the header', () => {
  test('the previous arrow shows yesterday’s records', async () => {
    await renderApp({ diary: { foods: [createFood(YESTERDAY, '08:00', 'Muesli')] } });
    await press('Previous day');
    expect(getHeading('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  test('the next arrow is disabled on today', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('the next arrow leads from yesterday to today', async () => {
    await renderApp();
    await press('Previous day');
    await press('Next day');
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test.each([
    ['Back to today', 'button'],
    ['Today', 'tab'],
  ])('the %s %s leaves a past day', async (name, role) => {
    await renderApp();
    await press('Monday, 19 April 2027', 'radio');
    await press(name, role);
    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('the week strip', () => {
  test('opens the chosen day', async () => {
    await renderApp();
    await press('Monday, 19 April 2027', 'radio');
    expect(getHeading('19 Apr')).toBeOnTheScreen();
  });

  test('gives the highest rating across a day’s entries and fields', async () => {
    const entries = [
      createEntry(YESTERDAY, '08:00', { itching: 2, sneezing: 7 }),
      createEntry(YESTERDAY, '20:00', { itching: 4 }),
    ];
    await renderApp({ diary: { symptomFields, entries } });
    expect(screen.getByRole('radio', { name: /21 April 2027, highest rating 7 of 10/ })).toBeOnTheScreen();
  });

  test('disables future days', async () => {
    await renderApp();
    expect(screen.getByRole('radio', { name: 'Friday, 23 April 2027' })).toBeDisabled();
  });
});

describe('a change of date', () => {
  test('midnight moves Today on', async () => {
    await renderApp({ now: `${TODAY}T23:59:50` });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByText('Friday, 23 April')).toBeOnTheScreen();
  });

  test('a record logged after an overnight resume has the new date', async () => {
    const { appLifecycle, repository } = await renderApp({ diary: { symptomFields }, now: `${TODAY}T23:50` });
    await resumeAt(appLifecycle, '2027-04-23T07:00');
    await press('Log: No symptoms');
    expect(await repository.list('entries')).toMatchObject([{ timestamp: expect.stringMatching(/^2027-04-23T07:00/) }]);
  });

  test('an overnight resume leaves a past day', async () => {
    const { appLifecycle } = await renderApp();
    await press('Previous day');
    await resumeAt(appLifecycle, '2027-04-23T07:00');
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('a resume on the same date keeps a past day', async () => {
    const { appLifecycle } = await renderApp();
    await press('Previous day');
    await resumeAt(appLifecycle, `${TODAY}T21:00`);
    expect(getHeading('Yesterday')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test('shows a day’s highest rating as a number', async () => {
    await renderApp({ diary: { symptomFields, entries: [createEntry('2027-04-12', '08:00', { itching: 8 })] } });
    await press('Calendar');
    expect(screen.getByRole('radio', { name: /12 April 2027, highest rating 8 of 10/ })).toHaveTextContent('128');
  });

  test('counts 0 as a rating', async () => {
    await renderApp({ diary: { symptomFields, entries: [createEntry('2027-04-12', '08:00', { itching: 0 })] } });
    await press('Calendar');
    expect(screen.getByRole('radio', { name: /12 April 2027, highest rating 0 of 10/ })).toBeOnTheScreen();
  });

  test('marks a day that holds only other records', async () => {
    await renderApp({ diary: { foods: [createFood('2027-03-12', '08:00', 'Muesli')] } });
    await press('Calendar');
    await press('Previous month');
    expect(screen.getByRole('radio', { name: /12 March 2027, entries without a rating/ })).toBeOnTheScreen();
  });

  test('disables future days', async () => {
    await renderApp();
    await press('Calendar');
    expect(screen.getByRole('radio', { name: 'Friday, 30 April 2027' })).toBeDisabled();
  });

  test('shows an error instead of an empty month', async () => {
    const { repository } = await renderApp();
    jest.spyOn(repository, 'listInRange').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await press('Calendar');
    expect(screen.getByText('Your diary couldn’t be read')).toBeOnTheScreen();
  });

  test('reaches a day ten years ago in six taps', async () => {
    await renderApp({ diary: { foods: [createFood('2017-05-03', '08:15', 'Muesli')] } });
    await press('Calendar');
    await press('April 2027, choose month and year');
    await press('2027, choose year');
    await press('2017');
    await press('May 2017');
    await press(/, 3 May 2017/, 'radio');
    expect(screen.getByText('Wednesday · 2017')).toBeOnTheScreen();
    expect(screen.getByText('08:15')).toBeOnTheScreen();
  });
});
