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
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` to the cache and opens the share sheet. Resolves when the sheet closes, also on cancel. */
  share(file: SharedFile): Promise<void>;
  /** Resolves to `undefined` on cancel. */
  pick(): Promise<PickedFile | undefined>;
  clearCache(): Promise<void>;
}

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');

export const expoFiles: Files = {
  async share({ name, mimeType, text }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async pick() {
    const result = await getDocumentAsync({ type: '*/*' });
    if (result.canceled) return;
    const file = new File(result.assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  async clearCache() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
