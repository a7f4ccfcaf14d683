import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/html' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  /** Can be called once, since it deletes the picker's copy. */
  readText(): Promise<string>;
}

export interface Files {
  /**
   * Writes `file` to the cache and opens the share sheet. Resolves when the sheet closes: neither platform's module
   * reports a cancel. The file stays in the cache, because an Android app can still be reading it.
   */
  share(file: SharedFile): Promise<void>;
  /** Resolves to `undefined` on cancel. A file over `maxByteCount` cannot be read: its copy is deleted at once. */
  pick(maxByteCount: number): Promise<PickedFile | undefined>;
  /** Deletes the shared files that were written before `epochMs`. */
  deleteSharedBefore(epochMs: number): Promise<void>;
  /** Deletes every shared and picked file. */
  clearCache(): Promise<void>;
}

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');
/** On Android, expo-document-picker copies a picked file into this directory. */
const getPickerDirectory = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFiles: Files = {
  async share({ name, mimeType, text }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async pick(maxByteCount) {
    // Removes a copy that an interrupted pick left behind.
    deleteIfPresent(getPickerDirectory());
    const result = await getDocumentAsync({
      // Mail and cloud apps often report a JSON file as text/plain or application/octet-stream.
      type: '*/*',
      // iOS always copies the file to the temporary directory, and a second copy would hide that one from deletion.
      // Without the copy, Android would return the user's original.
      copyToCacheDirectory: Platform.OS !== 'ios',
    });
    if (result.canceled) return;
    const file = new File(result.assets[0].uri);
    const byteCount = file.size;
    if (byteCount > maxByteCount) file.delete();
    return { byteCount, readText: () => file.text().finally(() => deleteIfPresent(file)) };
  },
  async deleteSharedBefore(epochMs) {
    const directory = getShareDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < epochMs) entry.delete();
    }
  },
  async clearCache() {
    deleteIfPresent(getShareDirectory());
    deleteIfPresent(getPickerDirectory());
  },
};
