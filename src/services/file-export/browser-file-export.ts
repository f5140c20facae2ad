import type { FileExportService } from './file-export-service';

export const browserFileExport: FileExportService = {
  async exportFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
