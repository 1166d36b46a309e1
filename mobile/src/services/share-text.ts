import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Null in a browser that has none. Closing the sheet rejects, and is no fault. */
export const shareText: ((message: string) => void) | null =
  Platform.OS === 'web' && !('share' in navigator)
    ? null
    : (message) => void Share.share({ message }).catch(() => null);
