import { act, fireEvent, screen } from '@testing-library/react-native';
import { createExposure, createField, createFood, TODAY, YESTERDAY } from '../records';
import { press, renderApp } from '../render-app';
import { ADD, addAllergen, createUserAllergen, listValues, REMOVE, WRITE_ERROR } from './allergen-helpers';

describe('adding to my allergens', () => {
  const renderBirch = (diary) => renderApp({ url: '/allergen/birch', diary });

  test('creates a field for each ticked suggestion', async () => {
    const { repository } = await renderBirch();
    await addAllergen('Sneezing', 'Itchy eyes');
    expect(await listValues(repository, 'symptomFields', 'name')).toEqual(['Sneezing', 'Itchy eyes']);
    expect(await listValues(repository, 'userAllergens', 'allergenId')).toEqual(['birch']);
  });

  test('the ticked suggestions appear as sliders in a new symptom entry', async () => {
    await renderApp({ url: '/allergens' });
    await press(/^Alder pollen/);
    await addAllergen('Sneezing', 'Itchy eyes');
    await press('Back');
    await press('Today', 'tab');
    await press('Add entry');
    await press(/^Symptom entry/);
    const sliderNames = screen.getAllByRole('adjustable').map((slider) => slider.props['aria-label']);
    expect(sliderNames).toEqual(['Sneezing', 'Itchy eyes']);
  });

  test('does not offer a symptom that has a field in another language', async () => {
    await renderBirch({ symptomFields: [createField('niesen')] });
    await press(ADD);
    expect(screen.getByText('Already in your diary: niesen')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Sneezing' })).toBeNull();
  });

  test('restores an archived field instead of creating a second one', async () => {
    const field = createField('Niesen', { archived: true });
    const { repository } = await renderBirch({ symptomFields: [field] });
    await addAllergen(/Niesen/);
    expect(await repository.list('symptomFields')).toEqual([{ ...field, archived: false }]);
  });

  test('Cancel adds nothing', async () => {
    const { repository } = await renderBirch();
    await press(ADD);
    await press('Cancel');
    expect(await repository.list('userAllergens')).toEqual([]);
  });

  test('a failed write shows an error and keeps the ticks', async () => {
    const { repository } = await renderBirch();
    jest.spyOn(repository, 'applyChanges').mockRejectedValue(new Error('SQLITE_FULL'));
    await addAllergen('Sneezing');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sneezing' })).toBeChecked();
  });

  test('removing keeps the exposures', async () => {
    const exposures = [createExposure(TODAY, '08:00', 'birch')];
    const { repository } = await renderBirch({ userAllergens: [createUserAllergen('birch')], exposures });
    await press(REMOVE);
    expect(await repository.list('userAllergens')).toEqual([]);
    expect(await repository.list('exposures')).toEqual(exposures);
  });

  test('Undo restores a removed allergen', async () => {
    const userAllergens = [createUserAllergen('birch')];
    const { repository } = await renderBirch({ userAllergens });
    await press(REMOVE);
    await press('Undo');
    expect(await repository.list('userAllergens')).toEqual(userAllergens);
  });
});

describe('linking past meals', () => {
  const foods = [
    createFood(YESTERDAY, '08:00', 'Omelette', { allergenIds: ['milk'] }),
    createFood(YESTERDAY, '12:00', 'Grilled eggplant'),
    createFood(TODAY, '08:00', 'Omelette'),
    createFood(TODAY, '12:00', 'Egg salad'),
  ];

  async function addEgg(diary = { foods }) {
    const { repository } = await renderApp({ url: '/allergen/egg', diary });
    await addAllergen();
    return repository;
  }

  test('previews the matching meals by product', async () => {
    await addEgg();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByText('2 meals, last on 22 Apr 2027')).toBeOnTheScreen();
  });

  test('links only the ticked meals and keeps their other links', async () => {
    const repository = await addEgg();
    await press(/Egg salad/, 'checkbox');
    await press('Link 2 meals');
    expect(await listValues(repository, 'foods', 'allergenIds')).toEqual([['milk', 'egg'], [], ['egg'], []]);
  });

  test('shows that it is linking until the write ends', async () => {
    const repository = await addEgg();
    jest.spyOn(repository, 'applyChanges').mockReturnValue(new Promise(() => {}));
    await press('Link 3 meals');
    expect(screen.getByRole('button', { name: 'Linking meals…' })).toBeDisabled();
  });

  test('a failed write keeps the offer open', async () => {
    const repository = await addEgg();
    jest.spyOn(repository, 'applyChanges').mockRejectedValue(new Error('SQLITE_FULL'));
    await press('Link 3 meals');
    expect(screen.getByRole('button', { name: 'Link 3 meals' })).toBeEnabled();
  });

  test('declining changes no meal', async () => {
    const repository = await addEgg();
    await press('Don’t link');
    expect(await repository.list('foods')).toEqual(foods);
  });

  test('Undo removes the new links and keeps an earlier one', async () => {
    const allFoods = [...foods, createFood(TODAY, '13:00', 'Quiche', { allergenIds: ['egg'] })];
    const repository = await addEgg({ foods: allFoods });
    await press('Link 3 meals');
    await press('Undo');
    expect(await repository.list('foods')).toEqual(allFoods);
  });

  test('is not offered without a matching meal', async () => {
    await addEgg({ foods: [createFood(TODAY, '08:00', 'Apple')] });
    expect(screen.getByRole('button', { name: REMOVE })).toBeOnTheScreen();
  });

  async function startLongSearch() {
    const manyFoods = Array.from({ length: 301 }, (_, index) => createFood(TODAY, '08:00', `Omelette ${index}`));
    const { repository } = await renderApp({ url: '/allergen/egg', diary: { foods: manyFoods } });
    await press(ADD);
    // Unlike press, this does not advance the timers that the search yields to.
    fireEvent.press(screen.getByRole('button', { name: ADD }));
    await act(async () => {});
    return repository;
  }

  const finishSearch = () => act(() => jest.advanceTimersByTimeAsync(100));

  test('shows progress during a search of many products', async () => {
    await startLongSearch();
    expect(screen.getByRole('progressbar', { name: 'Checking past meals…' })).toBeOnTheScreen();
  });

  test('offers the matches of every batch', async () => {
    await startLongSearch();
    await finishSearch();
    expect(screen.getByRole('button', { name: 'Link 301 meals' })).toBeOnTheScreen();
  });

  test('Cancel during the search adds nothing', async () => {
    const repository = await startLongSearch();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await finishSearch();
    expect(await repository.list('userAllergens')).toEqual([]);
  });

  test('shows a long preview in pages', async () => {
    await addEgg({ foods: Array.from({ length: 31 }, (_, index) => createFood(TODAY, '08:00', `Omelette ${index}`)) });
    expect(screen.queryByText('Omelette 0')).toBeNull();
    await press('Show more');
    expect(screen.getByText('Omelette 0')).toBeOnTheScreen();
  });
});
