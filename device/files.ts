import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '../services/files';

const EXPORTS = 'Exports';
/** Ours, and those that expo-camera, expo-image-manipulator and expo-document-picker write to. */
const CACHE_FOLDERS = [EXPORTS, 'Camera', 'ImageManipulator', 'DocumentPicker'];
const CANCELLED = /ERR_PICKER_CANCELLED|ERR_FILE_PICKING_CANCELLED/;

function nullIfCancelled(error: unknown): null {
  if (error instanceof Error && 'code' in error && CANCELLED.test(String(error.code))) return null;
  throw error;
}

export const files: Files = {
  async save({ name, mimeType, text }) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) return null;
    const file = folder.createFile(name, mimeType);
    file.write(text);
    return file.text();
  },

  async share({ name, mimeType, text }) {
    // Left for the next launch to sweep, since the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pick(maxBytes) {
    // Any type, because providers disagree on what a CSV or a backup is.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      // iOS hands over a copy already, which a second one would leave behind. Android hands over the original.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    try {
      return { name: assets[0].name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  async sweep() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
