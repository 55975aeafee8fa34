import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from './files';

/** A browser may read a download's URL only after the user has allowed the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const deviceFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  // expo-print prints the current page in a browser and ignores its html option.
  async sharePdf(fileName, html) {
    const frame = document.createElement('iframe');
    frame.title = fileName;
    frame.style.display = 'none';
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      // The print dialog suggests the page's title as the PDF's name.
      const pageTitle = document.title;
      document.title = fileName.replace(/\.pdf$/, '');
      frame.contentWindow?.addEventListener('afterprint', () => {
        document.title = pageTitle;
        frame.remove();
      });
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
