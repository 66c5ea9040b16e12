import { Platform } from 'react-native';
import type { DateReader } from '../services/scan/camera';

/* eslint-disable @typescript-eslint/no-require-imports -- each reader's native module exists on one system only */
// Not ML Kit on iOS, where nothing can stop it reporting its use to Google.
const systemReader = (): DateReader =>
  Platform.OS === 'android'
    ? (require('./mlKitReader') as typeof import('./mlKitReader'))
    : (require('./visionReader') as typeof import('./visionReader'));

export const dateReader: DateReader = {
  async read(imageUri) {
    // Both libraries would download any other kind of address.
    if (!imageUri.startsWith('file://')) throw new Error('Only a photo on this phone can be read');
    return systemReader().read(imageUri);
  },
};
