import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { translator } from '../locales';
import type { PopUpDevice, PopUpPermission } from './pop-up-types';

const CHANNEL_ID = 'deliveries';

// Without a handler, nothing shows while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translator.t('notices.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Android 13 reads "denied" before it has ever asked, so the status is of no use. */
const permissionIn = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PopUpPermission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

export const popUpDevice: PopUpDevice = {
  asksWithoutTap: true,
  openSettings: () => Linking.openSettings(),
  readPermission: async () => permissionIn(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await openChannel();
    return permissionIn(await Notifications.requestPermissionsAsync());
  },

  async show({ id, title, body, deliveryId }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { deliveryId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  onOpened(listener) {
    const pass = (response: Notifications.NotificationResponse | null): void => {
      const deliveryId = response?.notification.request.content.data?.deliveryId;
      if (typeof deliveryId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(deliveryId);
    };
    // The tap that launched the app came before anyone listened.
    pass(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(pass);
    return () => subscription.remove();
  },

  // Android rejects unless the app was built with Firebase.
  readPushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),
};
