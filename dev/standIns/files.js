// Stand-in for picked and shared files: the browser's file chooser, and a download as the share sheet.
import { getDocumentAsync } from 'expo-document-picker';

import { showSystemDialog } from './support/systemDialog.js';

function downloadFile(name, text) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
}

export const files = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  // Like the phone's share sheet, this resolves alike on save and on cancel.
  async shareFile(name, text) {
    await showSystemDialog({
      title: 'Share sheet',
      message: name,
      acceptLabel: 'Save to Downloads',
      cancelLabel: 'Cancel',
      appState: 'background',
      onAccept: () => downloadFile(name, text),
    });
  },

  // A browser leaves no temporary copies.
  async clearCache() {},
};
