import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expoFiles } from './files';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(name, text = '{}') {
  await expoFiles.share({ name, mimeType: 'application/json', text });
  return new File(shareAsync.mock.lastCall[0]);
}

const MAX_BYTE_COUNT = 10;

function writeFile(file, text) {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

/** Like the library: iOS copies the original to an inbox, and `copyToCacheDirectory` adds a copy on both platforms. */
async function pickText(name, text) {
  const original = writeFile(new File(Paths.document, 'Downloads', name), text);
  const copies = [];
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => {
    if (Platform.OS === 'ios') copies.push(writeFile(new File(Paths.document, 'Inbox', name), text));
    if (copyToCacheDirectory) copies.push(writeFile(new File(Paths.cache, 'DocumentPicker', name), text));
    return { canceled: false, assets: [{ name, uri: (copies.at(-1) ?? original).uri }] };
  });
  return { original, copies, pickedFile: await expoFiles.pick(MAX_BYTE_COUNT) };
}

const writeAbandonedCopy = () => writeFile(new File(Paths.cache, 'DocumentPicker', 'abandoned.json'), '{}');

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
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('resolves to undefined on cancel', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await expoFiles.pick(MAX_BYTE_COUNT)).toBeUndefined();
  });

  it('gives the size in bytes before the file is read', async () => {
    const { pickedFile } = await pickText('backup.json', 'Müsli');
    expect(pickedFile.byteCount).toBe(6);
  });

  it('leaves no copy once the file is read', async () => {
    const { copies, pickedFile } = await pickText('backup.json', '{}');
    expect(await pickedFile.readText()).toBe('{}');
    expect(copies.map(({ exists }) => exists)).toEqual([false]);
  });

  it('never deletes the original', async () => {
    const { original, pickedFile } = await pickText('backup.json', '{}');
    await pickedFile.readText();
    expect(original.exists).toBe(true);
  });

  it('leaves no copy of a file that is too large', async () => {
    const { copies } = await pickText('video.mp4', 'x'.repeat(MAX_BYTE_COUNT + 1));
    expect(copies.map(({ exists }) => exists)).toEqual([false]);
  });

  it('deletes a copy that an interrupted pick left behind', async () => {
    const copy = writeAbandonedCopy();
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
    const copy = writeAbandonedCopy();
    await expoFiles.clearCache();
    expect([sharedFile.exists, copy.exists]).toEqual([false, false]);
  });
});
