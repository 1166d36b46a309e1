import type { noticesEn } from '../en/notices';

export const noticesEs: typeof noticesEn = {
  title: 'Avisos',
  channel: 'Novedades de entregas',
  deliveryFor: 'Entrega para {{customerName}}',
  many: '{{count}} novedades de entregas',
  manyHint: 'Abre la app para verlas.',
  none: 'Aún no hay avisos',
  noneHint: 'Recibirás uno cuando una entrega se programe, vaya en camino, llegue, se entregue o se cancele.',
  group: 'Notificaciones',
  allow: 'Permitir notificaciones',
  openSettings: 'Abrir ajustes',
  unasked: 'Las notificaciones están desactivadas en este dispositivo.',
  deniedPhone: 'Las notificaciones están denegadas. Permítelas para esta app en los ajustes del teléfono.',
  deniedBrowser: 'Las notificaciones están denegadas. Permítelas para este sitio desde el icono junto a su dirección.',
  unsupported: 'Este navegador no puede mostrar notificaciones aquí. Necesitan una dirección segura (HTTPS).',
  allowed: 'Las notificaciones están permitidas',
  purpose: {
    customer: 'Elige qué avisos se muestran como notificación. Tu lista de Avisos los guarda todos.',
    dispatcher: 'Elige qué cambios en las entregas de tu empresa se muestran como notificación.',
    crew: 'En Android se muestra una notificación mientras compartes tu ubicación.',
  },
  kindHint: {
    assigned: 'Una entrega se añade a un viaje',
    en_route: 'Pasa a ser la siguiente parada',
    arrived: 'El equipo registra su llegada',
    delivered: 'Se firma la entrega',
    cancelled: 'La entrega se anula',
  },
};
