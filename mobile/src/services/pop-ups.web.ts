import type { PopUpDevice, PopUpPermission } from './pop-up-types';

const openListeners = new Set<(deliveryId: string) => void>();
const onScreen = new Set<Notification>();

/** Browsers on phones let only a service worker show a pop-up. A page on plain HTTP has none. */
const popUpWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  navigator.serviceWorker?.getRegistration();

async function browserPermission(): Promise<PopUpPermission> {
  if (!isSecureContext || !('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const popUpDevice: PopUpDevice = {
  asksWithoutTap: false,
  openSettings: null,
  readPermission: browserPermission,
  askPermission: () => Notification.requestPermission().then(browserPermission),

  async show({ id, title, body, deliveryId }) {
    // The tag keeps two open tabs from showing one notice twice.
    const options = { body, tag: id, data: { deliveryId } };
    try {
      const shown = new Notification(title, options);
      onScreen.add(shown);
      shown.onclose = () => onScreen.delete(shown);
      shown.onclick = () => {
        window.focus();
        shown.close();
        if (deliveryId !== null) openListeners.forEach((listener) => listener(deliveryId));
      };
    } catch {
      await (await popUpWorker())?.showNotification(title, options);
    }
  },

  async clear() {
    onScreen.forEach((shown) => shown.close());
    (await (await popUpWorker())?.getNotifications?.())?.forEach((shown) => shown.close());
  },

  onOpened(listener) {
    // Sent by public/pop-up-taps.js.
    const onMessage = ({ data }: MessageEvent): void => void (data?.deliveryId && listener(data.deliveryId));
    openListeners.add(listener);
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => {
      openListeners.delete(listener);
      navigator.serviceWorker?.removeEventListener('message', onMessage);
    };
  },

  // A browser gives one only through a push vendor.
  readPushToken: async () => null,
};
