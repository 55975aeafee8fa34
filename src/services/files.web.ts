import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from './files';

export const deviceFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // expo-print prints the current page in a browser and ignores its html option.
  async sharePdf(fileName, html) {
    const frame = document.createElement('iframe');
    frame.title = fileName;
    frame.style.display = 'none';
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
