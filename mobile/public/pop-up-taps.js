/* global clients */

// Part of the service worker. Browsers on phones tell only the worker of a tap on a pop-up.

async function openDelivery(deliveryId) {
  const [page] = await clients.matchAll({ type: 'window' });
  if (!page) return clients.openWindow(self.registration.scope + (deliveryId ? `deliveries/${deliveryId}` : ''));
  // The page goes there by itself, and so asks before it leaves a form.
  page.postMessage({ deliveryId });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openDelivery(event.notification.data?.deliveryId));
});
