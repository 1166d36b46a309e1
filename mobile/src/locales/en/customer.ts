export const customerEn = {
  title: 'My deliveries',
  greeting: 'Hello, {{name}}',
  summary: 'Your deliveries from {{company}}',
  notices: 'Notices',
  emptyTitle: 'No deliveries yet',
  emptyBody: 'When {{company}} books a delivery for you, it appears here.',
  outlook: {
    waiting: 'Waiting to be scheduled',
    rescheduling: 'Being rescheduled',
    confirming: 'Delivery being confirmed',
    eta: 'ETA · {{time}}',
    arrived: 'The crew is at your address',
    delivered: 'Delivered · {{time}}',
    cancelled: 'This delivery will not come',
  },
};
