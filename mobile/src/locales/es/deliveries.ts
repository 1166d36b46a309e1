import type { deliveriesEn } from '../en/deliveries';

export const deliveriesEs: typeof deliveriesEn = {
  add: 'Nueva entrega',
  search: 'Buscar por cliente o dirección',
  open: 'Abiertas',
  emptyTitle: 'Aún no hay entregas',
  emptyBody: 'Añade la primera y después planifica su viaje.',
  eta: 'Prevista {{time}}',
  deliveredAt: 'Entregada {{time}}',
  arrivedAt: 'Llegó {{time}}',
  marks: {
    needsReplanning: 'Hay que replanificar',
    proofHeld: 'Firma por revisar',
    checkInRefused: 'Llegada rechazada',
    missesWindow: 'Fuera de franja',
    early: 'Antes de la franja',
  },
};
