import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../Sharing';

export function createSharing(): Sharing {
  return {
    copyText: (text) => Clipboard.setString(text),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
