import { Platform } from 'react-native';
import type { Hardware } from './hardware';

const isAndroid = Platform.OS === 'android';

/** Android 13 reads "denied" before its first prompt, and prompts and shows only once there is a channel. */
export function notificationsDouble(phone: Hardware) {
  const { popUps } = phone;
  const permission = async () => ({
    granted: popUps.granted,
    canAskAgain: popUps.canAskAgain,
    status: popUps.granted ? 'granted' : isAndroid || !popUps.canAskAgain ? 'denied' : 'undetermined',
  });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (id: string) => popUps.channels.add(id),
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => {
      popUps.granted ||= popUps.canAskAgain && (!isAndroid || popUps.channels.size > 0);
      return permission();
    },
    scheduleNotificationAsync: async ({ content, trigger }: any) => {
      if (!isAndroid || popUps.channels.has(trigger.channelId)) popUps.shown.push(content.body);
    },
    dismissAllNotificationsAsync: async () => void popUps.shown.splice(0),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
    getDevicePushTokenAsync: async () => {
      if (phone.pushToken === null) throw new Error('Default FirebaseApp is not initialized');
      return { data: phone.pushToken };
    },
  };
}
