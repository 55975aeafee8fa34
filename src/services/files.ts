import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface ExportedFile {
  /** A file name with its extension and without path separators. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the share sheet on a phone, and downloads on the desktop. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Shares html as a PDF named fileName on a phone, and opens the print dialog on the desktop. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Half an inch. iOS ignores the CSS `@page` margin. */
const PDF_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export const deviceFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS_PT });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async pickFile() {
    // Android reports GeoJSON and KML under many MIME types, so the picker does not filter.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
