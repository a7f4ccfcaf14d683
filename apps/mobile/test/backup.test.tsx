import { MAX_BACKUP_BYTES } from '@catkin/core';
import { act, screen } from '@testing-library/react-native';
import { readDiary } from '../src/db/read-diary';
import { createSqliteRepository } from '../src/db/sqlite-repository';
import { showToast } from '../src/store/toast-store';
import { createFailingDatabase } from './fakes/failing-database';
import { openSqlJsDatabase } from './fakes/sqljs-database';
import BACKUP from './fixtures/backup-v1.json';
import { SAMPLE_DIARY } from './fixtures/sample-diary';
import { enterPin, leaveApp, renderAppWithPin, restartApp } from './lock-helpers';
import { createFood, TODAY } from './records';
import { enterText, flushUpdates, press, renderApp } from './render-app';

const ENGLISH_BACKUP = { ...BACKUP, settings: { ...BACKUP.settings, language: 'en' } };
const CURRENT_FOOD = createFood(TODAY, '08:00', 'Toast');
const CURRENT_DIARY = { foods: [CURRENT_FOOD] };

function createFile(text) {
  return { byteCount: text.length, readText: jest.fn(async () => text) };
}

function createBackupFile(overrides = {}) {
  return createFile(JSON.stringify({ ...ENGLISH_BACKUP, ...overrides }));
}

async function importFile({ files }, file, buttonName = /Import backup/) {
  files.pick.mockResolvedValueOnce(file);
  await press(buttonName);
}

async function exportBackup({ files }) {
  await press(/Export backup/);
  await press('Save or share');
  return files.share.mock.lastCall[0];
}

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', diary: CURRENT_DIARY, ...options });
}

async function renderUnlockedSettings(options = {}) {
  const app = await renderAppWithPin({ diary: CURRENT_DIARY, ...options });
  await enterPin();
  await press('Settings', 'tab');
  return app;
}

test('exporting, deleting all data and importing restores every record', async () => {
  const repository = createSqliteRepository(openSqlJsDatabase);
  await repository.replaceAll(SAMPLE_DIARY, { disclaimerAccepted: true });
  const app = await renderSettings({ repository });
  const { text } = await exportBackup(app);
  await press('Yes, it’s saved');

  await press('Delete all data');
  await enterText('Type “DELETE” to confirm', 'DELETE');
  await press('Delete everything');
  expect(await repository.list('entries')).toEqual([]);

  await press('Continue');
  await press('I understand');
  await press('Skip');
  await importFile(app, createFile(text), 'Restore from a backup');
  await press('Restore diary');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readDiary(repository)).toEqual(SAMPLE_DIARY);
});

describe('export', () => {
  test('says that the file is not encrypted before it is shared', async () => {
    const { files } = await renderSettings();
    await press(/Export backup/);
    expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
    expect(files.share).not.toHaveBeenCalled();
  });

  test('shares a JSON file named after the day', async () => {
    const file = await exportBackup(await renderSettings());
    expect(file).toMatchObject({ name: `catkin-backup-${TODAY}.json`, mimeType: 'application/json' });
  });

  test('leaves out the PIN', async () => {
    const { text } = await exportBackup(await renderUnlockedSettings());
    expect(text).not.toMatch(/pin|salt|hash/i);
  });

  test('counts as the last export once the user says that it is saved', async () => {
    await exportBackup(await renderSettings());
    await press('Yes, it’s saved');
    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  test('needs no answer and does not count after a cancelled share', async () => {
    await exportBackup(await renderSettings());
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const app = await renderSettings();
    app.files.share.mockRejectedValueOnce(new Error('ENOSPC'));
    await exportBackup(app);
    expect(screen.getByText(/The backup couldn’t be exported/)).toBeOnTheScreen();
  });

  test('shows the age of the last export', async () => {
    await renderSettings({ settings: { lastExportedAt: '2027-04-10T23:00:00+02:00' } });
    expect(screen.getByText('Last exported 12 days ago')).toBeOnTheScreen();
  });

  test('deletes cached copies that are an hour old when the app returns', async () => {
    const { files, appLifecycle } = await renderSettings();
    act(() => appLifecycle.emit('active'));
    expect(files.deleteSharedBefore).toHaveBeenLastCalledWith(Date.now() - 3_600_000);
  });
});

describe('import', () => {
  test('shows the date and counts of the file beside the current counts', async () => {
    await importFile(await renderSettings(), createBackupFile());
    expect(screen.getByText(/backup from 4 May 2026, 21:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Food entries: 1 now, 2 in the backup')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const app = await renderSettings();
    await importFile(app, createBackupFile());
    await press('Cancel');
    expect(await app.repository.list('foods')).toEqual([CURRENT_FOOD]);
  });

  test('shows nothing after a cancelled pick', async () => {
    await importFile(await renderSettings(), undefined);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('shows the imported records on Today in place of the previous ones', async () => {
    const app = await renderApp({ diary: CURRENT_DIARY });
    await press('Settings', 'tab');
    await importFile(app, createBackupFile({ foods: [createFood(TODAY, '09:00', 'Porridge')] }));
    await press('Replace diary');
    await press('Done');
    await press('Today', 'tab');
    expect(screen.getAllByText('Porridge')).not.toHaveLength(0);
    expect(screen.queryByText('Toast')).toBeNull();
  });

  test('withdraws an Undo that refers to the previous diary as soon as it starts', async () => {
    const app = await renderSettings();
    jest.spyOn(app.repository, 'replaceAll').mockReturnValue(new Promise(() => {}));
    await importFile(app, createBackupFile());
    act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
    await press('Replace diary');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('shows its progress', async () => {
    const app = await renderSettings();
    jest.spyOn(app.repository, 'replaceAll').mockImplementation((_diary, _settings, onProgress) => {
      onProgress(0.4);
      return new Promise(() => {});
    });
    await importFile(app, createBackupFile());
    await press('Replace diary');
    expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  });

  test('accepts records ahead of the clock and says so', async () => {
    await importFile(await renderSettings({ now: '2026-05-03T23:00:00-04:00' }), createBackupFile());
    expect(screen.getByText(/^1 entry is dated ahead of this phone’s clock/)).toBeOnTheScreen();
  });

  test('accepts a file with a byte order mark', async () => {
    await importFile(await renderSettings(), createFile(`\ufeff${JSON.stringify(BACKUP)}`));
    expect(screen.getByText('Replace your diary?')).toBeOnTheScreen();
  });

  test('applies the language of the backup', async () => {
    await importFile(await renderSettings(), createFile(JSON.stringify(BACKUP)));
    await press('Replace diary');
    expect(screen.getByText('Backup wiederhergestellt')).toBeOnTheScreen();
  });

  test('keeps the PIN and the biometrics setting', async () => {
    const app = await renderUnlockedSettings();
    await importFile(app, createBackupFile());
    await press('Replace diary');
    await restartApp(app);
    expect(screen.queryByRole('tab')).toBeNull();
    await enterPin();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect((await app.repository.getSettings()).biometrics).toBe(false);
  });

  test('keeps the acceptance of the disclaimer', async () => {
    const app = await renderSettings();
    await importFile(app, createBackupFile({ settings: { disclaimerAccepted: false } }));
    await press('Replace diary');
    expect((await app.repository.getSettings()).disclaimerAccepted).toBe(true);
  });

  test('of a file picked before the lock is confirmed only after the unlock', async () => {
    const app = await renderUnlockedSettings();
    let resolvePick;
    await importFile(app, new Promise((resolve) => (resolvePick = resolve)));
    await leaveApp(app, 120_000);
    resolvePick(createBackupFile());
    await flushUpdates();
    expect(screen.queryByText('Replace your diary?', { includeHiddenElements: true })).toBeNull();
    await enterPin();
    expect(screen.getByText('Replace your diary?')).toBeOnTheScreen();
  });
});

describe('an import that fails at record 500 of 1,000', () => {
  async function renderFailedImport() {
    let batchCount = 0;
    const isSecondBatch = (source) => source.startsWith('INSERT INTO entries') && ++batchCount === 2;
    const database = createFailingDatabase(await openSqlJsDatabase(), isSecondBatch);
    const repository = createSqliteRepository(async () => database);
    await repository.put('foods', CURRENT_FOOD);
    await repository.updateSettings({ disclaimerAccepted: true });
    const entries = Array.from({ length: 1000 }, (_, index) => ({ ...BACKUP.entries[0], id: `entry-${index}` }));
    await importFile(await renderSettings({ repository }), createBackupFile({ entries }));
    await press('Replace diary');
    return repository;
  }

  test('keeps the previous diary and says so', async () => {
    const repository = await renderFailedImport();
    expect(screen.getByText(/Your diary hasn’t changed/)).toBeOnTheScreen();
    expect(await readDiary(repository)).toMatchObject({ foods: [CURRENT_FOOD], entries: [], symptomFields: [] });
  });

  test('can be retried without picking the file again', async () => {
    const repository = await renderFailedImport();
    await press('Retry');
    expect(await repository.list('entries')).toHaveLength(1000);
  });
});

describe('a refused file', () => {
  test('with a rating of 11 is reported with its cause, and changes nothing', async () => {
    const app = await renderSettings();
    await importFile(app, createBackupFile({ entries: [{ ...BACKUP.entries[0], ratings: { 'field-itching': 11 } }] }));
    expect(screen.getByText('Backup file not recognised')).toBeOnTheScreen();
    expect(screen.getByText(/outside its allowed range/)).toBeOnTheScreen();
    expect(screen.getByText('Symptom entries, no. 1 ratings: 11')).toBeOnTheScreen();
    expect(await app.repository.list('foods')).toEqual([CURRENT_FOOD]);
  });

  test('from a newer version asks for an update', async () => {
    await importFile(await renderSettings(), createBackupFile({ schemaVersion: 2 }));
    expect(screen.getByText('Update Catkin first')).toBeOnTheScreen();
  });

  test('over 64 MB is never read', async () => {
    const file = { ...createBackupFile(), byteCount: MAX_BACKUP_BYTES + 1 };
    await importFile(await renderSettings(), file);
    expect(screen.getByText(/larger than 64 MB/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('that cannot be read is reported', async () => {
    await importFile(await renderSettings(), { byteCount: 1, readText: () => Promise.reject(new Error('EIO')) });
    expect(screen.getByText('The file couldn’t be read')).toBeOnTheScreen();
  });

  test('can be followed by another', async () => {
    const app = await renderSettings();
    await importFile(app, createFile('date,itching'));
    await importFile(app, createBackupFile(), 'Choose another file');
    expect(screen.getByText('Replace your diary?')).toBeOnTheScreen();
  });
});

describe('the reminder on Today', () => {
  const createDiarySince = (date) => ({ foods: [createFood(date, '08:00', 'Toast')] });

  test.each([
    ['appears 30 days after the first record', '2027-03-23', null, true],
    ['is absent 29 days after the first record', '2027-03-24', null, false],
    ['appears 30 days after the last export', '2026-01-01', '2027-03-23T12:00:00+01:00', true],
    ['is absent 29 days after the last export', '2026-01-01', '2027-03-24T12:00:00+01:00', false],
  ])('%s', async (_title, firstDate, lastExportedAt, isExpected) => {
    await renderApp({ diary: createDiarySince(firstDate), settings: { lastExportedAt } });
    expect(screen.queryByText('Back up your diary') !== null).toBe(isExpected);
  });

  test('is absent for an empty diary', async () => {
    await renderApp({ settings: { lastExportedAt: '2026-01-01T12:00:00+01:00' } });
    expect(screen.queryByText('Back up your diary')).toBeNull();
  });

  test('leads to an export, which ends it', async () => {
    await renderApp({ diary: createDiarySince('2026-01-01') });
    await press(/Back up your diary/);
    await press('Save or share');
    await press('Yes, it’s saved');
    expect(screen.queryByText('Back up your diary')).toBeNull();
  });

  test('can be hidden', async () => {
    await renderApp({ diary: createDiarySince('2026-01-01') });
    await press('Hide backup reminder');
    expect(screen.queryByText('Back up your diary')).toBeNull();
  });
});
