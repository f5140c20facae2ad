import { File, Paths } from 'expo-file-system';

import type { FileExportService } from './file-export-service';

export const nativeFileExport: FileExportService = {
  async exportFile({ name, mimeType, content }) {
    // expo-sharing has no tvOS module and throws there at import, so it loads on first use.
    const { shareAsync } = await import('expo-sharing');
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
