export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileExportService {
  /** Exports `file`: through the share sheet on a device, as a download in a browser. */
  exportFile(file: TextFile): Promise<void>;
}
