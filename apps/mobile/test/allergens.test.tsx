import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCustomAllergen, createExposure, createField, createFood, TODAY, YESTERDAY } from './records';
import { enterText, flushUpdates, press, renderApp } from './render-app';

const ADD = 'Add to my allergens';
const REMOVE = 'Remove from my allergens';
const WRITE_ERROR = /couldn’t be saved/;

function createUserAllergen(allergenId) {
  return { allergenId, addedAt: '2027-01-01T09:00:00+01:00' };
}

async function listValues(repository, type, key) {
  return (await repository.list(type)).map((record) => record[key]);
}

async function addAllergen(...symptomNames) {
  await press(ADD);
  for (const name of symptomNames) await press(name, 'checkbox');
  await press(ADD);
}

describe('the catalogue', () => {
  const renderCatalog = (options) => renderApp({ url: '/allergens', ...options });

  test('mounts only the first rows of the list', async () => {
    await renderCatalog();
    expect(screen.getByText('Alcohol')).toBeOnTheScreen();
    expect(screen.queryByText('Yeast')).toBeNull();
  });

  test('a category tab shows only its allergens', async () => {
    await renderCatalog();
    await press('Mites', 'tab');
    expect(screen.getByText('House dust mite')).toBeOnTheScreen();
    expect(screen.getByText('3 allergens')).toBeOnTheScreen();
  });

  test('search ignores case and accents', async () => {
    await renderCatalog({ settings: { language: 'de' } });
    await enterText('Allergene suchen', 'GRASERP');
    expect(screen.getByText('Gräserpollen')).toBeOnTheScreen();
  });

  test('My allergens is empty in a new diary', async () => {
    await renderCatalog();
    await press('My allergens', 'switch');
    expect(screen.getByText('No allergens of yours yet')).toBeOnTheScreen();
  });

  test('My allergens shows only the added allergens', async () => {
    await renderCatalog({ diary: { userAllergens: [createUserAllergen('cat')] } });
    await press('My allergens', 'switch');
    expect(screen.getByRole('button', { name: 'Cat, Animals, In my allergens' })).toBeOnTheScreen();
    expect(screen.getByText('1 allergen')).toBeOnTheScreen();
  });

  test('a match hidden by a tab is one tap away', async () => {
    await renderCatalog();
    await press('Mites', 'tab');
    await enterText('Search allergens', 'birch');
    await press('Show the whole catalogue');
    expect(screen.getByText('Birch pollen')).toBeOnTheScreen();
  });

  test('a search without results offers a custom allergen of that name', async () => {
    await renderCatalog();
    await enterText('Search allergens', 'Quince & 100% {{x}}');
    await press('Create a custom allergen');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quince & 100% {{x}}');
  });

  test('French translates catalogue names and keeps custom names', async () => {
    await renderCatalog({
      settings: { language: 'fr' },
      diary: { customAllergens: [createCustomAllergen('Acorn FLOUR')] },
    });
    expect(screen.getByText('Abricot')).toBeOnTheScreen();
    expect(screen.getByText('Acorn FLOUR')).toBeOnTheScreen();
  });

  test.each(['a/b', '__proto__', 'x?y=1#z', '50%'])('opens an imported allergen with the id %s', async (id) => {
    await renderCatalog({ diary: { customAllergens: [createCustomAllergen('Acorn', { id })] } });
    await press(/^Acorn/);
    expect(screen.getByRole('heading', { name: 'Acorn' })).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  test('shows the hours, the season status and the cross-reactions', async () => {
    await renderApp({ url: '/allergen/birch' });
    expect(screen.getByLabelText('Onset: 0 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak: 0.5 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 24 hours')).toBeOnTheScreen();
    expect(screen.getByText('In season')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apple' })).toBeOnTheScreen();
  });

  test.each([
    ['ragweed', 'Out of season'],
    ['cat', 'Year-round'],
  ])('shows %s in April as "%s"', async (id, expectedStatus) => {
    await renderApp({ url: `/allergen/${id}` });
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('names the season months for screen readers', async () => {
    await renderApp({ url: '/allergen/birch' });
    expect(screen.getByLabelText('March, April, May')).toBeOnTheScreen();
  });

  test('gives the reason for a cross-reaction', async () => {
    await renderApp({ url: '/allergen/cockroach' });
    expect(screen.getByText(/share tropomyosin/)).toBeOnTheScreen();
  });

  test('a cross-reaction opens its own profile', async () => {
    await renderApp({ url: '/allergen/birch' });
    await press('Apple');
    expect(screen.getByRole('heading', { name: 'Apple' })).toBeOnTheScreen();
  });

  test('Log exposure opens the exposure form for that allergen', async () => {
    const { repository } = await renderApp({ url: '/allergen/cat' });
    await press('Log exposure');
    await press('Save');
    expect(await listValues(repository, 'exposures', 'allergenId')).toEqual(['cat']);
  });

  test('an unknown id shows the not-found screen', async () => {
    await renderApp({ url: '/allergen/unknown' });
    expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
  });
});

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

describe('the custom allergen form', () => {
  async function openForm(diary) {
    const { repository } = await renderApp({ url: '/allergens', diary });
    await press('Custom allergen');
    return repository;
  }

  test('saves the name, category, hours and season', async () => {
    const repository = await openForm();
    await enterText('Name', ' Lime tree ');
    await press('Pollen', 'radio');
    await enterText('Peak', '1,5');
    await press('July', 'checkbox');
    await press('June', 'checkbox');
    await press('Save');
    expect(await repository.list('customAllergens')).toMatchObject([
      { customName: 'Lime tree', category: 'pollen', onsetH: 0, peakH: 1.5, durationH: 24, seasonMonths: [6, 7] },
    ]);
  });

  test('keeps typed hours when the category changes', async () => {
    await openForm();
    await enterText('Duration', '9');
    await press('Chemicals', 'radio');
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('9');
  });

  test('goes on to suggest symptoms and link meals', async () => {
    const repository = await openForm({ foods: [createFood(TODAY, '08:00', 'Quince jelly')] });
    await enterText('Name', 'Quince');
    await press('Save');
    await press(ADD);
    await press('Link 1 meal');
    expect(await listValues(repository, 'foods', 'allergenIds')).toEqual([
      await listValues(repository, 'customAllergens', 'id'),
    ]);
  });

  test('a double tap on Save creates one allergen', async () => {
    const repository = await openForm();
    await enterText('Name', 'Quince');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await repository.list('customAllergens')).toHaveLength(1);
  });

  test.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'PEANUT', 'An allergen with this name already exists.'],
    ['Duration', '721', 'Duration: Enter 0 to 720 hours.'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    const repository = await openForm();
    await enterText('Name', 'Quince');
    await enterText(label, text);
    await press('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await repository.list('customAllergens')).toEqual([]);
  });

  test('asks before discarding changes', async () => {
    await openForm();
    await enterText('Name', 'Quince');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save shows an error and keeps the input', async () => {
    const repository = await openForm();
    jest.spyOn(repository, 'put').mockRejectedValue(new Error('SQLITE_FULL'));
    await enterText('Name', 'Quince');
    await press('Save');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quince');
  });

  test('uses the id that a calling form passes', async () => {
    const { repository } = await renderApp({ url: '/custom-allergen?newId=caller-id&name=Quince' });
    await press('Save');
    expect(await listValues(repository, 'customAllergens', 'id')).toEqual(['caller-id']);
  });

  test('an edit changes only the edited values and returns to the profile', async () => {
    const allergen = createCustomAllergen('Quince', { keywords: ['membrillo'], seasonMonths: [10] });
    const { repository } = await renderApp({ url: `/allergen/${allergen.id}`, diary: { customAllergens: [allergen] } });
    await press('Edit allergen');
    await enterText('Name', 'Raw quince');
    await press('Save');
    expect(await repository.list('customAllergens')).toEqual([{ ...allergen, customName: 'Raw quince' }]);
    expect(screen.getByRole('heading', { name: 'Raw quince' })).toBeOnTheScreen();
  });

  test('does not edit a catalogue allergen', async () => {
    await renderApp({ url: '/custom-allergen?id=birch' });
    expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
  });
});

describe('deleting a custom allergen', () => {
  const diary = {
    customAllergens: [createCustomAllergen('Acorn', { id: 'acorn' })],
    userAllergens: [createUserAllergen('acorn')],
    exposures: [
      createExposure(YESTERDAY, '08:00', 'acorn'),
      createExposure(TODAY, '08:00', 'acorn'),
      createExposure(TODAY, '09:00', 'cat'),
    ],
    foods: [createFood(TODAY, '12:00', 'Acorn bread', { allergenIds: ['acorn', 'wheat'] })],
  };

  async function openConfirmation() {
    const { repository } = await renderApp({ url: '/allergens', diary });
    await press(/^Acorn/);
    await press('Delete allergen');
    return repository;
  }

  test('confirms with the number of exposures and meals', async () => {
    await openConfirmation();
    expect(screen.getByText(/2 exposures will be deleted with it\. 1 meal stays/)).toBeOnTheScreen();
  });

  test('removes its exposures and food links in one transaction', async () => {
    const repository = await openConfirmation();
    const applyChanges = jest.spyOn(repository, 'applyChanges');
    await press('Delete');
    expect(applyChanges).toHaveBeenCalledTimes(1);
    expect(await repository.countRecords()).toMatchObject({ customAllergens: 0, userAllergens: 0, exposures: 1 });
    expect(await listValues(repository, 'foods', 'allergenIds')).toEqual([['wheat']]);
  });

  test('returns to a catalogue without it', async () => {
    await openConfirmation();
    await press('Delete');
    expect(screen.getByLabelText('Search allergens')).toBeOnTheScreen();
    expect(screen.queryByText('Acorn')).toBeNull();
  });

  test('a failed deletion shows an error and changes nothing', async () => {
    const repository = await openConfirmation();
    jest.spyOn(repository, 'applyChanges').mockRejectedValue(new Error('SQLITE_IOERR'));
    await press('Delete');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(await repository.countRecords()).toMatchObject({ customAllergens: 1, userAllergens: 1, exposures: 3 });
  });

  test('cannot be confirmed while the counts are unreadable', async () => {
    const { repository } = await renderApp({ url: '/allergen/acorn', diary });
    jest.spyOn(repository, 'listByAllergen').mockRejectedValue(new Error('SQLITE_IOERR'));
    await press('Delete allergen');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});
