import type { Files } from '@catkin/mobile/src/device/files';

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export const browserFiles: Files = {
  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
  deleteSharedBefore: async () => {},
  clearCache: async () => {},
};
