import { fireEvent, screen } from '@testing-library/react-native';
import { createEntry, createField, TODAY } from '../records';
import { enterText, flushUpdates, press, renderApp } from '../render-app';
import { STORAGE_ERROR, WRITE_ERROR_TEXT } from './form-helpers';

const diary = {
  symptomFields: [
    createField('Itching'),
    createField('Cough', { archived: true }),
    createField('Sneezing'),
    createField('Bloating'),
  ],
  entries: [createEntry(TODAY, '08:00', { itching: 3 })],
};
const renderManager = () => renderApp({ url: '/fields', diary });

async function listActiveNames({ repository }) {
  return (await repository.list('symptomFields')).filter(({ archived }) => !archived).map(({ name }) => name);
}

async function chooseAction(fieldName, actionName) {
  await press(fieldName);
  await press(actionName);
}

async function saveName(name) {
  await enterText('Name', name);
  await press('Save');
}

async function dragField(fromIndex, toIndex) {
  fireEvent(screen.UNSAFE_getAllByProps({ customHandle: true })[0], 'dragEnd', { fromIndex, toIndex });
  await flushUpdates();
}

describe('adding', () => {
  test('appends a field', async () => {
    const app = await renderManager();
    await press('Add a symptom');
    await saveName(' Hives ');
    expect(await listActiveNames(app)).toEqual(['Itching', 'Sneezing', 'Bloating', 'Hives']);
  });

  test.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
    ['ITCHING', 'You already have a symptom with this name.'],
  ])('refuses “%s”', async (name, expectedError) => {
    await renderManager();
    await press('Add a symptom');
    await saveName(name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('restores an archived field of the same name', async () => {
    const { repository } = await renderManager();
    await press('Add a symptom');
    await saveName('cough');
    expect(await repository.get('symptomFields', 'cough')).toMatchObject({ archived: false });
  });

  test('keeps the typed name when the write fails', async () => {
    const { repository } = await renderManager();
    jest.spyOn(repository, 'applyChanges').mockRejectedValueOnce(STORAGE_ERROR);
    await press('Add a symptom');
    await saveName('Hives');
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hives');
  });
});

test('renaming keeps the field’s id', async () => {
  const { repository } = await renderManager();
  await chooseAction('Itching', 'Rename');
  await saveName('Itchy skin');
  expect(await repository.get('symptomFields', 'itching')).toMatchObject({ name: 'Itchy skin' });
});

describe('reordering', () => {
  test('works by dragging', async () => {
    const app = await renderManager();
    await dragField(0, 2);
    expect(await listActiveNames(app)).toEqual(['Sneezing', 'Bloating', 'Itching']);
  });

  test.each([
    ['Move up', ['Sneezing', 'Itching', 'Bloating']],
    ['Move down', ['Itching', 'Bloating', 'Sneezing']],
  ])('works with “%s”', async (actionName, expectedNames) => {
    const app = await renderManager();
    await chooseAction('Sneezing', actionName);
    expect(await listActiveNames(app)).toEqual(expectedNames);
  });

  test('changes nothing when the write fails', async () => {
    const app = await renderManager();
    jest.spyOn(app.repository, 'applyChanges').mockRejectedValueOnce(STORAGE_ERROR);
    await dragField(0, 2);
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(await listActiveNames(app)).toEqual(['Itching', 'Sneezing', 'Bloating']);
  });
});

test('archiving keeps the field’s ratings', async () => {
  const app = await renderManager();
  await chooseAction('Itching', 'Archive');
  expect(await listActiveNames(app)).toEqual(['Sneezing', 'Bloating']);
  expect(await app.repository.list('entries')).toEqual(diary.entries);
});

test('an archived field can be restored', async () => {
  const app = await renderManager();
  await chooseAction('Cough', 'Restore');
  expect(await listActiveNames(app)).toContain('Cough');
});

describe('deleting', () => {
  test('removes an unrated field after a confirmation', async () => {
    const { repository } = await renderManager();
    await chooseAction('Sneezing', 'Delete');
    await press('Delete');
    expect(await repository.get('symptomFields', 'sneezing')).toBeUndefined();
  });

  test('offers only archiving for a rated field', async () => {
    const { repository } = await renderManager();
    await chooseAction('Itching', 'Delete');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await press('Archive');
    expect(await repository.get('symptomFields', 'itching')).toMatchObject({ archived: true });
  });
});
