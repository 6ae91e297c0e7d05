import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

import { allocateTemporaryFile } from './temporaryFiles';

export const sharing: SharingAdapter = {
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePhoto(photoUrl, dialogTitle) {
    // expo-sharing accepts only local files. The copy stays: on Android the receiving app reads it later.
    const fileUri = photoUrl.startsWith('file://')
      ? photoUrl
      : (await File.downloadFileAsync(photoUrl, allocateTemporaryFile('jpg'))).uri;
    await shareAsync(fileUri, { dialogTitle, mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
