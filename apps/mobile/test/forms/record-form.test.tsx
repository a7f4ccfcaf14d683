import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createMemoryRepository } from '../fakes/memory-repository';
import { createField } from '../records';
import { enterText, flushUpdates, press, renderApp } from '../render-app';
import { getRatingControl, openForm, rateSymptom, saveForm, STORAGE_ERROR, WRITE_ERROR_TEXT } from './form-helpers';

const symptomFields = [createField('Itching'), createField('Sneezing'), createField('Bloating')];

async function renderChangedForm() {
  const app = await renderApp({ diary: { symptomFields } });
  await openForm('Symptom entry');
  await rateSymptom('Itching', 8);
  return app;
}

function expectTodayWithoutDraft() {
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByText('Continue your draft')).toBeNull();
}

describe('closing a form', () => {
  test('asks nothing while it is unchanged', async () => {
    await renderApp({ diary: { symptomFields } });
    await openForm('Symptom entry');
    await press('Close');
    expectTodayWithoutDraft();
  });

  test('keeps the input after “Keep editing”', async () => {
    await renderChangedForm();
    await press('Close');
    await press('Keep editing');
    expect(getRatingControl('Itching')).toHaveAccessibilityValue({ now: 8 });
  });

  test('leaves no draft after “Discard”', async () => {
    await renderChangedForm();
    await press('Close');
    await press('Discard');
    expectTodayWithoutDraft();
  });
});

describe('saving', () => {
  test('leaves no draft', async () => {
    await renderChangedForm();
    await press('Save');
    expectTodayWithoutDraft();
  });

  test('writes once on a double tap', async () => {
    const { repository } = await renderChangedForm();
    jest.spyOn(repository, 'put');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(repository.put).toHaveBeenCalledTimes(1);
  });

  test('shows an error when the write fails', async () => {
    const app = await renderChangedForm();
    jest.spyOn(app.repository, 'put').mockRejectedValueOnce(STORAGE_ERROR);
    expect(await saveForm(app, 'entries')).toEqual([]);
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  });

  test('can be retried with the same input after a failed write', async () => {
    const app = await renderChangedForm();
    jest.spyOn(app.repository, 'put').mockRejectedValueOnce(STORAGE_ERROR);
    await press('Save');
    expect(await saveForm(app, 'entries')).toMatchObject([{ ratings: { itching: 8 } }]);
  });

  test('scrolls to the first field that has an error', async () => {
    await renderChangedForm();
    await enterText('Note', 'a'.repeat(2001));
    fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { y: 608 } } });
    await press('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 });
  });
});

describe('a record to edit', () => {
  test('is reported when it no longer exists', async () => {
    await renderApp({ url: '/log/food?id=deleted' });
    expect(screen.getByText('This entry no longer exists')).toBeOnTheScreen();
  });

  test('cannot be overwritten when it could not be read', async () => {
    const repository = createMemoryRepository({}, { disclaimerAccepted: true });
    jest.spyOn(repository, 'get').mockRejectedValue(STORAGE_ERROR);
    await renderApp({ repository, url: '/log/food?id=unreadable' });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
