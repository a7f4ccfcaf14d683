import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFiles } from './files';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(name, text = '{}') {
  await expoFiles.share({ name, mimeType: 'application/json', text });
  return new File(shareAsync.mock.lastCall[0]);
}

/** Like the library, copies the chosen file into the cache. Android omits `size` when the provider has none. */
async function pickText(name, text) {
  const copy = new File(Paths.cache, 'DocumentPicker', name);
  getDocumentAsync.mockImplementationOnce(async () => {
    copy.create({ intermediates: true });
    copy.write(text);
    return { canceled: false, assets: [{ name, uri: copy.uri }] };
  });
  return { copy, pickedFile: await expoFiles.pick() };
}

afterEach(() => expoFiles.clearCache());

describe('sharing', () => {
  it('hands over a cached file with its name and media type, and keeps it for the receiving app', async () => {
    const file = await shareText('backup.json', 'Müsli');
    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}shared/backup.json`, {
      mimeType: 'application/json',
    });
    expect(await file.text()).toBe('Müsli');
  });

  it('overwrites an earlier file of the same name', async () => {
    await shareText('backup.json', 'the first text');
    expect(await (await shareText('backup.json', 'second')).text()).toBe('second');
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
    await expect(shareText('backup.json')).rejects.toThrow('Another share request');
  });
});

describe('picking', () => {
  it('offers files of every media type', async () => {
    await pickText('backup.txt', '{}');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*' });
  });

  it('resolves to undefined on cancel', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await expoFiles.pick()).toBeUndefined();
  });

  it('gives the size in bytes before the file is read', async () => {
    const { pickedFile } = await pickText('backup.json', 'Müsli');
    expect(pickedFile.byteCount).toBe(6);
  });

  it('deletes the cached copy once it is read', async () => {
    const { copy, pickedFile } = await pickText('backup.json', '{}');
    expect(await pickedFile.readText()).toBe('{}');
    expect(copy.exists).toBe(false);
  });

  it('deletes an unread copy at the next pick', async () => {
    const { copy } = await pickText('video.mp4', 'frames');
    await pickText('backup.json', '{}');
    expect(copy.exists).toBe(false);
  });
});

describe('the cache', () => {
  it('loses only the shared files that are older than the given instant', async () => {
    const olderFile = await shareText('older.json');
    const newerFile = await shareText('newer.json');
    await expoFiles.deleteSharedBefore(newerFile.info().modificationTime);
    expect([olderFile.exists, newerFile.exists]).toEqual([false, true]);
  });

  it('needs no clean-up before the first share', async () => {
    await expect(expoFiles.deleteSharedBefore(Date.now())).resolves.toBeUndefined();
  });

  it('loses shared and picked files when it is cleared', async () => {
    const sharedFile = await shareText('backup.json');
    const { copy } = await pickText('backup.json', '{}');
    await expoFiles.clearCache();
    expect([sharedFile.exists, copy.exists]).toEqual([false, false]);
  });
});
