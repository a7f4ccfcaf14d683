import { readFileSync } from 'node:fs';
import { defineScreenshots } from './capture';

const BACKUP = JSON.parse(readFileSync(`${__dirname}/../../apps/mobile/test/fixtures/backup-v1.json`, 'utf8'));

/** Presses `buttonLabel` and picks the fixture with `overrides`, keeping the variant's language. */
async function pickBackup({ page, press }, buttonLabel, overrides = {}) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(buttonLabel);
  const buffer = Buffer.from(JSON.stringify({ ...BACKUP, settings: {}, ...overrides }));
  await (await fileChooser).setFiles({ name: 'backup.txt', mimeType: 'application/octet-stream', buffer });
}

defineScreenshots('backup-export', '/settings?scenario=demo', async ({ page, t, press, capture }) => {
  await press(t('backup.export.row'));
  await capture('confirmation');
  await press(t('backup.export.confirm'));
  await page.getByText(t('backup.saved.question')).waitFor();
  await capture('saved');
});

defineScreenshots('backup-import', '/settings?scenario=demo', async (walk) => {
  const { t, press, capture } = walk;
  await pickBackup(walk, t('backup.import.row'), { schemaVersion: 2 });
  await capture('newer');
  await press(t('common.actions.close'));
  await pickBackup(walk, t('backup.import.row'), {
    entries: [{ ...BACKUP.entries[0], ratings: { 'field-itching': 11 } }],
  });
  await capture('refused');
  await pickBackup(walk, t('backup.import.chooseAnother'), {
    foods: [{ ...BACKUP.foods[0], timestamp: '2028-01-01T08:00:00+01:00' }],
  });
  await capture('confirmation');
  await press(t('backup.replace.confirm'));
  await walk.page.getByText(t('backup.done.title')).waitFor();
  await capture('done');
});

defineScreenshots('backup-progress', '/settings?scenario=empty', async (walk) => {
  const { page, t, press, capture } = walk;
  const entries = Array.from({ length: 60_000 }, (_, index) => ({ ...BACKUP.entries[0], id: `entry-${index}` }));
  await pickBackup(walk, t('backup.import.row'), { entries });
  await page.getByText(t('backup.restore.title')).waitFor();
  await capture('restore');
  await press(t('backup.restore.confirm'));
  await capture('importing');
});

defineScreenshots('backup-failure', '/settings?scenario=demo&fault=write', async (walk) => {
  await pickBackup(walk, walk.t('backup.import.row'));
  await walk.press(walk.t('backup.replace.confirm'));
  await walk.capture('import');
});

defineScreenshots('backup-file', '/settings?scenario=empty', async (walk) => {
  const { page, t, capture } = walk;
  await page.evaluate(() => {
    File.prototype.text = () => new Promise((_resolve, reject) => (window.rejectRead = reject));
  });
  await pickBackup(walk, t('backup.import.row'));
  await capture('reading');
  await page.evaluate(() => window.rejectRead(new Error('NotReadableError')));
  await capture('unreadable');
});

defineScreenshots('backup-reminder', '/?scenario=backup-due', async ({ page, t, capture }) => {
  await page.getByText(t('backup.reminder.title')).scrollIntoViewIfNeeded();
  await capture('due');
});
