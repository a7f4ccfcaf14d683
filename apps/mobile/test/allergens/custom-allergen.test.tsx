import { fireEvent, screen } from '@testing-library/react-native';
import { createCustomAllergen, createExposure, createFood, TODAY, YESTERDAY } from '../records';
import { enterText, flushUpdates, press, renderApp } from '../render-app';
import { ADD, createUserAllergen, listValues, WRITE_ERROR } from './allergen-helpers';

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
