import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/html' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  /** Can be called once, since it deletes the picker's cached copy. */
  readText(): Promise<string>;
}

export interface Files {
  /**
   * Writes `file` to the cache and opens the share sheet. Resolves when the sheet closes: neither platform's module
   * reports a cancel. The file stays in the cache, because an Android app can still be reading it.
   */
  share(file: SharedFile): Promise<void>;
  /** Resolves to `undefined` on cancel. */
  pick(): Promise<PickedFile | undefined>;
  /** Deletes the shared files that were written before `epochMs`. */
  deleteSharedBefore(epochMs: number): Promise<void>;
  /** Deletes every shared and picked file. */
  clearCache(): Promise<void>;
}

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');
/** expo-document-picker copies a picked file into this directory on both platforms. */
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
  async pick() {
    // Removes the copy of an earlier file that was refused unread.
    deleteIfPresent(getPickerDirectory());
    // Mail and cloud apps often report a JSON file as text/plain or application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*' });
    if (result.canceled) return;
    const file = new File(result.assets[0].uri);
    return { byteCount: file.size, readText: () => file.text().finally(() => deleteIfPresent(file)) };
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
