import type { PopUpDevice, PopUpPermission } from './pop-up-types';

const openListeners = new Set<(deliveryId: string) => void>();
const onScreen = new Set<Notification>();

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
    const options = { body, tag: id };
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
      // Browsers on phones let only a service worker show one.
      await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
    }
  },

  clear: async () => onScreen.forEach((shown) => shown.close()),

  onOpened(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },

  // A browser gives one only through a push vendor.
  readPushToken: async () => null,
};
