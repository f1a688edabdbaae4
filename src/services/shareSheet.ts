import { Share } from 'react-native';
import type { ShareSheet } from '../types/services';

export function createShareSheet(): ShareSheet {
  return {
    async shareText(message) {
      // No `title`: Android passes it to the receiving app as a subject line.
      await Share.share({ message });
    },
  };
}
