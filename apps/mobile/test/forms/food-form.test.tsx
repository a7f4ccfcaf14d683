import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCustomAllergen, createFood, TODAY, YESTERDAY } from '../records';
import { enterText, flushUpdates, press, renderApp } from '../render-app';
import { openForm, saveForm } from './form-helpers';

const PRODUCT_LABEL = 'What did you eat or drink?';
const muesli = createFood(YESTERDAY, '07:30', 'Muesli', { amount: 80, unit: 'g', allergenIds: ['hazelnut'] });

async function renderForm(product, diary = {}) {
  const app = await renderApp({ url: '/log/food', diary });
  await enterText(PRODUCT_LABEL, product);
  return app;
}

const renderEdit = (food, settings) =>
  renderApp({ url: `/log/food?id=${food.id}`, diary: { foods: [food] }, settings });
const saveFood = async (app) => (await saveForm(app, 'foods')).at(-1);

async function pickOption(label, value) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label}, `));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
  fireEvent(picker, 'valueChange', value);
  await flushUpdates();
  if (Platform.OS === 'ios') await press('Done');
}

test('a meal is listed with its amount and context', async () => {
  await renderApp();
  await openForm('Food');
  await enterText(PRODUCT_LABEL, 'cheese sandwich');
  await pickOption('Where', 'restaurant');
  await press('Save');
  expect(screen.getByRole('button', { name: /^1 portion · Restaurant/ })).toHaveTextContent(/cheese sandwich/);
});

test('a meal has no intensity', async () => {
  const app = await renderForm('cheese sandwich');
  expect(screen.queryByText('Intensity')).toBeNull();
  expect(await saveFood(app)).not.toHaveProperty('intensity');
});

test('the chosen unit is saved', async () => {
  const app = await renderForm('Juice');
  await pickOption('Unit', 'ml');
  expect(await saveFood(app)).toMatchObject({ unit: 'ml' });
});

test.each([
  ['  ', 'Enter what you ate or drank.'],
  ['a'.repeat(121), 'Use at most 120 characters.'],
])('an invalid product is refused (%#)', async (product, expectedError) => {
  expect(await saveFood(await renderForm(product))).toBeUndefined();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a recent meal fills in the form', async () => {
  const app = await renderForm('mue', { foods: [muesli] });
  await press(/^Muesli/);
  expect(await saveFood(app)).toEqual({ ...muesli, id: expect.any(String), timestamp: expect.stringMatching(TODAY) });
});

describe('the amount', () => {
  test.each(['1,5', '1.5', ' 1,5 '])('“%s” is 1.5', async (text) => {
    const app = await renderForm('Rice');
    await enterText('Amount', text);
    expect(await saveFood(app)).toMatchObject({ amount: 1.5 });
  });

  test.each([
    ['1,5,2', /Enter a number/],
    ['0', /more than 0/],
    ['-1', /more than 0/],
    ['100001', /at most 100000/],
    ['1.000', /Is that 1 or 1000\?/],
  ])('“%s” gets a field error', async (text, expectedError) => {
    const app = await renderForm('Rice');
    await enterText('Amount', text);
    expect(await saveFood(app)).toBeUndefined();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test.each([
    [1.5, '1,5'],
    [1.125, '1,125'],
    [0.0005, '0,0005'],
    [1 / 3, '0,3333333333'],
  ])('%d is unchanged by an edit in German', async (amount, expectedText) => {
    const { repository } = await renderEdit({ ...muesli, amount }, { language: 'de' });
    expect(screen.getByLabelText('Menge')).toHaveDisplayValue(expectedText);
    await enterText('Was hast du gegessen oder getrunken?', 'Müsli');
    await press('Speichern');
    expect(await repository.list('foods')).toMatchObject([{ product: 'Müsli', amount }]);
  });
});

describe('allergen links', () => {
  const saveLinks = async (app) => (await saveFood(app)).allergenIds;

  test('are suggested while typing', async () => {
    await renderForm('Boiled egg');
    expect(screen.getByRole('checkbox', { name: /^Egg/ })).toBeChecked();
  });

  test('include custom allergens', async () => {
    const allergen = createCustomAllergen('Tonka');
    expect(await saveLinks(await renderForm('Tonka tea', { customAllergens: [allergen] }))).toContain(allergen.id);
  });

  test('come from the latest entry of a product that was logged before', async () => {
    const olderMuesli = createFood('2027-04-01', '07:30', 'Muesli', { allergenIds: ['oat'] });
    expect(await saveLinks(await renderForm('muesli', { foods: [olderMuesli, muesli] }))).toEqual(['hazelnut']);
  });

  test('stay unticked through further typing', async () => {
    const app = await renderForm('Egg');
    await press(/^Egg/, 'checkbox');
    await enterText(PRODUCT_LABEL, 'Egg and peanuts');
    expect(await saveLinks(app)).toEqual(['peanut']);
  });

  test('stay added through further typing', async () => {
    const app = await renderForm('Lunch');
    await press('Add allergen');
    await enterText('Search allergens', 'sesame');
    await press(/^Sesame/);
    await enterText(PRODUCT_LABEL, 'Late lunch');
    expect(await saveLinks(app)).toEqual(['sesame']);
  });

  test('omit a custom allergen whose creation was abandoned', async () => {
    const app = await renderForm('Lunch');
    await press('Add allergen');
    await enterText('Search allergens', 'Tonka');
    await press(/Add as a custom allergen/);
    await press(/^(Close|Back)$/);
    expect(await saveLinks(app)).toEqual([]);
  });

  test('of a stored meal do not follow an edit of its name', async () => {
    const app = await renderEdit(muesli);
    await enterText(PRODUCT_LABEL, 'Muesli with peanuts');
    expect(await saveLinks(app)).toEqual(['hazelnut']);
  });
});
