import { createTimestamp } from '@catkin/core';
import { screen } from '@testing-library/react-native';
import { leaveApp } from '../lock-helpers';
import { createField, createIntake, TODAY, YESTERDAY } from '../records';
import { enterText, press, renderApp } from '../render-app';
import { chooseTimestamp, editRecord, openForm, rateSymptom, saveForm } from './form-helpers';

const NIGHT_MS = (7 * 60 + 10) * 60_000;
const diary = { symptomFields: [createField('Itching')] };

async function saveEntry(app) {
  await rateSymptom('Itching', 4);
  return (await saveForm(app, 'entries')).map(({ timestamp }) => timestamp);
}

describe('a new record', () => {
  test('gets the current minute', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms', now: `${TODAY}T20:10:45` });
    expect(await saveEntry(app)).toEqual([createTimestamp(TODAY, '20:10')]);
  });

  test('gets the date that the Day screen shows', async () => {
    const app = await renderApp({ diary });
    await press('Previous day');
    await openForm('Symptom entry');
    expect(await saveEntry(app)).toEqual([createTimestamp(YESTERDAY, '20:10')]);
  });

  test('is listed in time order among the day’s others', async () => {
    const app = await renderApp({ diary });
    for (const time of ['20:00', '08:00']) {
      await openForm('Symptom entry');
      await chooseTimestamp({ time });
      await saveEntry(app);
    }
    expect(screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children)).toEqual(['08:00', '20:00']);
  });

  test('gets the UTC offset of its own date, across a clock change', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms' });
    await chooseTimestamp({ isPreviousMonth: true, day: 'Saturday, 6 March', time: '21:15' });
    const [timestamp] = await saveEntry(app);
    expect(timestamp).toMatch(/^2027-03-06T21:15:00/);
    expect(new Date(timestamp)).toEqual(new Date(2027, 2, 6, 21, 15));
  });

  test('lands on the new day when an untouched form stays open overnight', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms', now: `${YESTERDAY}T23:50` });
    await leaveApp(app, NIGHT_MS);
    expect(await saveEntry(app)).toEqual([createTimestamp(TODAY, '07:00')]);
  });

  test('keeps its time when it was filled in before the night', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms', now: `${YESTERDAY}T23:50` });
    await rateSymptom('Itching', 2);
    await leaveApp(app, NIGHT_MS);
    expect(await saveEntry(app)).toEqual([createTimestamp(YESTERDAY, '23:50')]);
  });

  test('can be dated an hour back with one shortcut', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms' });
    await press(/^Date and time/);
    await press('1 h ago');
    expect(await saveEntry(app)).toEqual([createTimestamp(TODAY, '19:10')]);
  });
});

describe('the future', () => {
  test('is refused as a time', async () => {
    await renderApp({ diary, url: '/log/symptoms' });
    await press(/^Date and time/);
    await enterText('Time', '20:11');
    expect(screen.getByText(/still to come/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('is disabled in the calendar', async () => {
    await renderApp({ diary, url: '/log/symptoms' });
    await press(/^Date and time/);
    await press(/^Date/, 'radio');
    expect(screen.getByRole('radio', { name: 'Friday, 23 April 2027' })).toBeDisabled();
  });

  test('is refused on saving when the clock was set back', async () => {
    const app = await renderApp({ diary, url: '/log/symptoms' });
    await rateSymptom('Itching', 2);
    jest.setSystemTime(new Date(`${TODAY}T19:00`));
    expect(await saveEntry(app)).toEqual([]);
    expect(screen.getByText(/still to come/)).toBeOnTheScreen();
  });
});

describe('an edited record', () => {
  const dose = createIntake(TODAY, '08:00', 'cetirizine');
  const renderEdit = (intake) => renderApp({ diary: { intakes: [intake] }, url: `/log/medication?id=${intake.id}` });

  test('keeps the offset and seconds of a timestamp that was confirmed unchanged', async () => {
    const intake = { ...dose, timestamp: `${TODAY}T00:30:15+12:00` };
    const app = await renderEdit(intake);
    await chooseTimestamp({});
    expect(await saveForm(app, 'intakes')).toEqual([intake]);
  });

  test('keeps the offset of another time zone when only its time changes', async () => {
    const app = await renderEdit({ ...dose, timestamp: `${TODAY}T00:30:00+12:00` });
    await chooseTimestamp({ time: '00:45' });
    expect(await saveForm(app, 'intakes')).toMatchObject([{ timestamp: `${TODAY}T00:45:00+12:00` }]);
  });

  test('can be saved while its timestamp is ahead of the clock', async () => {
    const app = await renderEdit(createIntake(TODAY, '23:00', 'cetirizine'));
    await enterText('Dose (optional)', '5 mg');
    expect(await saveForm(app, 'intakes')).toMatchObject([{ dose: '5 mg' }]);
  });

  test('moves to another date and time', async () => {
    const app = await renderEdit(dose);
    await chooseTimestamp({ day: 'Wednesday, 21 April', time: '22:00' });
    expect(await saveForm(app, 'intakes')).toEqual([{ ...dose, timestamp: createTimestamp(YESTERDAY, '22:00') }]);
  });

  test('opens its new day after saving', async () => {
    await renderApp({ diary: { intakes: [dose] } });
    await editRecord('Cetirizine');
    await chooseTimestamp({ day: 'Wednesday, 21 April' });
    await press('Save');
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});
