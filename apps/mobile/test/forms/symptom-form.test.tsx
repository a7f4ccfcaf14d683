import { LIMITS } from '@catkin/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { THEMES } from '../../src/constants/colors';
import { createEntry, createField, TODAY } from '../records';
import { enterText, flushUpdates, press, renderApp } from '../render-app';
import {
  editRecord,
  getRatingControl,
  getSlider,
  listSliderNames,
  openForm,
  rateSymptom,
  saveForm,
} from './form-helpers';

const symptomFields = [
  createField('Itching'),
  createField('Sneezing'),
  createField('Bloating'),
  createField('Cough', { archived: true }),
];
const renderForm = (query = '', diary = {}) =>
  renderApp({ url: `/log/symptoms${query}`, diary: { symptomFields, ...diary } });
const saveRatings = async (app) => (await saveForm(app, 'entries')).map(({ ratings }) => ratings);
const expectItching = (text) => expect(getRatingControl('Itching')).toHaveAccessibilityValue({ text });

describe('rating', () => {
  test('each active field has a slider', async () => {
    await renderForm();
    expect(listSliderNames()).toEqual(['Itching', 'Sneezing', 'Bloating']);
  });

  test('a slider starts as not rated', async () => {
    await renderForm();
    expectItching('Not rated');
  });

  test.each([
    [3, 'low', 'Mild'],
    [4, 'medium', 'Moderate'],
    [8, 'high', 'Severe'],
  ])('%i has the %s colour and the word %s', async (rating, band, word) => {
    await renderForm();
    await rateSymptom('Itching', rating);
    expect(getSlider('Itching').props.minimumTrackTintColor).toBe(THEMES.light.ratingColors[band].track);
    expect(screen.getByText(word, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText(String(rating), { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a saved rating shows on the Day screen', async () => {
    await renderApp({ diary: { symptomFields } });
    await openForm('Symptom entry');
    await rateSymptom('Itching', 8);
    await press('Save');
    expect(screen.getByText('Itching 8')).toBeOnTheScreen();
  });

  test('each step gives one haptic tick', async () => {
    const { haptics } = await renderForm();
    for (const rating of [1, 2, 3]) fireEvent(getSlider('Itching'), 'valueChange', rating);
    fireEvent(getSlider('Itching'), 'slidingComplete', 3);
    expect(haptics.playStep).toHaveBeenCalledTimes(3);
  });

  test('touching an unrated thumb rates 0', async () => {
    const app = await renderForm();
    fireEvent(getSlider('Itching'), 'slidingComplete', 0);
    expect(await saveRatings(app)).toEqual([{ itching: 0 }]);
  });

  test('“Not rated” removes a rating', async () => {
    const app = await renderForm();
    await rateSymptom('Itching', 8);
    await rateSymptom('Sneezing', 2);
    await press('Itching, Not rated', 'checkbox');
    expect(await saveRatings(app)).toEqual([{ sneezing: 2 }]);
  });

  test('turning “Not rated” off brings the rating back', async () => {
    await renderForm();
    await rateSymptom('Itching', 8);
    await press('Itching, Not rated', 'checkbox');
    await press('Itching, Not rated', 'checkbox');
    expectItching('8 of 10, Severe');
  });

  test('an entry needs at least one rating', async () => {
    expect(await saveRatings(await renderForm())).toEqual([]);
    expect(screen.getByText(/Rate at least one symptom/)).toBeOnTheScreen();
  });

  test('a field whose id is __proto__ can be rated', async () => {
    const app = await renderForm('', { symptomFields: [createField('Itching', { id: '__proto__' })] });
    await rateSymptom('Itching', 4);
    expect((await saveRatings(app)).map(Object.entries)).toEqual([[['__proto__', 4]]]);
  });

  test('three symptoms take six touches from Today', async () => {
    const { repository } = await renderApp({ diary: { symptomFields } });
    const touches = [
      () => press('Add entry'),
      () => press(/^Symptom entry/),
      () => rateSymptom('Itching', 8),
      () => rateSymptom('Sneezing', 5),
      () => rateSymptom('Bloating', 2),
      () => press('Save'),
    ];
    for (const performTouch of touches) await performTouch();
    expect(touches).toHaveLength(6);
    expect(await repository.list('entries')).toMatchObject([{ ratings: { itching: 8, sneezing: 5, bloating: 2 } }]);
  });
});

describe('a touch that starts on a slider', () => {
  const sendTouch = (eventName, pageX, pageY) =>
    fireEvent(getRatingControl('Itching'), eventName, { nativeEvent: { changedTouches: [{ pageX, pageY }] } });
  const sendSliderEvent = (eventName, value) => fireEvent(getSlider('Itching'), eventName, value);

  test('leaves it unrated when it scrolls', async () => {
    await renderForm();
    sendTouch('touchStart', 40, 300);
    sendTouch('touchMove', 41, 280);
    sendSliderEvent('slidingComplete', 0);
    expectItching('Not rated');
  });

  test('leaves it unrated when the scroll view cancels the touch after the slider has completed', async () => {
    await renderForm();
    sendTouch('touchStart', 40, 300);
    sendSliderEvent('slidingComplete', 0);
    sendTouch('touchCancel', 40, 300);
    expectItching('Not rated');
  });

  test('restores a rating that changed before the scroll was recognised', async () => {
    await renderForm();
    await rateSymptom('Itching', 8);
    sendTouch('touchStart', 250, 300);
    sendSliderEvent('valueChange', 9);
    sendTouch('touchMove', 254, 270);
    sendSliderEvent('slidingComplete', 9);
    expectItching('8 of 10, Severe');
  });

  test('rates when it moves sideways first and drifts afterwards', async () => {
    await renderForm();
    sendTouch('touchStart', 40, 300);
    sendTouch('touchMove', 60, 302);
    sendTouch('touchMove', 70, 380);
    sendSliderEvent('slidingComplete', 1);
    expectItching('1 of 10, Mild');
  });

  test('rates after an earlier touch has scrolled', async () => {
    await renderForm();
    sendTouch('touchStart', 40, 300);
    sendTouch('touchMove', 40, 200);
    await rateSymptom('Itching', 5);
    expectItching('5 of 10, Moderate');
  });
});

test.each([
  ['increment', 7, '8 of 10, Severe'],
  ['increment', 10, '10 of 10, Severe'],
  ['decrement', 0, '0 of 10, None'],
])('a screen reader’s %s from %i speaks “%s”', async (actionName, rating, expectedText) => {
  await renderForm();
  await rateSymptom('Itching', rating);
  fireEvent(getRatingControl('Itching'), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
  expectItching(expectedText);
});

describe('a stored entry', () => {
  const entry = createEntry(TODAY, '08:00', { itching: 2, cough: 6 }, { note: 'After the walk' });

  test('keeps archived ratings, and newer fields unrated, through an edit', async () => {
    const app = await renderApp({ diary: { symptomFields, entries: [entry] } });
    await editRecord('Symptoms');
    await rateSymptom('Itching', 3);
    expect(await saveForm(app, 'entries')).toEqual([{ ...entry, ratings: { itching: 3, cough: 6 } }]);
  });

  test('shows its latest rating when it is edited again', async () => {
    await renderApp({ diary: { symptomFields, entries: [entry] } });
    await editRecord('Symptoms');
    await rateSymptom('Itching', 3);
    await press('Save');
    await editRecord('Symptoms');
    expectItching('3 of 10, Mild');
  });

  test('is copied without its archived ratings', async () => {
    const app = await renderForm(`?copyId=${entry.id}`, { entries: [entry] });
    expect(await saveRatings(app)).toEqual([entry.ratings, { itching: 2 }]);
  });
});

test('“No symptoms” presets every active field to 0', async () => {
  expect(await saveRatings(await renderForm('?noSymptoms=1'))).toEqual([{ itching: 0, sneezing: 0, bloating: 0 }]);
});

test('the note is saved without surrounding spaces', async () => {
  const app = await renderForm('?noSymptoms=1');
  await enterText('Note', ' Windy day\n');
  expect(await saveForm(app, 'entries')).toMatchObject([{ note: 'Windy day' }]);
});

test('a note over the limit is refused', async () => {
  const app = await renderForm('?noSymptoms=1');
  await enterText('Note', 'a'.repeat(LIMITS.noteLength + 1));
  expect(await saveRatings(app)).toEqual([]);
  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
});

test('without fields, the form leads to adding one', async () => {
  await renderForm('', { symptomFields: [] });
  await press('Add a symptom');
  await enterText('Name', 'Hives');
  await press('Save');
  expect(listSliderNames()).toEqual(['Hives']);
});

test('ratings survive a visit to the fields manager', async () => {
  await renderForm();
  await rateSymptom('Itching', 8);
  await press('Edit my symptoms');
  await press('Back');
  expectItching('8 of 10, Severe');
});
