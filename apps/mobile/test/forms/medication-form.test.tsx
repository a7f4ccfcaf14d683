import { screen } from '@testing-library/react-native';
import { createIntake, YESTERDAY } from '../records';
import { enterText, press, renderApp } from '../render-app';
import { saveForm, STORAGE_ERROR } from './form-helpers';

const customMedication = { id: 'tea', generic: 'Gran’s tonic', brandNames: [], class: 'other', isCustom: true };

async function renderForm(name, diary = {}) {
  const app = await renderApp({ url: '/log/medication', diary });
  await enterText('Brand or ingredient', name);
  return app;
}

const saveMedicationIds = async (app) => (await saveForm(app, 'intakes')).map(({ medicationId }) => medicationId);

describe('the autocomplete', () => {
  test('shows each ingredient and country of a brand', async () => {
    await renderForm('Allegra');
    expect(screen.getByText('Fexofenadine · US')).toBeOnTheScreen();
    expect(screen.getByText('Bilastine · DE')).toBeOnTheScreen();
  });

  test('saves the chosen ingredient with the dose', async () => {
    const app = await renderForm('Allegra');
    await press(/Bilastine/);
    await enterText('Dose (optional)', '20 mg');
    expect(await saveForm(app, 'intakes')).toMatchObject([{ medicationId: 'bilastine', dose: '20 mg' }]);
  });

  test('lists a recent medication first', async () => {
    await renderForm('cetiri', { intakes: [createIntake(YESTERDAY, '08:00', 'levocetirizine')] });
    expect(screen.getAllByText(/cetirizine/i)[0]).toHaveTextContent('Levocetirizine');
  });

  test('fills in the latest dose of a recent medication', async () => {
    await renderForm('', { intakes: [createIntake(YESTERDAY, '08:00', 'cetirizine', { dose: '10 mg' })] });
    await press(/^Cetirizine/);
    expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('10 mg');
  });

  test('does not carry a filled-in dose over to another medication', async () => {
    await renderForm('', { intakes: [createIntake(YESTERDAY, '08:00', 'cetirizine', { dose: '10 mg' })] });
    await press(/^Cetirizine/);
    await press(/Change/);
    expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('');
  });
});

describe('a typed name', () => {
  test.each([' CETIRIZINE ', 'Cetirizina', 'zyrtec'])('“%s” resolves to the catalogue', async (name) => {
    expect(await saveMedicationIds(await renderForm(name))).toEqual(['cetirizine']);
  });

  test.each(['Allegra', 'Benadryl', 'Azelastine', 'Cetiri'])('“%s” asks for a choice', async (name) => {
    expect(await saveMedicationIds(await renderForm(name))).toEqual([]);
    expect(screen.getByText(/Which one do you mean/)).toBeOnTheScreen();
  });

  test('is required', async () => {
    expect(await saveMedicationIds(await renderForm(' '))).toEqual([]);
    expect(screen.getByText('Enter a medication.')).toBeOnTheScreen();
  });

  test('becomes a custom medication when it is unknown', async () => {
    const app = await renderForm('Gran’s tonic');
    const [id] = await saveMedicationIds(app);
    expect(await app.repository.list('customMedications')).toEqual([{ ...customMedication, id }]);
  });

  test('becomes a custom medication on request when it is part of a known name', async () => {
    const app = await renderForm('Cetiri');
    await press(/Add as your own medication/);
    await press('Save');
    expect(await app.repository.list('customMedications')).toMatchObject([{ generic: 'Cetiri' }]);
  });

  test('reuses an existing custom medication', async () => {
    const app = await renderForm("gran's TONIC", { customMedications: [customMedication] });
    expect(await saveMedicationIds(app)).toEqual([customMedication.id]);
  });

  test('leaves no custom medication behind when the write fails', async () => {
    const app = await renderForm('Gran’s tonic');
    jest.spyOn(app.repository, 'applyChanges').mockRejectedValueOnce(STORAGE_ERROR);
    expect(await saveMedicationIds(app)).toEqual([]);
    expect(await app.repository.list('customMedications')).toEqual([]);
  });
});
