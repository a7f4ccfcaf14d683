import { createTimestamp } from '@catkin/core';
import { screen } from '@testing-library/react-native';
import { createExposure, TODAY, YESTERDAY } from '../records';
import { enterText, press, renderApp } from '../render-app';
import { chooseTimestamp, saveForm, STORAGE_ERROR, WRITE_ERROR_TEXT } from './form-helpers';

const renderForm = (query = '', diary = {}) => renderApp({ url: `/log/exposure${query}`, diary });
const listMatchingTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

describe('the allergen', () => {
  test('is saved with the intensity and the note', async () => {
    const app = await renderForm();
    await enterText('Search allergens', 'birch');
    await press(/^Birch/);
    await press('High', 'radio');
    await enterText('Note', 'Walk in the park');
    expect(await saveForm(app, 'exposures')).toMatchObject([
      { allergenId: 'birch', intensity: 3, note: 'Walk in the park' },
    ]);
  });

  test('is required', async () => {
    expect(await saveForm(await renderForm(), 'exposures')).toEqual([]);
    expect(screen.getByText('Choose an allergen.')).toBeOnTheScreen();
  });

  test('shows its profile once chosen', async () => {
    await renderForm('?allergenId=birch');
    expect(screen.getByText('Typical reaction')).toBeOnTheScreen();
    expect(screen.getByText('In season')).toBeOnTheScreen();
  });

  test('is offered first when it is one of mine, and then when it is recent', async () => {
    await renderForm('', {
      userAllergens: [{ allergenId: 'rabbit', addedAt: createTimestamp(YESTERDAY, '09:00') }],
      exposures: [createExposure(YESTERDAY, '10:00', 'horse')],
    });
    expect(listMatchingTexts(/^(Cat|Horse|Rabbit)$/)).toEqual(['Rabbit', 'Horse', 'Cat']);
  });

  test('can be created when the search finds none', async () => {
    const app = await renderForm();
    await enterText('Search allergens', 'Alpaca wool');
    await press(/Add as a custom allergen/);
    await press('Save');
    const exposures = await saveForm(app, 'exposures');
    const [allergen] = await app.repository.list('customAllergens');
    expect(allergen.customName).toBe('Alpaca wool');
    expect(exposures).toMatchObject([{ allergenId: allergen.id }]);
  });
});

describe('repeating', () => {
  async function renderRepeatedForm() {
    const app = await renderForm('?allergenId=cat');
    await press(/Repeat over several days/, 'switch');
    return app;
  }

  async function chooseRange(firstDay, lastDay, previousMonthCount = 0) {
    await press(/7 days/);
    for (let index = 0; index < previousMonthCount; index++) await press('Previous month');
    await press(firstDay, 'radio');
    if (lastDay) await press(lastDay, 'radio');
    await press('Done');
  }

  test('stores one exposure a day, at the same time of day', async () => {
    const app = await renderRepeatedForm();
    await chooseRange(/^Monday, 19 April/, /^Wednesday, 21 April/);
    expect((await saveForm(app, 'exposures')).map(({ timestamp }) => timestamp)).toEqual(
      ['2027-04-19', '2027-04-20', '2027-04-21'].map((date) => createTimestamp(date, '20:10')),
    );
  });

  test('is undone as a whole', async () => {
    const app = await renderRepeatedForm();
    expect(await saveForm(app, 'exposures')).toHaveLength(7);
    await press('Undo');
    expect(await app.repository.list('exposures')).toEqual([]);
  });

  test('stores nothing when the transaction fails', async () => {
    const app = await renderRepeatedForm();
    jest.spyOn(app.repository, 'applyChanges').mockRejectedValueOnce(STORAGE_ERROR);
    expect(await saveForm(app, 'exposures')).toEqual([]);
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  });

  test('is refused past the limit', async () => {
    const app = await renderRepeatedForm();
    await chooseRange(/^Friday, 22 January/, undefined, 3);
    expect(await saveForm(app, 'exposures')).toEqual([]);
    expect(screen.getByText('Choose at most 90 days.')).toBeOnTheScreen();
  });

  test('is refused when the last day’s time is still to come', async () => {
    const app = await renderRepeatedForm();
    await chooseTimestamp({ day: 'Wednesday, 21 April', time: '23:00' });
    await chooseRange(/^Monday, 19 April/, /^Thursday, 22 April/);
    expect(await saveForm(app, 'exposures')).toEqual([]);
    expect(screen.getByText(/still to come/)).toBeOnTheScreen();
  });

  test('is not offered for a stored exposure', async () => {
    const exposure = createExposure(TODAY, '10:00', 'cat');
    await renderForm(`?id=${exposure.id}`, { exposures: [exposure] });
    expect(screen.getByText('Cat')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
