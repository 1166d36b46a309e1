import type { customerEn } from '../en/customer';

export const customerEs: typeof customerEn = {
  title: 'Mis entregas',
  greeting: 'Hola, {{name}}',
  summary: 'Tus entregas de {{company}}',
  notices: 'Avisos',
  emptyTitle: 'Aún no hay entregas',
  emptyBody: 'Cuando {{company}} programe una entrega para ti, aparecerá aquí.',
  outlook: {
    waiting: 'Pendiente de programar',
    rescheduling: 'Se está reprogramando',
    confirming: 'Se está confirmando la entrega',
    eta: 'Prevista · {{time}}',
    arrived: 'El equipo está en tu dirección',
    delivered: 'Entregada · {{time}}',
    cancelled: 'Esta entrega no llegará',
  },
};
