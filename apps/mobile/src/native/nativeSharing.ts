import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/Sharing.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

export const nativeSharing: Sharing = {
  shareText: async (text) => (await Share.share({ message: text })).action === Share.sharedAction,
  async shareFile({ name, bytes, mimeType }) {
    const { uri } = await writeTemporaryFile(name, bytes);
    await shareAsync(uri, { mimeType });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
