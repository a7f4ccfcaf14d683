import { screen } from '@testing-library/react-native';
import { createCustomAllergen } from '../records';
import { enterText, press, renderApp } from '../render-app';
import { createUserAllergen, listValues } from './allergen-helpers';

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
