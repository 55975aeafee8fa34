import type { ExportedFile, FileService, PickedFile } from '@/services/files';

export class FakeFiles implements FileService {
  readonly sharedFiles: ExportedFile[] = [];
  readonly sharedPdfs: { fileName: string; html: string }[] = [];
  /** The file that pickFile returns; null simulates a cancelled picker. */
  fileToPick: { name: string; bytes: Uint8Array } | null = null;

  async shareFile(file: ExportedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async sharePdf(fileName: string, html: string): Promise<void> {
    this.sharedPdfs.push({ fileName, html });
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.fileToPick;
    return file && { name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes };
  }
}
