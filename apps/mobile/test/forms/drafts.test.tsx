import { screen } from '@testing-library/react-native';
import BACKUP from '../fixtures/backup-v1.json';
import { enterPin, leaveApp, renderAppWithPin } from '../lock-helpers';
import { createCustomAllergen, createEntry, createField, TODAY } from '../records';
import { enterText, openRoute, press } from '../render-app';
import { editRecord, getRatingControl, openForm, rateSymptom, saveForm } from './form-helpers';

const DRAFT_LABEL = /Continue your draft/;
const entry = createEntry(TODAY, '08:00', { itching: 2 });
const diary = {
  symptomFields: [createField('Itching'), createField('Sneezing'), createField('Bloating')],
  customAllergens: [createCustomAllergen('Acorn', { id: 'acorn' })],
};

/** Runs `fillInForm` from Today, then lets the lock close the form, and unlocks. */
async function renderWithDraft(fillInForm, entries = []) {
  const app = await renderAppWithPin({ diary: { ...diary, entries } });
  await enterPin();
  await fillInForm();
  await leaveApp(app, 120_000);
  await enterPin();
  return app;
}

async function fillInEntry() {
  await openForm('Symptom entry');
  await rateSymptom('Itching', 8);
  await rateSymptom('Sneezing', 5);
  await rateSymptom('Bloating', 0);
}

async function editEntry() {
  await editRecord('Symptoms');
  await rateSymptom('Itching', 6);
}

describe('the Day screen', () => {
  test('offers a draft with its type and time', async () => {
    await renderWithDraft(fillInEntry);
    expect(screen.getByRole('button', { name: DRAFT_LABEL })).toHaveTextContent(/Symptoms · Today, 20:10/);
  });

  test('offers no draft for an untouched form', async () => {
    await renderWithDraft(() => openForm('Symptom entry'));
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText(DRAFT_LABEL)).toBeNull();
  });

  test('discards a draft after a confirmation', async () => {
    await renderWithDraft(fillInEntry);
    await press('Discard draft');
    await press('Discard');
    expect(screen.queryByText(DRAFT_LABEL)).toBeNull();
  });
});

describe('a continued draft', () => {
  test('has all of its ratings', async () => {
    const app = await renderWithDraft(fillInEntry);
    await press(DRAFT_LABEL);
    expect(await saveForm(app, 'entries')).toMatchObject([{ ratings: { itching: 8, sneezing: 5, bloating: 0 } }]);
  });

  test('is unchanged by another entry saved meanwhile', async () => {
    await renderWithDraft(fillInEntry);
    await openForm('Symptom entry');
    await rateSymptom('Itching', 1);
    await press('Save');
    await press(DRAFT_LABEL);
    expect(getRatingControl('Itching')).toHaveAccessibilityValue({ now: 8 });
  });

  test('replaces the record that it edits', async () => {
    const app = await renderWithDraft(editEntry, [entry]);
    await press(DRAFT_LABEL);
    expect(await saveForm(app, 'entries')).toEqual([{ ...entry, ratings: { itching: 6 } }]);
  });
});

describe('a draft that refers to something deleted', () => {
  test('saves the edited record again', async () => {
    const app = await renderWithDraft(editEntry, [entry]);
    await press('Options for Symptoms, 08:00');
    await press('Delete');
    await press(DRAFT_LABEL);
    expect(await saveForm(app, 'entries')).toEqual([{ ...entry, ratings: { itching: 6 } }]);
  });

  test('drops the rating of the field', async () => {
    const app = await renderWithDraft(fillInEntry);
    await openRoute('/fields');
    await press('Sneezing');
    await press('Delete');
    await press('Delete');
    await press('Back');
    await press(DRAFT_LABEL);
    const [{ ratings }] = await saveForm(app, 'entries');
    expect(ratings).toEqual({ itching: 8, bloating: 0 });
  });

  test('asks for another allergen', async () => {
    const app = await renderWithDraft(async () => {
      await openRoute('/log/exposure?allergenId=acorn');
      await enterText('Note', 'In the forest');
    });
    await openRoute('/allergen/acorn');
    await press('Delete allergen');
    await press('Delete');
    await press(DRAFT_LABEL);
    expect(await saveForm(app, 'exposures')).toEqual([]);
    expect(screen.getByText('Choose an allergen.')).toBeOnTheScreen();
  });
});

test('an import discards the drafts of the previous diary', async () => {
  const { files } = await renderWithDraft(editEntry, [entry]);
  const text = JSON.stringify({ ...BACKUP, settings: { ...BACKUP.settings, language: 'en' } });
  files.pick.mockResolvedValueOnce({ byteCount: text.length, readText: async () => text });
  await press('Settings', 'tab');
  await press(/Import backup/);
  await press('Replace diary');
  await press('Done');
  await press('Today', 'tab');
  expect(screen.queryByText(DRAFT_LABEL)).toBeNull();
});
