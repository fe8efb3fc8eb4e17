import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './prepareExportFile';
import type { Sharing } from './sharing';

export const phoneSharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // On iOS, react-native-view-shot returns a path without a scheme.
    const sourceFile = new File(uri.replace(/^\//, 'file:///'));
    const exportFile = prepareExportFile(fileName);
    await sourceFile.copy(exportFile);
    await shareAsync(exportFile.uri, { mimeType });
  },
  async shareTextFile({ text, fileName, mimeType }) {
    const exportFile = prepareExportFile(fileName);
    exportFile.write(text);
    await shareAsync(exportFile.uri, { mimeType });
  },
};
